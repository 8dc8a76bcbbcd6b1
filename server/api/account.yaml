openapi: 3.0.3
info: { title: Account, version: 1.0.0 }
paths:
  /account-options:
    get:
      operationId: getAccountOptions
      summary: Tells whether this server sends the mail that registration and password reset need.
      security: [{}]
      responses:
        "200":
          description: The options.
          content: { application/json: { schema: { $ref: "#/components/schemas/AccountOptions" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /registrations:
    post:
      operationId: createRegistration
      summary: Mails a code. The account exists once the code is confirmed.
      security: [{}]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/RegistrationInput" } } }
      responses:
        "201":
          description: The pending registration.
          content: { application/json: { schema: { $ref: "#/components/schemas/Registration" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /registrations/{id}/confirmation:
    post:
      operationId: confirmRegistration
      summary: Creates the account and opens a session.
      security: [{}]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/RegistrationConfirmationInput" } } }
      responses:
        "200":
          description: The session.
          content: { application/json: { schema: { $ref: "./auth.yaml#/components/schemas/SignInResult" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /password-resets:
    post:
      operationId: requestPasswordReset
      summary: Mails a code to the account's verified address. The answer is the same for every username.
      security: [{}]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PasswordResetInput" } } }
      responses:
        "204": { description: The request is accepted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /password-resets/confirmation:
    post:
      operationId: confirmPasswordReset
      summary: Sets a new password, revokes every session and opens a new one.
      security: [{}]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PasswordResetConfirmationInput" } } }
      responses:
        "200":
          description: The session.
          content: { application/json: { schema: { $ref: "./auth.yaml#/components/schemas/SignInResult" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /me/password:
    put:
      operationId: changePassword
      summary: Sets a new password and revokes the viewer's other sessions.
      security: [{ bearerAuth: [] }]
      x-rate-limit: address
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PasswordChangeInput" } } }
      responses:
        "204": { description: The password is changed. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /me/email:
    get:
      operationId: getOwnEmail
      summary: Returns the viewer's email address.
      security: [{ bearerAuth: [] }]
      responses:
        "200":
          description: The address.
          content: { application/json: { schema: { $ref: "#/components/schemas/OwnEmail" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: confirmEmailChange
      summary: Stores the address to which the code was mailed as verified.
      security: [{ bearerAuth: [] }]
      x-rate-limit: address
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/EmailConfirmationInput" } } }
      responses:
        "204": { description: The address is verified. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /me/email-changes:
    post:
      operationId: requestEmailChange
      summary: Mails a code to a new or unverified address.
      security: [{ bearerAuth: [] }]
      x-rate-limit: address
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/EmailChangeInput" } } }
      responses:
        "204": { description: The code is being sent. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /me/export:
    post:
      operationId: exportAccount
      summary: Returns the viewer's data.
      security: [{ bearerAuth: [] }]
      x-rate-limit: address
      x-streaming: true
      responses:
        "200":
          description: Lists of rows by subject.
          content: { application/json: { schema: { $ref: "#/components/schemas/AccountExport" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /me/deletion:
    post:
      operationId: deleteAccount
      summary: Erases the viewer's personal data and revokes every session.
      security: [{ bearerAuth: [] }]
      x-rate-limit: address
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/AccountDeletionInput" } } }
      responses:
        "204": { description: The account is deleted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    AccountOptions:
      type: object
      required: [isMailAvailable]
      properties:
        isMailAvailable: { type: boolean }
    RegistrationInput:
      type: object
      required: [username, email, password, acceptsTerms]
      properties:
        username: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=200" } }
        email: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=254" } }
        password: { type: string, x-oapi-codegen-extra-tags: { validate: "min=8,max=200" } }
        acceptsTerms: { type: boolean }
    Registration:
      type: object
      required: [id]
      properties:
        id: { type: string, format: uuid }
    RegistrationConfirmationInput:
      type: object
      required: [code]
      properties:
        code: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=40" } }
        deviceName: { type: string, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: "max=200" } }
    PasswordResetInput:
      type: object
      required: [username]
      properties:
        username: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=200" } }
    PasswordResetConfirmationInput:
      type: object
      required: [username, code, newPassword]
      properties:
        username: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=200" } }
        code: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=40" } }
        newPassword: { type: string, x-oapi-codegen-extra-tags: { validate: "min=8,max=200" } }
        deviceName: { type: string, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: "max=200" } }
    PasswordChangeInput:
      type: object
      required: [password, newPassword]
      properties:
        password: { type: string, x-oapi-codegen-extra-tags: { validate: "required,max=4096" } }
        newPassword: { type: string, x-oapi-codegen-extra-tags: { validate: "min=8,max=200" } }
    OwnEmail:
      type: object
      required: [isVerified]
      properties:
        email: { type: string }
        isVerified: { type: boolean }
    EmailChangeInput:
      type: object
      required: [email, password]
      properties:
        email: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=254" } }
        password: { type: string, x-oapi-codegen-extra-tags: { validate: "required,max=4096" } }
    EmailConfirmationInput:
      type: object
      required: [code]
      properties:
        code: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=40" } }
    AccountExport:
      type: object
      additionalProperties: { type: array, items: { type: object }, x-go-type: json.RawMessage }
    DeletedContentPolicy:
      type: string
      enum: [anonymize, erase]
    AccountDeletionInput:
      type: object
      required: [password, contentPolicy]
      properties:
        password: { type: string, x-oapi-codegen-extra-tags: { validate: "required,max=4096" } }
        contentPolicy: { allOf: [{ $ref: "#/components/schemas/DeletedContentPolicy" }], x-oapi-codegen-extra-tags: { validate: "enum" } }
