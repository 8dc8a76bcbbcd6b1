openapi: 3.0.3
info: { title: Medal, version: 1.0.0 }
paths:
  /medals:
    get:
      operationId: listMedals
      summary: Lists every medal.
      security: [{}, { bearerAuth: [] }]
      responses:
        "200":
          description: The medals by name.
          content: { application/json: { schema: { $ref: "#/components/schemas/MedalList" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createMedal
      summary: Adds a medal.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/IdempotencyKey" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/MedalInput" } } }
      responses:
        "201":
          description: The medal.
          content: { application/json: { schema: { $ref: "#/components/schemas/Medal" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /medals/{id}:
    put:
      operationId: updateMedal
      summary: Replaces a medal's fields.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/MedalInput" } } }
      responses:
        "200":
          description: The medal.
          content: { application/json: { schema: { $ref: "#/components/schemas/Medal" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deleteMedal
      summary: Deletes a medal that nobody holds.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The medal is deleted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/medals:
    get:
      operationId: listUserMedals
      summary: Lists a user's medals.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The medals from the oldest award.
          content: { application/json: { schema: { $ref: "#/components/schemas/AwardedMedalList" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/medals/{medalId}:
    put:
      operationId: awardUserMedal
      summary: Awards a medal. A user who holds it keeps the first date.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - { name: medalId, in: path, required: true, schema: { type: string, format: uuid } }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/MedalAwardInput" } } }
      responses:
        "204": { description: The user holds the medal. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: revokeUserMedal
      summary: Takes a medal back.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - { name: medalId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        "204": { description: The user does not hold the medal. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    Medal:
      type: object
      required: [id, name, description]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        description: { type: string }
        iconId: { type: string, format: uuid }
        iconUrl: { type: string }
    MedalList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Medal" } }
        nextCursor: { type: string, nullable: true, description: Always null. }
    MedalInput:
      type: object
      required: [name]
      properties:
        name: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=40" } }
        description: { type: string, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: "max=150" } }
        iconId: { type: string, format: uuid }
    AwardedMedal:
      type: object
      required: [id, name, description, awardedAt]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        description: { type: string }
        iconUrl: { type: string }
        awardedAt: { type: string, format: date-time }
    AwardedMedalList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/AwardedMedal" } }
        nextCursor: { type: string, nullable: true, description: Always null. }
    MedalAwardInput:
      type: object
      properties:
        awardedAt: { type: string, format: date-time, description: The default is now. }
