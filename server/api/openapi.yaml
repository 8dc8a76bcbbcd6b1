openapi: 3.0.3
info:
  title: Homespawn API
  version: 1.0.0
  description: The HTTP API of the Homespawn community. docs/api.md describes its conventions.
tags:
  - name: auth_other
    x-displayName: other
  - name: forum_other
    x-displayName: other
  - name: friend_other
    x-displayName: other
  - name: health_other
    x-displayName: other
  - name: home_other
    x-displayName: other
  - name: media_other
    x-displayName: other
  - name: notification_other
    x-displayName: other
  - name: points_other
    x-displayName: other
  - name: realtime_other
    x-displayName: other
paths:
  /auth/login:
    servers: []
    post:
      operationId: signIn
      summary: Opens a session. A legacy credential is verified and replaced by an Argon2id one.
      description: After five failures the username is locked for 60 seconds (429 with retryAfter).
      security:
        - {}
      x-rate-limit: address
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInInput'
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - auth_other
  /auth/logout:
    servers: []
    post:
      operationId: signOut
      summary: Revokes the current session.
      security:
        - bearerAuth: []
      x-rate-limit: none
      responses:
        '204':
          description: The session is revoked.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - auth_other
  /me:
    servers: []
    get:
      operationId: getCurrentUser
      summary: Returns the signed-in user.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - auth_other
  /sections:
    servers: []
    get:
      operationId: listSections
      summary: Lists every section that the viewer may read.
      security:
        - {}
        - bearerAuth: []
      responses:
        '200':
          description: The sections, in display order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SectionList'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /topics:
    servers: []
    get:
      operationId: listTopics
      summary: Lists topics by their last post, newest first.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: sectionId
          in: query
          schema:
            type: string
            format: uuid
        - name: filter
          in: query
          schema:
            $ref: '#/components/schemas/TopicFilter'
          x-oapi-codegen-extra-tags:
            validate: omitnil,enum
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TopicPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
    post:
      operationId: createTopic
      summary: Creates a topic and its first post. The author follows it.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TopicInput'
      responses:
        '201':
          description: The topic.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Topic'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /topic-reads:
    servers: []
    put:
      operationId: markAllTopicsRead
      summary: Moves the read position to the last post in every topic, or in those of one section.
      security:
        - bearerAuth: []
      parameters:
        - name: sectionId
          in: query
          schema:
            type: string
            format: uuid
      responses:
        '204':
          description: The topics are read.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /topics/{id}:
    servers: []
    get:
      operationId: getTopic
      summary: Returns a topic with the viewer's read state.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The topic.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Topic'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /topics/{id}/posts:
    servers: []
    get:
      operationId: listPosts
      summary: Lists the 20 posts after or before a post number, in ascending order.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - name: after
          in: query
          schema:
            type: integer
            format: int32
        - name: before
          in: query
          schema:
            type: integer
            format: int32
      responses:
        '200':
          description: One page. nextCursor continues in the requested direction.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /topics/{id}/read:
    servers: []
    put:
      operationId: setReadPosition
      summary: Advances the viewer's read position. It never moves back.
      security:
        - bearerAuth: []
      x-rate-limit: none
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadPositionInput'
      responses:
        '204':
          description: The position is stored.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /topics/{id}/follow:
    servers: []
    put:
      operationId: followTopic
      summary: Follows a topic.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The viewer follows the topic.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
    delete:
      operationId: unfollowTopic
      summary: Stops following a topic.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The viewer does not follow the topic.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /posts:
    servers: []
    post:
      operationId: createPost
      summary: Replies to a topic.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostInput'
      responses:
        '201':
          description: The post.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /posts/{id}:
    servers: []
    get:
      operationId: getPost
      summary: Returns one post.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
    put:
      operationId: updatePost
      summary: Replaces the body and images of the viewer's own post.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostUpdateInput'
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
    delete:
      operationId: deletePost
      summary: Erases the viewer's own post. A first post with replies leaves a placeholder.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The post is erased.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /posts/{id}/reaction:
    servers: []
    put:
      operationId: setReaction
      summary: Sets the viewer's reaction, replacing an earlier one.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReactionInput'
      responses:
        '200':
          description: The post's reactions.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReactionState'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
    delete:
      operationId: deleteReaction
      summary: Removes the viewer's reaction.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The post's reactions.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReactionState'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /posts/{id}/reactions:
    servers: []
    get:
      operationId: listReactions
      summary: Lists who reacted to a post, newest first.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReactionPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /markup/preview:
    servers: []
    post:
      operationId: previewMarkup
      summary: Validates and parses a body without storing it.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkupInput'
      responses:
        '200':
          description: The parsed body.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarkupPreview'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /users/{id}/friends:
    servers: []
    get:
      operationId: listFriends
      summary: Lists a user's friends by name.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FriendPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
  /users/{id}/relationship:
    servers: []
    get:
      operationId: getRelationship
      summary: Returns the viewer's relationship to a user.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The relationship.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserRelationship'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
  /users/{id}/friend-request:
    servers: []
    put:
      operationId: sendFriendRequest
      summary: Asks a user to be friends, or accepts when that user has already asked.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The relationship afterwards.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserRelationship'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
  /users/{id}/friendship:
    servers: []
    put:
      operationId: acceptFriendRequest
      summary: Accepts a user's friend request.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The relationship afterwards.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserRelationship'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
    delete:
      operationId: deleteFriendship
      summary: Ends a friendship, or withdraws or declines a request.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The relationship afterwards.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserRelationship'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
  /users/{id}/block:
    servers: []
    put:
      operationId: blockUser
      summary: Blocks a user, which also ends a friendship or request.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The relationship afterwards.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserRelationship'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
    delete:
      operationId: unblockUser
      summary: Removes the viewer's block of a user.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The relationship afterwards.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserRelationship'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
  /friend-requests:
    servers: []
    get:
      operationId: listFriendRequests
      summary: Lists the viewer's received and sent requests, newest first.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RelatedUserPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
  /friend-candidates:
    servers: []
    get:
      operationId: findFriendCandidates
      summary: Finds users by name. An exact match comes first.
      security:
        - bearerAuth: []
      parameters:
        - name: q
          in: query
          required: true
          schema:
            type: string
          x-oapi-codegen-extra-tags:
            validate: min=2,max=100
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RelatedUserPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
  /blocked-users:
    servers: []
    get:
      operationId: listBlockedUsers
      summary: Lists the users whom the viewer has blocked, newest first.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RelatedUserPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
  /healthz:
    servers: []
    get:
      operationId: checkLiveness
      summary: Reports that the process serves requests.
      security:
        - {}
      responses:
        '200':
          description: The process is running.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - health_other
  /readyz:
    servers: []
    get:
      operationId: checkReadiness
      summary: Reports that the process reaches the database.
      security:
        - {}
      responses:
        '200':
          description: The database answered.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - health_other
  /home:
    servers: []
    get:
      operationId: getHomeFeed
      summary: Returns every section of the Home screen.
      security:
        - {}
        - bearerAuth: []
      responses:
        '200':
          description: The feed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HomeFeed'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - home_other
  /uploads:
    servers: []
    post:
      operationId: uploadImage
      summary: Stores a JPEG, PNG, WebP or GIF image of up to 15 MiB, upright and without metadata.
      security:
        - bearerAuth: []
      x-streaming: true
      x-max-body-bytes: 16777216
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '201':
          description: The image. It is deleted unless a write attaches it within 30 days.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Image'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - media_other
  /media/{id}:
    servers: []
    get:
      operationId: downloadFile
      summary: Returns a stored file to those who may read the content that it is attached to. Supports Range.
      security:
        - {}
        - bearerAuth: []
      x-streaming: true
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The file's bytes.
        '206':
          description: The requested range.
        '304':
          description: The cached copy is current.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - media_other
  /media/{id}/thumbnail:
    servers: []
    get:
      operationId: downloadThumbnail
      summary: Returns an image scaled to at most 720 pixels a side.
      security:
        - {}
        - bearerAuth: []
      x-streaming: true
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The thumbnail's bytes.
        '304':
          description: The cached copy is current.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - media_other
  /notifications:
    servers: []
    get:
      operationId: listNotifications
      summary: Lists the viewer's notifications, newest first.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
  /notifications/{id}:
    servers: []
    get:
      operationId: getNotification
      summary: Returns one of the viewer's notifications.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The notification.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
  /notifications/{id}/read:
    servers: []
    put:
      operationId: markNotificationRead
      summary: Marks one notification as read.
      security:
        - bearerAuth: []
      x-rate-limit: none
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The notification is not unread.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
  /notification-reads:
    servers: []
    put:
      operationId: markAllNotificationsRead
      summary: Marks every notification as read.
      security:
        - bearerAuth: []
      responses:
        '204':
          description: No notification is unread.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
  /unread-notification-count:
    servers: []
    get:
      operationId: countUnreadNotifications
      summary: Counts the viewer's unread notifications.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadNotificationCount'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
  /notification-preferences:
    servers: []
    get:
      operationId: getNotificationPreferences
      summary: Returns the types that the viewer has turned off.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The preferences.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
    put:
      operationId: setNotificationPreference
      summary: Turns one type on or off.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationPreferenceInput'
      responses:
        '204':
          description: The preference is stored.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
  /push-relay:
    servers: []
    get:
      operationId: getPushRelayStatus
      summary: Tells whether the operator has configured a push relay.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushRelayStatus'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
  /push-token:
    servers: []
    put:
      operationId: registerPushToken
      summary: Sets the device token of the current session. It is removed with the session.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenInput'
      responses:
        '204':
          description: The token is stored.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
    delete:
      operationId: unregisterPushToken
      summary: Removes the device token of the current session.
      security:
        - bearerAuth: []
      responses:
        '204':
          description: The session has no token.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
  /me/point-entries:
    servers: []
    get:
      operationId: listPointEntries
      summary: Lists the viewer's ledger, newest first.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PointEntryPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - points_other
  /users/{id}/point-grants:
    servers: []
    post:
      operationId: grantPoints
      summary: Adds points to a user's balance, or removes them with a negative amount.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PointGrantInput'
      responses:
        '204':
          description: The entry is in the ledger.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - points_other
  /ws:
    servers: []
    get:
      operationId: openRealtimeSocket
      summary: Opens a WebSocket whose messages are RealtimeEvent objects. Guests get public events only.
      security:
        - {}
        - bearerAuth: []
      responses:
        '101':
          description: The socket is open.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - realtime_other
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    PathID:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    After:
      name: after
      in: query
      description: The nextCursor of the previous page.
      schema:
        type: string
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A retry with the same key returns the first result and writes nothing.
      schema:
        type: string
        maxLength: 200
  responses:
    ErrorResponse:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
  schemas:
    ErrorBody:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: A stable identifier for programs.
        message:
          type: string
          description: Text for the user.
        fields:
          type: object
          description: Text for the user, by request field name.
          additionalProperties:
            type: string
        retryAfter:
          type: integer
          description: Seconds until a retry can succeed.
    TeamColor:
      type: string
      enum:
        - blue
        - ember
        - slate
        - violet
        - teal
        - amber
        - green
        - crimson
    TeamLabel:
      type: object
      required:
        - id
        - name
        - color
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        color:
          $ref: '#/components/schemas/TeamColor'
    UserSummary:
      type: object
      description: What is needed to draw a user's avatar and nickname.
      required:
        - id
        - username
        - goldNick
        - isDeleted
      properties:
        id:
          type: string
          format: uuid
        username:
          type: string
        avatarUrl:
          type: string
        hatUrl:
          type: string
        goldNick:
          type: boolean
        isDeleted:
          type: boolean
        team:
          $ref: '#/components/schemas/TeamLabel'
    Image:
      type: object
      required:
        - id
        - url
        - thumbnailUrl
        - width
        - height
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
        thumbnailUrl:
          type: string
        width:
          type: integer
          format: int32
        height:
          type: integer
          format: int32
    MarkupNode:
      type: object
      description: A body is a list of block nodes (paragraph, quote, spoiler, list, code, image). A paragraph holds inline nodes (text, smiley, mention, link), a list holds listItem nodes, and quote, spoiler and listItem hold block nodes.
      x-go-type: markup.Node
      x-go-type-import:
        path: homespawn/internal/markup
      required:
        - type
      properties:
        type:
          type: string
          enum:
            - paragraph
            - quote
            - spoiler
            - list
            - listItem
            - code
            - image
            - text
            - smiley
            - mention
            - link
        text:
          type: string
        bold:
          type: boolean
        italic:
          type: boolean
        underline:
          type: boolean
        strike:
          type: boolean
        emoji:
          type: string
          description: The character that a smiley's text stands for.
        url:
          type: string
        username:
          type: string
          description: The mentioned or quoted user.
        postId:
          type: string
          format: uuid
          description: The source of a quote.
        ordered:
          type: boolean
        children:
          type: array
          items:
            $ref: '#/components/schemas/MarkupNode'
    SignInInput:
      type: object
      required:
        - username
        - password
      properties:
        username:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=200
        password:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required,max=4096
        deviceName:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=200
    SignInResult:
      type: object
      required:
        - token
        - user
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/CurrentUser'
    UserRole:
      type: string
      enum:
        - member
        - captain
        - moderator
    CurrentUser:
      type: object
      required:
        - id
        - username
        - legacy
        - points
        - role
        - goldNick
      properties:
        id:
          type: string
          format: uuid
        username:
          type: string
        legacy:
          type: boolean
        points:
          type: integer
          format: int32
        role:
          $ref: '#/components/schemas/UserRole'
        avatarUrl:
          type: string
        hatUrl:
          type: string
        goldNick:
          type: boolean
    SectionKind:
      type: string
      enum:
        - general
        - game
        - keys
        - team
    Section:
      type: object
      required:
        - id
        - title
        - description
        - kind
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        description:
          type: string
        kind:
          $ref: '#/components/schemas/SectionKind'
        latestTopic:
          $ref: '#/components/schemas/Topic'
    SectionList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Section'
        nextCursor:
          type: string
          nullable: true
          description: Always null.
    TopicFilter:
      type: string
      enum:
        - all
        - unread
        - following
        - mine
        - pinned
    Topic:
      type: object
      required:
        - id
        - sectionId
        - sectionTitle
        - title
        - author
        - postCount
        - replyCount
        - lastPostNumber
        - lastPostAt
        - createdAt
        - locked
        - pinned
        - isNew
        - isFollowed
        - unreadCount
        - firstUnreadPostNumber
      properties:
        id:
          type: string
          format: uuid
        sectionId:
          type: string
          format: uuid
        sectionTitle:
          type: string
        title:
          type: string
        author:
          $ref: '#/components/schemas/UserSummary'
        postCount:
          type: integer
          format: int32
        replyCount:
          type: integer
          format: int32
        lastPostNumber:
          type: integer
          format: int32
        lastPostAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        locked:
          type: boolean
        pinned:
          type: boolean
        isNew:
          type: boolean
          description: The viewer is signed in and has never opened the topic.
        isFollowed:
          type: boolean
        unreadCount:
          type: integer
          format: int32
          description: Posts after the read position, counted up to 100. It is 0 for an unopened topic.
        firstUnreadPostNumber:
          type: integer
          format: int32
          description: Where the thread opens. It is 1 for an unopened topic, and the last post when all are read.
    TopicPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Topic'
        nextCursor:
          type: string
          nullable: true
    TopicInput:
      type: object
      required:
        - sectionId
        - title
        - body
      properties:
        sectionId:
          type: string
          format: uuid
        title:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
        body:
          type: string
          maxLength: 20000
        imageIds:
          type: array
          maxItems: 5
          items:
            type: string
            format: uuid
    ReadPositionInput:
      type: object
      required:
        - postNumber
      properties:
        postNumber:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=1
    Post:
      type: object
      required:
        - id
        - topicId
        - postNumber
        - author
        - body
        - bodyNodes
        - plainText
        - images
        - reactions
        - ownReaction
        - createdAt
        - isDeleted
      properties:
        id:
          type: string
          format: uuid
        topicId:
          type: string
          format: uuid
        postNumber:
          type: integer
          format: int32
        author:
          $ref: '#/components/schemas/UserSummary'
        body:
          type: string
        bodyNodes:
          type: array
          items:
            $ref: '#/components/schemas/MarkupNode'
        plainText:
          type: string
          description: The body without markup and without quoted text.
        images:
          type: array
          items:
            $ref: '#/components/schemas/Image'
        reactions:
          type: array
          items:
            $ref: '#/components/schemas/ReactionCount'
        ownReaction:
          type: string
          nullable: true
          description: The viewer's ReactionKind.
        quotedPostId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
        isDeleted:
          type: boolean
          description: True for the placeholder of a deleted first post.
    PostPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Post'
        nextCursor:
          type: string
          nullable: true
    PostInput:
      type: object
      required:
        - topicId
        - body
      properties:
        topicId:
          type: string
          format: uuid
        body:
          type: string
          maxLength: 20000
        imageIds:
          type: array
          maxItems: 5
          items:
            type: string
            format: uuid
        quotedPostId:
          type: string
          format: uuid
    PostUpdateInput:
      type: object
      required:
        - body
      properties:
        body:
          type: string
          maxLength: 20000
        imageIds:
          type: array
          maxItems: 5
          items:
            type: string
            format: uuid
    ReactionKind:
      type: string
      enum:
        - thumb
        - laugh
        - fire
        - heart
        - gg
        - wow
        - sad
    ReactionCount:
      type: object
      required:
        - kind
        - count
      properties:
        kind:
          $ref: '#/components/schemas/ReactionKind'
        count:
          type: integer
          format: int32
    ReactionInput:
      type: object
      required:
        - kind
      properties:
        kind:
          allOf:
            - $ref: '#/components/schemas/ReactionKind'
          x-oapi-codegen-extra-tags:
            validate: enum
    ReactionState:
      type: object
      required:
        - reactions
        - ownReaction
      properties:
        reactions:
          type: array
          items:
            $ref: '#/components/schemas/ReactionCount'
        ownReaction:
          type: string
          nullable: true
          description: The viewer's ReactionKind.
    Reaction:
      type: object
      required:
        - user
        - kind
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        kind:
          $ref: '#/components/schemas/ReactionKind'
    ReactionPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Reaction'
        nextCursor:
          type: string
          nullable: true
    MarkupInput:
      type: object
      required:
        - body
      properties:
        body:
          type: string
          maxLength: 20000
    MarkupPreview:
      type: object
      required:
        - bodyNodes
        - plainText
      properties:
        bodyNodes:
          type: array
          items:
            $ref: '#/components/schemas/MarkupNode'
        plainText:
          type: string
    RelationshipStatus:
      type: string
      description: A block by the other user is not disclosed, and reads as none.
      enum:
        - none
        - self
        - request_sent
        - request_received
        - friends
        - blocked
    UserRelationship:
      type: object
      required:
        - status
      properties:
        status:
          $ref: '#/components/schemas/RelationshipStatus'
    RelatedUser:
      type: object
      required:
        - id
        - user
        - status
      properties:
        id:
          type: string
          format: uuid
          description: The user's ID.
        user:
          $ref: '#/components/schemas/UserSummary'
        status:
          $ref: '#/components/schemas/RelationshipStatus'
    RelatedUserPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/RelatedUser'
        nextCursor:
          type: string
          nullable: true
    FriendPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/UserSummary'
        nextCursor:
          type: string
          nullable: true
    HomeFeed:
      type: object
      required:
        - activeTopics
      properties:
        activeTopics:
          type: array
          items:
            $ref: '#/components/schemas/Topic'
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
    NotificationReference:
      type: object
      description: The data of a notification:new event and of a push message.
      required:
        - id
        - type
        - targetType
        - targetId
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/NotificationType'
        targetType:
          type: string
        targetId:
          type: string
          format: uuid
    Notification:
      type: object
      required:
        - id
        - type
        - targetType
        - targetId
        - subject
        - isRead
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/NotificationType'
        targetType:
          type: string
        targetId:
          type: string
          format: uuid
        actor:
          $ref: '#/components/schemas/UserSummary'
        subject:
          type: string
          description: The target's title when the notification was created. May be empty.
        isRead:
          type: boolean
        createdAt:
          type: string
          format: date-time
    NotificationPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          type: string
          nullable: true
    UnreadNotificationCount:
      type: object
      required:
        - count
      properties:
        count:
          type: integer
          format: int64
    NotificationPreferences:
      type: object
      required:
        - disabledTypes
      properties:
        disabledTypes:
          type: array
          items:
            $ref: '#/components/schemas/NotificationType'
    NotificationPreferenceInput:
      type: object
      required:
        - type
        - isEnabled
      properties:
        type:
          allOf:
            - $ref: '#/components/schemas/NotificationType'
          x-oapi-codegen-extra-tags:
            validate: enum
        isEnabled:
          type: boolean
    PushRelayStatus:
      type: object
      required:
        - isConfigured
      properties:
        isConfigured:
          type: boolean
    PushPlatform:
      type: string
      enum:
        - ios
        - android
    PushTokenInput:
      type: object
      required:
        - platform
        - deviceToken
      properties:
        platform:
          allOf:
            - $ref: '#/components/schemas/PushPlatform'
          x-oapi-codegen-extra-tags:
            validate: enum
        deviceToken:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=512
    PointReason:
      type: string
      enum:
        - prediction
        - daily_post
        - tournament
        - grant
        - purchase
        - import
    PointEntry:
      type: object
      required:
        - id
        - amount
        - reason
        - description
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        amount:
          type: integer
          format: int32
        reason:
          $ref: '#/components/schemas/PointReason'
        description:
          type: string
        createdAt:
          type: string
          format: date-time
    PointEntryPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PointEntry'
        nextCursor:
          type: string
          nullable: true
    PointGrantInput:
      type: object
      required:
        - amount
        - description
      properties:
        amount:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: required,min=-100000,max=100000
        description:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
    RealtimeEventType:
      type: string
      enum:
        - message:new
        - message:archived
        - message:read
        - notification:new
        - match:update
        - lobby:update
        - pong
    RealtimeEvent:
      type: object
      required:
        - type
        - data
      properties:
        type:
          $ref: '#/components/schemas/RealtimeEventType'
        data:
          type: object
          additionalProperties: true
          description: docs/realtime.md lists each type's fields.
