openapi: 3.0.3
info: { title: Lobby, version: 1.0.0 }
paths:
  /lobbies:
    get:
      operationId: listOpenLobbies
      summary: Lists the open lobbies of one kind up to three hours after their start, earliest first.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - name: kind
          in: query
          required: true
          schema: { $ref: "#/components/schemas/LobbyKind" }
          x-oapi-codegen-extra-tags: { validate: "enum" }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/LobbyPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createLobby
      summary: Creates a lobby with the viewer as host on side a.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/LobbyInput" } } }
      responses:
        "201":
          description: The lobby.
          content: { application/json: { schema: { $ref: "#/components/schemas/Lobby" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /past-lobbies:
    get:
      operationId: listPastLobbies
      summary: Lists the lobbies that have started and were not cancelled, newest first.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/LobbyPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /lobbies/{id}:
    get:
      operationId: getLobby
      summary: Returns one lobby.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The lobby.
          content: { application/json: { schema: { $ref: "#/components/schemas/Lobby" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateLobby
      summary: Replaces the fields of an open lobby that the viewer hosts.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/LobbyInput" } } }
      responses:
        "200":
          description: The lobby.
          content: { application/json: { schema: { $ref: "#/components/schemas/Lobby" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /lobbies/{id}/cancellation:
    put:
      operationId: cancelLobby
      summary: Cancels an open lobby that the viewer hosts.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The lobby.
          content: { application/json: { schema: { $ref: "#/components/schemas/Lobby" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /lobbies/{id}/slot:
    put:
      operationId: joinLobby
      summary: Gives the viewer a slot on one side, or moves the viewer there.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/LobbySlotInput" } } }
      responses:
        "200":
          description: The lobby.
          content: { application/json: { schema: { $ref: "#/components/schemas/Lobby" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: leaveLobby
      summary: Frees the viewer's slot. From 15 minutes before the start, this is logged.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The lobby.
          content: { application/json: { schema: { $ref: "#/components/schemas/Lobby" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /lobbies/{id}/result:
    put:
      operationId: setLobbyResult
      summary: Records or corrects the score of a started lobby that the viewer hosts.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/LobbyScore" } } }
      responses:
        "200":
          description: The lobby.
          content: { application/json: { schema: { $ref: "#/components/schemas/Lobby" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/lobby-results:
    get:
      operationId: listUserLobbyResults
      summary: Lists a user's finished lobbies, newest first.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/LobbyResultPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /lobby-late-leaves:
    get:
      operationId: listLobbyLateLeaves
      summary: Lists the logged late leaves, newest first.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/LobbyLateLeavePage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /lobby-posts:
    get:
      operationId: listLobbyPosts
      summary: Lists the unexpired posts of one kind, newest first.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - name: kind
          in: query
          required: true
          schema: { $ref: "#/components/schemas/LobbyPostKind" }
          x-oapi-codegen-extra-tags: { validate: "enum" }
        - name: game
          in: query
          schema: { type: string }
          x-oapi-codegen-extra-tags: { validate: "omitnil,max=40" }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/LobbyPostPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createLobbyPost
      summary: Creates a free game or looking-for-team post.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/LobbyPostInput" } } }
      responses:
        "201":
          description: The post.
          content: { application/json: { schema: { $ref: "#/components/schemas/LobbyPost" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /lobby-post-games:
    get:
      operationId: listLobbyPostGames
      summary: Lists the 30 games with the most unexpired posts of one kind.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - name: kind
          in: query
          required: true
          schema: { $ref: "#/components/schemas/LobbyPostKind" }
          x-oapi-codegen-extra-tags: { validate: "enum" }
      responses:
        "200":
          description: The games.
          content: { application/json: { schema: { $ref: "#/components/schemas/LobbyPostGameList" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /lobby-posts/{id}:
    get:
      operationId: getLobbyPost
      summary: Returns one post, also after its expiry.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The post.
          content: { application/json: { schema: { $ref: "#/components/schemas/LobbyPost" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateLobbyPost
      summary: Replaces the fields of the viewer's own post.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/LobbyPostInput" } } }
      responses:
        "200":
          description: The post.
          content: { application/json: { schema: { $ref: "#/components/schemas/LobbyPost" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deleteLobbyPost
      summary: Deletes the viewer's own post with its comments.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "204": { description: The post is deleted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    LobbyKind:
      type: string
      enum: [five_v_five, cs16_night]
    LobbyStatus:
      type: string
      enum: [open, finished, cancelled]
    Lobby:
      type: object
      required: [id, kind, title, game, mapName, host, startsAt, status, slots, acceptsJoins, players]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/LobbyKind" }
        title: { type: string }
        game: { type: string }
        mapName: { type: string }
        mapArtworkUrl: { type: string }
        host: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        startsAt: { type: string, format: date-time }
        status: { $ref: "#/components/schemas/LobbyStatus" }
        slots: { type: integer, format: int32 }
        acceptsJoins: { type: boolean, description: "The lobby is open, and at most 15 minutes past its start." }
        players: { type: array, items: { $ref: "#/components/schemas/LobbyPlayer" } }
        ownSide: { $ref: "./esport.yaml#/components/schemas/MatchSide" }
        server:
          allOf: [{ $ref: "#/components/schemas/LobbyServer" }]
          description: Present for the players of an open lobby only.
        score: { $ref: "#/components/schemas/LobbyScore" }
    LobbyPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Lobby" } }
        nextCursor: { type: string, nullable: true }
    LobbyPlayer:
      type: object
      required: [user, side]
      properties:
        user: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        side: { $ref: "./esport.yaml#/components/schemas/MatchSide" }
    LobbyServer:
      type: object
      required: [address, password]
      properties:
        address: { type: string }
        password: { type: string }
    LobbyScore:
      type: object
      required: [scoreA, scoreB]
      properties:
        scoreA: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "min=0,max=99" } }
        scoreB: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "min=0,max=99" } }
    LobbyInput:
      type: object
      required: [kind, title, game, mapName, startsAt, serverAddress, serverPassword]
      properties:
        kind:
          allOf: [{ $ref: "#/components/schemas/LobbyKind" }]
          x-oapi-codegen-extra-tags: { validate: "enum" }
        title: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=150" } }
        game: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=40" } }
        mapName: { type: string, x-oapi-codegen-extra-tags: { validate: "max=40" } }
        startsAt: { type: string, format: date-time }
        serverAddress: { type: string, x-oapi-codegen-extra-tags: { validate: "max=100" } }
        serverPassword: { type: string, x-oapi-codegen-extra-tags: { validate: "max=100" } }
    LobbySlotInput:
      type: object
      required: [side]
      properties:
        side:
          allOf: [{ $ref: "./esport.yaml#/components/schemas/MatchSide" }]
          x-oapi-codegen-extra-tags: { validate: "enum" }
    LobbyUpdateEvent:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid, description: The lobby that changed. }
    LobbyResult:
      type: object
      required: [id, title, game, mapName, playedAt, ownScore, opponentScore]
      properties:
        id: { type: string, format: uuid, description: The ID of the lobby. }
        title: { type: string }
        game: { type: string }
        mapName: { type: string }
        playedAt: { type: string, format: date-time }
        ownScore: { type: integer, format: int32 }
        opponentScore: { type: integer, format: int32 }
    LobbyResultPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/LobbyResult" } }
        nextCursor: { type: string, nullable: true }
    LobbyLateLeave:
      type: object
      required: [id, user, lobbyId, lobbyTitle, startsAt, leftAt]
      properties:
        id: { type: string, format: uuid }
        user: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        lobbyId: { type: string, format: uuid }
        lobbyTitle: { type: string }
        startsAt: { type: string, format: date-time }
        leftAt: { type: string, format: date-time }
    LobbyLateLeavePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/LobbyLateLeave" } }
        nextCursor: { type: string, nullable: true }
    LobbyPostKind:
      type: string
      enum: [free_game, looking_for_team]
    LobbyPost:
      type: object
      required: [id, kind, author, title, game, body, bodyNodes, plainText, commentCount, isExpired, expiresAt, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/LobbyPostKind" }
        author: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        title: { type: string }
        game: { type: string }
        body: { type: string }
        bodyNodes: { type: array, items: { $ref: "./common.yaml#/components/schemas/MarkupNode" } }
        plainText: { type: string }
        commentCount: { type: integer, format: int32 }
        isExpired: { type: boolean }
        expiresAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
    LobbyPostPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/LobbyPost" } }
        nextCursor: { type: string, nullable: true }
    LobbyPostInput:
      type: object
      required: [kind, title, game, body, expiresAt]
      properties:
        kind:
          allOf: [{ $ref: "#/components/schemas/LobbyPostKind" }]
          x-oapi-codegen-extra-tags: { validate: "enum" }
        title: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=150" } }
        game: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=40" } }
        body: { type: string }
        expiresAt: { type: string, format: date-time, description: Within the next 90 days. }
    LobbyPostGameList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { type: string } }
