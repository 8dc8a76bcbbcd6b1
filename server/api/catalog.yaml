openapi: 3.0.3
info: { title: Catalog, version: 1.0.0 }
paths:
  /downloads:
    get:
      operationId: listDownloads
      summary: Lists the downloads.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/After" }]
      responses:
        "200":
          description: One page, from the latest release.
          content: { application/json: { schema: { $ref: "#/components/schemas/DownloadPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createDownload
      summary: Adds a download.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/IdempotencyKey" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/DownloadInput" } } }
      responses:
        "201":
          description: The download.
          content: { application/json: { schema: { $ref: "#/components/schemas/Download" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /downloads/{id}:
    get:
      operationId: getDownload
      summary: Returns a download.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The download.
          content: { application/json: { schema: { $ref: "#/components/schemas/Download" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateDownload
      summary: Replaces a download's fields.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/DownloadInput" } } }
      responses:
        "200":
          description: The download.
          content: { application/json: { schema: { $ref: "#/components/schemas/Download" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deleteDownload
      summary: Deletes a download.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The download is deleted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /game-servers:
    get:
      operationId: listGameServers
      summary: Lists the game servers with their last known status.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/After" }]
      responses:
        "200":
          description: One page, in the order of adding.
          content: { application/json: { schema: { $ref: "#/components/schemas/GameServerPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createGameServer
      summary: Adds a game server.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/IdempotencyKey" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/GameServerInput" } } }
      responses:
        "201":
          description: The game server.
          content: { application/json: { schema: { $ref: "#/components/schemas/GameServer" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /game-servers/{id}:
    get:
      operationId: getGameServer
      summary: Returns a game server.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The game server.
          content: { application/json: { schema: { $ref: "#/components/schemas/GameServer" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateGameServer
      summary: Replaces a game server's fields.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/GameServerInput" } } }
      responses:
        "200":
          description: The game server.
          content: { application/json: { schema: { $ref: "#/components/schemas/GameServer" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deleteGameServer
      summary: Deletes a game server.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The game server is deleted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /book-chapters:
    get:
      operationId: listBookChapters
      summary: Lists the Book's chapters without their text.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/After" }]
      responses:
        "200":
          description: One page, in reading order.
          content: { application/json: { schema: { $ref: "#/components/schemas/BookChapterPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createBookChapter
      summary: Adds a chapter.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/IdempotencyKey" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/BookChapterInput" } } }
      responses:
        "201":
          description: The chapter.
          content: { application/json: { schema: { $ref: "#/components/schemas/BookChapter" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /book-chapters/{id}:
    get:
      operationId: getBookChapter
      summary: Returns a chapter.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The chapter.
          content: { application/json: { schema: { $ref: "#/components/schemas/BookChapter" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateBookChapter
      summary: Replaces a chapter's fields.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/BookChapterInput" } } }
      responses:
        "200":
          description: The chapter.
          content: { application/json: { schema: { $ref: "#/components/schemas/BookChapter" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deleteBookChapter
      summary: Deletes a chapter.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The chapter is deleted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    Download:
      type: object
      required: [id, title, version, body, bodyNodes, url, releasedAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        version: { type: string }
        body: { type: string }
        bodyNodes: { type: array, items: { $ref: "./common.yaml#/components/schemas/MarkupNode" } }
        url: { type: string, description: The address of the file or the external link. }
        file: { $ref: "./media.yaml#/components/schemas/StoredFile" }
        releasedAt: { type: string, format: date-time }
    DownloadPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Download" } }
        nextCursor: { type: string, nullable: true }
    DownloadInput:
      type: object
      description: Exactly one of fileId and url is required.
      required: [title]
      properties:
        title: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=150" } }
        version: { type: string, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: "max=30" } }
        body: { type: string, x-go-type-skip-optional-pointer: true }
        fileId: { type: string, format: uuid }
        url: { type: string, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: "max=2000" } }
    GameServerStatus:
      type: string
      enum: [unknown, online, offline]
    GameServer:
      type: object
      required: [id, title, description, address, status, game, mapName, playerCount, maxPlayerCount]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        address: { type: string }
        status: { $ref: "#/components/schemas/GameServerStatus" }
        game: { type: string }
        mapName: { type: string }
        mapArtworkUrl: { type: string }
        playerCount: { type: integer, format: int32 }
        maxPlayerCount: { type: integer, format: int32 }
        checkedAt: { type: string, format: date-time }
    GameServerPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/GameServer" } }
        nextCursor: { type: string, nullable: true }
    GameServerInput:
      type: object
      required: [title, address]
      properties:
        title: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=150" } }
        description: { type: string, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: "max=300" } }
        address:
          type: string
          description: A host with an optional port. The default is 27015.
          x-oapi-codegen-extra-tags: { validate: "notblank,max=300" }
    BookChapterSummary:
      type: object
      required: [id, position, title]
      properties:
        id: { type: string, format: uuid }
        position: { type: integer, format: int32 }
        title: { type: string }
    BookChapterPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/BookChapterSummary" } }
        nextCursor: { type: string, nullable: true }
    BookChapter:
      type: object
      required: [id, position, title, body, bodyNodes, revision]
      properties:
        id: { type: string, format: uuid }
        position: { type: integer, format: int32 }
        title: { type: string }
        body: { type: string }
        bodyNodes: { type: array, items: { $ref: "./common.yaml#/components/schemas/MarkupNode" } }
        revision: { type: integer, format: int32 }
        previous: { $ref: "#/components/schemas/BookChapterSummary" }
        next: { $ref: "#/components/schemas/BookChapterSummary" }
    BookChapterInput:
      type: object
      required: [title, body]
      properties:
        title: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=150" } }
        body: { type: string }
        position:
          type: integer
          format: int32
          description: The chapter number. Without it a new chapter is the last and an existing one stays.
          x-oapi-codegen-extra-tags: { validate: "omitempty,min=1" }
        revision:
          type: integer
          format: int32
          description: An update is refused unless it names the current value.
          x-go-type-skip-optional-pointer: true
