openapi: 3.0.3
info: { title: Friend, version: 1.0.0 }
paths:
  /users/{id}/friends:
    get:
      operationId: listFriends
      summary: Lists a user's friends by name.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/FriendPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/relationship:
    get:
      operationId: getRelationship
      summary: Returns the viewer's relationship to a user.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The relationship.
          content: { application/json: { schema: { $ref: "#/components/schemas/UserRelationship" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/friend-request:
    put:
      operationId: sendFriendRequest
      summary: Asks a user to be friends, or accepts when that user has already asked.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - name: adId
          in: query
          description: An ad of that user, which the request shows.
          schema: { type: string, format: uuid }
      responses:
        "200":
          description: The relationship afterwards.
          content: { application/json: { schema: { $ref: "#/components/schemas/UserRelationship" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/friendship:
    put:
      operationId: acceptFriendRequest
      summary: Accepts a user's friend request.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The relationship afterwards.
          content: { application/json: { schema: { $ref: "#/components/schemas/UserRelationship" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deleteFriendship
      summary: Ends a friendship, or withdraws or declines a request.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The relationship afterwards.
          content: { application/json: { schema: { $ref: "#/components/schemas/UserRelationship" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/block:
    put:
      operationId: blockUser
      summary: Blocks a user, which also ends a friendship or request.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The relationship afterwards.
          content: { application/json: { schema: { $ref: "#/components/schemas/UserRelationship" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: unblockUser
      summary: Removes the viewer's block of a user.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The relationship afterwards.
          content: { application/json: { schema: { $ref: "#/components/schemas/UserRelationship" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /friend-requests:
    get:
      operationId: listFriendRequests
      summary: Lists the viewer's received and sent requests, newest first.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/After" }]
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/RelatedUserPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /friend-candidates:
    get:
      operationId: findFriendCandidates
      summary: Finds users by name. An exact match comes first.
      security: [{ bearerAuth: [] }]
      parameters:
        - name: q
          in: query
          required: true
          schema: { type: string }
          x-oapi-codegen-extra-tags: { validate: "min=2,max=100" }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/RelatedUserPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /blocked-users:
    get:
      operationId: listBlockedUsers
      summary: Lists the users whom the viewer has blocked, newest first.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/After" }]
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/RelatedUserPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    RelationshipStatus:
      type: string
      description: A block by the other user is not disclosed, and reads as none.
      enum: [none, self, request_sent, request_received, friends, blocked]
    UserRelationship:
      type: object
      required: [status]
      properties:
        status: { $ref: "#/components/schemas/RelationshipStatus" }
    RelatedUser:
      type: object
      required: [id, user, status]
      properties:
        id: { type: string, format: uuid, description: The user's ID. }
        user: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        status: { $ref: "#/components/schemas/RelationshipStatus" }
        adId: { type: string, format: uuid, description: The marketplace ad that a request is about. }
    RelatedUserPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/RelatedUser" } }
        nextCursor: { type: string, nullable: true }
    FriendPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "./common.yaml#/components/schemas/UserSummary" } }
        nextCursor: { type: string, nullable: true }
