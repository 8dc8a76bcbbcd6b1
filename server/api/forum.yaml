openapi: 3.0.3
info: { title: Forum, version: 1.0.0 }
paths:
  /sections:
    get:
      operationId: listSections
      summary: Lists every section that the viewer may read.
      security: [{}, { bearerAuth: [] }]
      responses:
        "200":
          description: The sections, in display order.
          content: { application/json: { schema: { $ref: "#/components/schemas/SectionList" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createSection
      summary: Creates a public section.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/SectionInput" } } }
      responses:
        "201":
          description: The section.
          content: { application/json: { schema: { $ref: "#/components/schemas/Section" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /sections/{id}:
    put:
      operationId: updateSection
      summary: Changes a section. Its kind cannot change to or from team.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/SectionInput" } } }
      responses:
        "204": { description: The section is changed. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deleteSection
      summary: Deletes a public section that has no topics.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "204": { description: The section is deleted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /topics:
    get:
      operationId: listTopics
      summary: Lists topics by their last post, newest first.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - { name: sectionId, in: query, schema: { type: string, format: uuid } }
        - name: filter
          in: query
          schema: { $ref: "#/components/schemas/TopicFilter" }
          x-oapi-codegen-extra-tags: { validate: "omitnil,enum" }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/TopicPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createTopic
      summary: Creates a topic and its first post. The author follows it.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/IdempotencyKey" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/TopicInput" } } }
      responses:
        "201":
          description: The topic.
          content: { application/json: { schema: { $ref: "#/components/schemas/Topic" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /topic-reads:
    put:
      operationId: markAllTopicsRead
      summary: Moves the read position to the last post in every topic, or in those of one section.
      security: [{ bearerAuth: [] }]
      parameters: [{ name: sectionId, in: query, schema: { type: string, format: uuid } }]
      responses:
        "204": { description: The topics are read. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /topics/{id}:
    get:
      operationId: getTopic
      summary: Returns a topic with the viewer's read state.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The topic.
          content: { application/json: { schema: { $ref: "#/components/schemas/Topic" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateTopic
      summary: Renames, moves, pins or locks a topic. It cannot move into or out of a team section.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/TopicSettingsInput" } } }
      responses:
        "200":
          description: The topic.
          content: { application/json: { schema: { $ref: "#/components/schemas/Topic" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /topics/{id}/posts:
    get:
      operationId: listPosts
      summary: Lists the 20 posts after or before a post number, in ascending order.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - { name: after, in: query, schema: { type: integer, format: int32 } }
        - { name: before, in: query, schema: { type: integer, format: int32 } }
      responses:
        "200":
          description: One page. nextCursor continues in the requested direction.
          content: { application/json: { schema: { $ref: "#/components/schemas/PostPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /topics/{id}/read:
    put:
      operationId: setReadPosition
      summary: Advances the viewer's read position. It never moves back.
      security: [{ bearerAuth: [] }]
      x-rate-limit: none
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ReadPositionInput" } } }
      responses:
        "204": { description: The position is stored. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /topics/{id}/follow:
    put:
      operationId: followTopic
      summary: Follows a topic.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The viewer follows the topic. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: unfollowTopic
      summary: Stops following a topic.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The viewer does not follow the topic. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /posts:
    post:
      operationId: createPost
      summary: Replies to a topic.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/IdempotencyKey" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PostInput" } } }
      responses:
        "201":
          description: The post.
          content: { application/json: { schema: { $ref: "#/components/schemas/Post" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /posts/{id}:
    get:
      operationId: getPost
      summary: Returns one post.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The post.
          content: { application/json: { schema: { $ref: "#/components/schemas/Post" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updatePost
      summary: Replaces the body and images of the viewer's own post.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PostUpdateInput" } } }
      responses:
        "200":
          description: The post.
          content: { application/json: { schema: { $ref: "#/components/schemas/Post" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deletePost
      summary: Erases the viewer's own post. A first post with replies leaves a placeholder.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The post is erased. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /posts/{id}/reaction:
    put:
      operationId: setReaction
      summary: Sets the viewer's reaction, replacing an earlier one.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ReactionInput" } } }
      responses:
        "200":
          description: The post's reactions.
          content: { application/json: { schema: { $ref: "#/components/schemas/ReactionState" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deleteReaction
      summary: Removes the viewer's reaction.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The post's reactions.
          content: { application/json: { schema: { $ref: "#/components/schemas/ReactionState" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /posts/{id}/reactions:
    get:
      operationId: listReactions
      summary: Lists who reacted to a post, newest first.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/ReactionPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /markup/preview:
    post:
      operationId: previewMarkup
      summary: Validates and parses a body without storing it.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/MarkupInput" } } }
      responses:
        "200":
          description: The parsed body.
          content: { application/json: { schema: { $ref: "#/components/schemas/MarkupPreview" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    SectionKind:
      type: string
      enum: [general, game, keys, team]
    Section:
      type: object
      required: [id, title, description, kind, order]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        description: { type: string }
        kind: { $ref: "#/components/schemas/SectionKind" }
        order: { type: integer, format: int32 }
        latestTopic: { $ref: "#/components/schemas/Topic" }
    SectionInput:
      type: object
      required: [title, description, kind, order]
      properties:
        title: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=150" } }
        description: { type: string, x-oapi-codegen-extra-tags: { validate: "max=300" } }
        kind: { allOf: [{ $ref: "#/components/schemas/SectionKind" }], x-oapi-codegen-extra-tags: { validate: enum } }
        order: { type: integer, format: int32 }
    SectionList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Section" } }
        nextCursor: { type: string, nullable: true, description: Always null. }
    TopicFilter:
      type: string
      enum: [all, unread, following, mine, pinned]
    Topic:
      type: object
      required:
        [
          id,
          sectionId,
          sectionTitle,
          title,
          author,
          postCount,
          replyCount,
          lastPostNumber,
          lastPostAt,
          createdAt,
          locked,
          pinned,
          isNew,
          isFollowed,
          unreadCount,
          firstUnreadPostNumber,
        ]
      properties:
        id: { type: string, format: uuid }
        sectionId: { type: string, format: uuid }
        sectionTitle: { type: string }
        title: { type: string }
        author: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        postCount: { type: integer, format: int32 }
        replyCount: { type: integer, format: int32 }
        lastPostNumber: { type: integer, format: int32 }
        lastPostAt: { type: string, format: date-time }
        createdAt: { type: string, format: date-time }
        locked: { type: boolean }
        pinned: { type: boolean }
        isNew: { type: boolean, description: The viewer is signed in and has never opened the topic. }
        isFollowed: { type: boolean }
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
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Topic" } }
        nextCursor: { type: string, nullable: true }
    TopicInput:
      type: object
      required: [sectionId, title, body]
      properties:
        sectionId: { type: string, format: uuid }
        title: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=150" } }
        body: { type: string, maxLength: 20000 }
        imageIds: { type: array, maxItems: 5, items: { type: string, format: uuid } }
    TopicSettingsInput:
      type: object
      required: [sectionId, title, pinned, locked]
      properties:
        sectionId: { type: string, format: uuid }
        title: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=150" } }
        pinned: { type: boolean }
        locked: { type: boolean }
    ReadPositionInput:
      type: object
      required: [postNumber]
      properties:
        postNumber: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "min=1" } }
    Post:
      type: object
      required: [id, topicId, postNumber, author, body, bodyNodes, plainText, images, reactions, ownReaction, createdAt, isDeleted]
      properties:
        id: { type: string, format: uuid }
        topicId: { type: string, format: uuid }
        postNumber: { type: integer, format: int32 }
        author: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        body: { type: string }
        bodyNodes: { type: array, items: { $ref: "./common.yaml#/components/schemas/MarkupNode" } }
        plainText: { type: string, description: The body without markup and without quoted text. }
        images: { type: array, items: { $ref: "./common.yaml#/components/schemas/Image" } }
        reactions: { type: array, items: { $ref: "#/components/schemas/ReactionCount" } }
        ownReaction: { type: string, nullable: true, description: The viewer's ReactionKind. }
        quotedPostId: { type: string, format: uuid }
        createdAt: { type: string, format: date-time }
        editedAt: { type: string, format: date-time }
        isDeleted: { type: boolean, description: True for the placeholder of a deleted first post. }
    PostPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Post" } }
        nextCursor: { type: string, nullable: true }
    PostInput:
      type: object
      required: [topicId, body]
      properties:
        topicId: { type: string, format: uuid }
        body: { type: string, maxLength: 20000 }
        imageIds: { type: array, maxItems: 5, items: { type: string, format: uuid } }
        quotedPostId: { type: string, format: uuid }
    PostUpdateInput:
      type: object
      required: [body]
      properties:
        body: { type: string, maxLength: 20000 }
        imageIds: { type: array, maxItems: 5, items: { type: string, format: uuid } }
    ReactionKind:
      type: string
      enum: [thumb, laugh, fire, heart, gg, wow, sad]
    ReactionCount:
      type: object
      required: [kind, count]
      properties:
        kind: { $ref: "#/components/schemas/ReactionKind" }
        count: { type: integer, format: int32 }
    ReactionInput:
      type: object
      required: [kind]
      properties:
        kind:
          allOf: [{ $ref: "#/components/schemas/ReactionKind" }]
          x-oapi-codegen-extra-tags: { validate: enum }
    ReactionState:
      type: object
      required: [reactions, ownReaction]
      properties:
        reactions: { type: array, items: { $ref: "#/components/schemas/ReactionCount" } }
        ownReaction: { type: string, nullable: true, description: The viewer's ReactionKind. }
    Reaction:
      type: object
      required: [user, kind]
      properties:
        user: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        kind: { $ref: "#/components/schemas/ReactionKind" }
    ReactionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Reaction" } }
        nextCursor: { type: string, nullable: true }
    MarkupInput:
      type: object
      required: [body]
      properties:
        body: { type: string, maxLength: 20000 }
    MarkupPreview:
      type: object
      required: [bodyNodes, plainText]
      properties:
        bodyNodes: { type: array, items: { $ref: "./common.yaml#/components/schemas/MarkupNode" } }
        plainText: { type: string }
