openapi: 3.0.3
info: { title: Notification, version: 1.0.0 }
paths:
  /notifications:
    get:
      operationId: listNotifications
      summary: Lists the viewer's notifications, newest first.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/After" }]
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/NotificationPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /notifications/{id}:
    get:
      operationId: getNotification
      summary: Returns one of the viewer's notifications.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The notification.
          content: { application/json: { schema: { $ref: "#/components/schemas/Notification" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /notifications/{id}/read:
    put:
      operationId: markNotificationRead
      summary: Marks one notification as read.
      security: [{ bearerAuth: [] }]
      x-rate-limit: none
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The notification is not unread. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /notification-reads:
    put:
      operationId: markAllNotificationsRead
      summary: Marks every notification as read.
      security: [{ bearerAuth: [] }]
      responses:
        "204": { description: No notification is unread. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /unread-notification-count:
    get:
      operationId: countUnreadNotifications
      summary: Counts the viewer's unread notifications.
      security: [{ bearerAuth: [] }]
      responses:
        "200":
          description: The count.
          content: { application/json: { schema: { $ref: "#/components/schemas/UnreadNotificationCount" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /notification-preferences:
    get:
      operationId: getNotificationPreferences
      summary: Returns the types that the viewer has turned off.
      security: [{ bearerAuth: [] }]
      responses:
        "200":
          description: The preferences.
          content: { application/json: { schema: { $ref: "#/components/schemas/NotificationPreferences" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: setNotificationPreference
      summary: Turns one type on or off.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/NotificationPreferenceInput" } } }
      responses:
        "204": { description: The preference is stored. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /push-relay:
    get:
      operationId: getPushRelayStatus
      summary: Tells whether the operator has configured a push relay.
      security: [{ bearerAuth: [] }]
      responses:
        "200":
          description: The status.
          content: { application/json: { schema: { $ref: "#/components/schemas/PushRelayStatus" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /push-token:
    put:
      operationId: registerPushToken
      summary: Sets the device token of the current session. It is removed with the session.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PushTokenInput" } } }
      responses:
        "204": { description: The token is stored. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    NotificationType:
      type: string
      enum:
        - reply
        - quote
        - mention
        - message
        - friend
        - friend_accepted
        - beer
        - tag
        - clan_invitation
        - clan_challenge
        - clan_result
        - clan_match
        - tournament_match
        - lobby_reminder
        - lobby_change
    NotificationReference:
      type: object
      description: The data of a notification:new event and of a push message.
      required: [id, type, targetType, targetId]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: "#/components/schemas/NotificationType" }
        targetType: { type: string }
        targetId: { type: string, format: uuid }
    Notification:
      type: object
      required: [id, type, targetType, targetId, subject, isRead, createdAt]
      properties:
        id: { type: string, format: uuid }
        type: { $ref: "#/components/schemas/NotificationType" }
        targetType: { type: string }
        targetId: { type: string, format: uuid }
        actor: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        subject: { type: string, description: The target's title when the notification was created. May be empty. }
        isRead: { type: boolean }
        createdAt: { type: string, format: date-time }
    NotificationPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Notification" } }
        nextCursor: { type: string, nullable: true }
    UnreadNotificationCount:
      type: object
      required: [count]
      properties:
        count: { type: integer, format: int64 }
    NotificationPreferences:
      type: object
      required: [disabledTypes]
      properties:
        disabledTypes: { type: array, items: { $ref: "#/components/schemas/NotificationType" } }
    NotificationPreferenceInput:
      type: object
      required: [type, isEnabled]
      properties:
        type:
          allOf: [{ $ref: "#/components/schemas/NotificationType" }]
          x-oapi-codegen-extra-tags: { validate: "enum" }
        isEnabled: { type: boolean }
    PushRelayStatus:
      type: object
      required: [isConfigured]
      properties:
        isConfigured: { type: boolean }
    PushPlatform:
      type: string
      enum: [ios, android]
    PushTokenInput:
      type: object
      required: [platform, deviceToken]
      properties:
        platform:
          allOf: [{ $ref: "#/components/schemas/PushPlatform" }]
          x-oapi-codegen-extra-tags: { validate: "enum" }
        deviceToken: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=512" } }
