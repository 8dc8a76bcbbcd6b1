openapi: 3.0.3
info: { title: Guestbook, version: 1.0.0 }
paths:
  /users/{id}/guestbook-entries:
    get:
      operationId: listGuestbookEntries
      summary: Lists a profile's guestbook, newest first.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/GuestbookEntryPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createGuestbookEntry
      summary: Signs a profile's guestbook.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/GuestbookEntryInput" } } }
      responses:
        "201":
          description: The entry.
          content: { application/json: { schema: { $ref: "#/components/schemas/GuestbookEntry" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /guestbook-entries/{id}:
    get:
      operationId: getGuestbookEntry
      summary: Returns one entry.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The entry.
          content: { application/json: { schema: { $ref: "#/components/schemas/GuestbookEntry" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateGuestbookEntry
      summary: Replaces the body of the viewer's own entry.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/GuestbookEntryInput" } } }
      responses:
        "200":
          description: The entry.
          content: { application/json: { schema: { $ref: "#/components/schemas/GuestbookEntry" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deleteGuestbookEntry
      summary: Deletes the viewer's own entry.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The entry is deleted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /guestbook-entries/{id}/visibility:
    put:
      operationId: setGuestbookEntryVisibility
      summary: Hides or restores an entry in the viewer's own guestbook.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/GuestbookVisibilityInput" } } }
      responses:
        "204": { description: The choice is stored. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    GuestbookEntry:
      type: object
      required: [id, profileId, author, body, bodyNodes, createdAt]
      properties:
        id: { type: string, format: uuid }
        profileId: { type: string, format: uuid }
        author: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        body: { type: string }
        bodyNodes: { type: array, items: { $ref: "./common.yaml#/components/schemas/MarkupNode" } }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
    GuestbookEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/GuestbookEntry" } }
        nextCursor: { type: string, nullable: true }
    GuestbookEntryInput:
      type: object
      required: [body]
      properties:
        body: { type: string }
    GuestbookVisibilityInput:
      type: object
      required: [isHidden]
      properties:
        isHidden: { type: boolean }
