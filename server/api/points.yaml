openapi: 3.0.3
info: { title: Points, version: 1.0.0 }
paths:
  /me/point-entries:
    get:
      operationId: listPointEntries
      summary: Lists the viewer's ledger, newest first.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/After" }]
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/PointEntryPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/point-grants:
    post:
      operationId: grantPoints
      summary: Adds points to a user's balance, or removes them with a negative amount.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PointGrantInput" } } }
      responses:
        "204": { description: The entry is in the ledger. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    PointReason:
      type: string
      enum: [prediction, daily_post, tournament, grant, purchase, import]
    PointEntry:
      type: object
      required: [id, amount, reason, description, createdAt]
      properties:
        id: { type: string, format: uuid }
        amount: { type: integer, format: int32 }
        reason: { $ref: "#/components/schemas/PointReason" }
        description: { type: string }
        createdAt: { type: string, format: date-time }
    PointEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/PointEntry" } }
        nextCursor: { type: string, nullable: true }
    PointGrantInput:
      type: object
      required: [amount, description]
      properties:
        amount: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "required,min=-100000,max=100000" } }
        description: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=150" } }
