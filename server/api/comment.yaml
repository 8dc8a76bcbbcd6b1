openapi: 3.0.3
info: { title: Comment, version: 1.0.0 }
paths:
  /comments:
    get:
      operationId: listComments
      summary: Lists the comments on one target, newest first.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - { name: targetType, in: query, required: true, schema: { type: string } }
        - { name: targetId, in: query, required: true, schema: { type: string, format: uuid } }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/CommentPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createComment
      summary: Comments on a target that the viewer may read.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/CommentInput" } } }
      responses:
        "201":
          description: The comment.
          content: { application/json: { schema: { $ref: "#/components/schemas/Comment" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /comments/{id}:
    get:
      operationId: getComment
      summary: Returns one comment.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The comment.
          content: { application/json: { schema: { $ref: "#/components/schemas/Comment" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateComment
      summary: Replaces the body of the viewer's own comment.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/CommentUpdateInput" } } }
      responses:
        "200":
          description: The comment.
          content: { application/json: { schema: { $ref: "#/components/schemas/Comment" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deleteComment
      summary: Deletes the viewer's own comment.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "204": { description: The comment is deleted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    Comment:
      type: object
      required: [id, targetType, targetId, author, body, bodyNodes, plainText, createdAt]
      properties:
        id: { type: string, format: uuid }
        targetType: { type: string }
        targetId: { type: string, format: uuid }
        author: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        body: { type: string }
        bodyNodes: { type: array, items: { $ref: "./common.yaml#/components/schemas/MarkupNode" } }
        plainText: { type: string }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
    CommentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Comment" } }
        nextCursor: { type: string, nullable: true }
    CommentInput:
      type: object
      required: [targetType, targetId, body]
      properties:
        targetType: { type: string }
        targetId: { type: string, format: uuid }
        body: { type: string }
    CommentUpdateInput:
      type: object
      required: [body]
      properties:
        body: { type: string }
