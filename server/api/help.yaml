openapi: 3.0.3
info: { title: Help, version: 1.0.0 }
paths:
  /faqs:
    get:
      operationId: listFaqs
      summary: Lists the frequently asked questions by position.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/After" }]
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/FaqPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createFaq
      summary: Adds a question and its answer.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/IdempotencyKey" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/FaqInput" } } }
      responses:
        "201":
          description: The entry.
          content: { application/json: { schema: { $ref: "#/components/schemas/Faq" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /faqs/{id}:
    get:
      operationId: getFaq
      summary: Returns a question and its answer.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The entry.
          content: { application/json: { schema: { $ref: "#/components/schemas/Faq" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateFaq
      summary: Replaces a question and its answer.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/FaqInput" } } }
      responses:
        "200":
          description: The entry.
          content: { application/json: { schema: { $ref: "#/components/schemas/Faq" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deleteFaq
      summary: Deletes a question and its answer.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The entry is deleted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /contact-messages:
    get:
      operationId: listContactMessages
      summary: Lists the contact messages of a status, newest first.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - name: status
          in: query
          required: true
          schema: { $ref: "#/components/schemas/ContactMessageStatus" }
          x-oapi-codegen-extra-tags: { validate: "enum" }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/ContactMessagePage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: sendContactMessage
      summary: Stores a message for the moderators, and mails it where mail is configured.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/IdempotencyKey" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ContactMessageInput" } } }
      responses:
        "204": { description: The message is stored. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /contact-messages/{id}:
    delete:
      operationId: deleteContactMessage
      summary: Deletes a contact message.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The message is deleted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /contact-messages/{id}/status:
    put:
      operationId: setContactMessageStatus
      summary: Resolves or reopens a contact message.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ContactMessageStatusInput" } } }
      responses:
        "204": { description: The status is stored. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    Faq:
      type: object
      required: [id, title, body, bodyNodes, position]
      properties:
        id: { type: string, format: uuid }
        title: { type: string, description: The question. }
        body: { type: string, description: The answer's markup. }
        bodyNodes: { type: array, items: { $ref: "./common.yaml#/components/schemas/MarkupNode" } }
        position: { type: integer, format: int32 }
    FaqInput:
      type: object
      required: [title, body]
      properties:
        title: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=150" } }
        body: { type: string, maxLength: 20000 }
        position:
          type: integer
          format: int32
          description: The entry's number in the list. Without it, a new entry comes last and an existing one stays.
          x-oapi-codegen-extra-tags: { validate: "omitnil,min=1,max=1000" }
    FaqPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Faq" } }
        nextCursor: { type: string, nullable: true }
    ContactMessageStatus:
      type: string
      enum: [open, resolved]
    ContactMessage:
      type: object
      required: [id, email, subject, message, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        sender: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        email: { type: string, description: The unverified address that the sender gave for the answer. }
        subject: { type: string }
        message: { type: string, description: Plain text. }
        status: { $ref: "#/components/schemas/ContactMessageStatus" }
        createdAt: { type: string, format: date-time }
    ContactMessageInput:
      type: object
      required: [email, subject, message]
      properties:
        email: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=254" } }
        subject: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=150" } }
        message: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=20000" } }
    ContactMessageStatusInput:
      type: object
      required: [status]
      properties:
        status: { allOf: [{ $ref: "#/components/schemas/ContactMessageStatus" }], x-oapi-codegen-extra-tags: { validate: "enum" } }
    ContactMessagePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ContactMessage" } }
        nextCursor: { type: string, nullable: true }
