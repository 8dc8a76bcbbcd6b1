openapi: 3.0.3
info: { title: Message, version: 1.0.0 }
paths:
  /conversations:
    get:
      operationId: listConversations
      summary: Lists the viewer's conversations by their last message, newest first.
      security: [{ bearerAuth: [] }]
      parameters:
        - name: filter
          in: query
          schema: { $ref: "#/components/schemas/ConversationFilter" }
          x-oapi-codegen-extra-tags: { validate: "omitnil,enum" }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/ConversationPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /unread-message-count:
    get:
      operationId: countUnreadMessages
      summary: Counts the unread messages in the viewer's inbox.
      security: [{ bearerAuth: [] }]
      responses:
        "200":
          description: The count.
          content: { application/json: { schema: { $ref: "#/components/schemas/UnreadMessageCount" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/conversation:
    get:
      operationId: getConversation
      summary: Returns the viewer's conversation with a user, also before its first message.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The conversation.
          content: { application/json: { schema: { $ref: "#/components/schemas/Conversation" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/conversation/archive:
    put:
      operationId: archiveConversation
      summary: Archives a conversation for the viewer, until its next message.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The conversation is archived. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: unarchiveConversation
      summary: Returns a conversation to the viewer's inbox.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The conversation is in the inbox. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/conversation/read:
    put:
      operationId: setConversationReadPosition
      summary: Advances the viewer's read position. It never moves back.
      security: [{ bearerAuth: [] }]
      x-rate-limit: none
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ConversationReadInput" } } }
      responses:
        "204": { description: The position is stored. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/conversation/messages:
    get:
      operationId: listMessages
      summary: Lists the 20 messages after a message number, in ascending order.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - { name: after, in: query, schema: { type: integer, format: int32 } }
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/MessagePage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /messages:
    post:
      operationId: sendMessage
      summary: Sends text, an image or both to a friend.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/IdempotencyKey" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/MessageInput" } } }
      responses:
        "201":
          description: The message.
          content: { application/json: { schema: { $ref: "#/components/schemas/Message" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /messages/{id}:
    get:
      operationId: getMessage
      summary: Returns a message that the viewer sent or received.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The message.
          content: { application/json: { schema: { $ref: "#/components/schemas/Message" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /message-search:
    get:
      operationId: searchMessages
      summary: Searches all of the viewer's conversations, newest match first.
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
          content: { application/json: { schema: { $ref: "#/components/schemas/MessageMatchPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    ConversationFilter:
      type: string
      enum: [inbox, unread, archived]
    Conversation:
      type: object
      required: [user, canSend, isArchived, lastMessageNumber, lastReadMessageNumber]
      properties:
        user: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        canSend: { type: boolean, description: True while the two users are friends. }
        isArchived: { type: boolean }
        lastMessageNumber: { type: integer, format: int32, description: 0 before the first message. }
        lastReadMessageNumber: { type: integer, format: int32 }
    ConversationSummary:
      type: object
      required: [id, user, isArchived, unreadCount, lastMessage]
      properties:
        id: { type: string, format: uuid }
        user: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        isArchived: { type: boolean }
        unreadCount: { type: integer, format: int32 }
        lastMessage: { $ref: "#/components/schemas/MessagePreview" }
    MessagePreview:
      type: object
      required: [isOwn, text, hasImage, createdAt]
      properties:
        isOwn: { type: boolean }
        text: { type: string, description: The start of the message's plain text. }
        hasImage: { type: boolean }
        createdAt: { type: string, format: date-time }
    ConversationReadInput:
      type: object
      required: [messageNumber]
      properties:
        messageNumber: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "min=1" } }
    UnreadMessageCount:
      type: object
      required: [count]
      properties:
        count: { type: integer, format: int64 }
    MessageInput:
      type: object
      required: [recipientId, body]
      properties:
        recipientId: { type: string, format: uuid }
        body: { type: string, description: Markup as in a post. May be empty when imageId is set. }
        imageId: { type: string, format: uuid }
        adId: { type: string, format: uuid, description: The marketplace ad that the message is about. }
    Message:
      type: object
      required: [id, messageNumber, isOwn, bodyNodes, plainText, images, createdAt]
      properties:
        id: { type: string, format: uuid }
        messageNumber: { type: integer, format: int32 }
        isOwn: { type: boolean }
        bodyNodes: { type: array, items: { $ref: "./common.yaml#/components/schemas/MarkupNode" } }
        plainText: { type: string }
        images: { type: array, maxItems: 1, items: { $ref: "./common.yaml#/components/schemas/Image" } }
        adId: { type: string, format: uuid }
        idempotencyKey: { type: string, description: "For the sender only, who matches it to a pending message." }
        createdAt: { type: string, format: date-time }
    SnippetPart:
      type: object
      description: A run of a search result's excerpt.
      x-go-type: tokenizer.SnippetPart
      x-go-type-import: { path: homespawn/internal/tokenizer }
      required: [text, isMatch]
      properties:
        text: { type: string }
        isMatch: { type: boolean }
    MessageMatch:
      type: object
      required: [id, user, isOwn, snippet, createdAt]
      properties:
        id: { type: string, format: uuid, description: The message's ID. }
        user: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        isOwn: { type: boolean }
        snippet: { type: array, items: { $ref: "#/components/schemas/SnippetPart" } }
        createdAt: { type: string, format: date-time }
    MessageNewEvent:
      type: object
      required: [id, senderId, recipientId, messageNumber]
      properties:
        id: { type: string, format: uuid }
        senderId: { type: string, format: uuid }
        recipientId: { type: string, format: uuid }
        messageNumber: { type: integer, format: int32 }
    ConversationStateEvent:
      type: object
      description: The data of message:archived and message:read.
      required: [userId]
      properties:
        userId: { type: string, format: uuid, description: The conversation's other user. }
    ConversationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ConversationSummary" } }
        nextCursor: { type: string, nullable: true }
    MessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Message" } }
        nextCursor: { type: string, nullable: true }
    MessageMatchPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/MessageMatch" } }
        nextCursor: { type: string, nullable: true }
