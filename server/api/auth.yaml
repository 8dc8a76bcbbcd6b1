openapi: 3.0.3
info: { title: Auth, version: 1.0.0 }
paths:
  /auth/login:
    post:
      operationId: signIn
      summary: Opens a session. A legacy credential is verified and replaced by an Argon2id one.
      description: After five failures the username is locked for 60 seconds (429 with retryAfter).
      security: [{}]
      x-rate-limit: address
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/SignInInput" } } }
      responses:
        "200":
          description: The session.
          content: { application/json: { schema: { $ref: "#/components/schemas/SignInResult" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /auth/logout:
    post:
      operationId: signOut
      summary: Revokes the current session.
      security: [{ bearerAuth: [] }]
      x-rate-limit: none
      responses:
        "204": { description: The session is revoked. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /me:
    get:
      operationId: getCurrentUser
      summary: Returns the signed-in user.
      security: [{ bearerAuth: [] }]
      responses:
        "200":
          description: The user.
          content: { application/json: { schema: { $ref: "#/components/schemas/CurrentUser" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /me/sessions:
    get:
      operationId: listSessions
      summary: Lists the viewer's sessions, newest first.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/After" }]
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/DeviceSessionPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: revokeOtherSessions
      summary: Revokes the viewer's sessions except the current one.
      security: [{ bearerAuth: [] }]
      responses:
        "204": { description: The sessions are revoked. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /me/sessions/{id}:
    delete:
      operationId: revokeSession
      summary: Revokes one of the viewer's sessions.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The viewer has no such session. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    SignInInput:
      type: object
      required: [username, password]
      properties:
        username: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=200" } }
        password: { type: string, x-oapi-codegen-extra-tags: { validate: "required,max=4096" } }
        deviceName:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags: { validate: "max=200" }
    SignInResult:
      type: object
      required: [token, user]
      properties:
        token: { type: string }
        user: { $ref: "#/components/schemas/CurrentUser" }
    UserRole:
      type: string
      enum: [member, captain, moderator]
    CurrentUser:
      type: object
      required: [id, username, legacy, points, role, goldNick]
      properties:
        id: { type: string, format: uuid }
        username: { type: string }
        legacy: { type: boolean }
        points: { type: integer, format: int32 }
        role: { $ref: "#/components/schemas/UserRole" }
        avatarUrl: { type: string }
        hatUrl: { type: string }
        goldNick: { type: boolean }
    DeviceSession:
      type: object
      required: [id, deviceName, createdAt, isCurrent]
      properties:
        id: { type: string, format: uuid }
        deviceName: { type: string }
        createdAt: { type: string, format: date-time }
        isCurrent: { type: boolean }
    DeviceSessionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/DeviceSession" } }
        nextCursor: { type: string, nullable: true }
