openapi: 3.0.3
info: { title: Article, version: 1.0.0 }
paths:
  /articles:
    get:
      operationId: listArticles
      summary: Lists the published articles of a kind, newest first.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - name: kind
          in: query
          required: true
          schema: { $ref: "#/components/schemas/ArticleKind" }
          x-oapi-codegen-extra-tags: { validate: "enum" }
        - { name: category, in: query, schema: { type: string } }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/ArticlePage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createArticle
      summary: Creates a draft or a published article.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/IdempotencyKey" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ArticleInput" } } }
      responses:
        "201":
          description: The article.
          content: { application/json: { schema: { $ref: "#/components/schemas/Article" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /articles/{id}:
    get:
      operationId: getArticle
      summary: Returns an article. Only moderators can read a draft.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The article.
          content: { application/json: { schema: { $ref: "#/components/schemas/Article" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateArticle
      summary: Replaces an article, which also publishes or withdraws it.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - name: revision
          in: query
          required: true
          description: The revision that the edit is based on. Any but the current one is refused.
          schema: { type: integer, format: int32 }
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ArticleInput" } } }
      responses:
        "200":
          description: The article.
          content: { application/json: { schema: { $ref: "#/components/schemas/Article" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deleteArticle
      summary: Deletes an article.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The article is deleted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /article-drafts:
    get:
      operationId: listArticleDrafts
      summary: Lists the unpublished articles of a kind, newest first.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - name: kind
          in: query
          required: true
          schema: { $ref: "#/components/schemas/ArticleKind" }
          x-oapi-codegen-extra-tags: { validate: "enum" }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/ArticlePage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /article-categories:
    get:
      operationId: listArticleCategories
      summary: Lists the 20 most used categories among the newest 500 published articles of a kind.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - name: kind
          in: query
          required: true
          schema: { $ref: "#/components/schemas/ArticleKind" }
          x-oapi-codegen-extra-tags: { validate: "enum" }
      responses:
        "200":
          description: The categories.
          content: { application/json: { schema: { $ref: "#/components/schemas/ArticleCategoryList" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    ArticleKind:
      type: string
      enum: [news, review, guide]
    ArticleSummary:
      type: object
      required: [id, kind, title, summary, category, isPublished, listedAt, readingMinutes, commentCount]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/ArticleKind" }
        title: { type: string }
        summary: { type: string }
        category: { type: string }
        score: { type: integer, format: int32, description: A review's score out of 100. }
        cover: { $ref: "./common.yaml#/components/schemas/Image" }
        isPublished: { type: boolean }
        listedAt: { type: string, format: date-time, description: "The time of the first publication, or of the creation before that." }
        readingMinutes: { type: integer, format: int32 }
        commentCount: { type: integer, format: int32 }
    Article:
      allOf:
        - $ref: "#/components/schemas/ArticleSummary"
        - type: object
          required: [author, body, bodyNodes, revision]
          properties:
            author: { $ref: "./common.yaml#/components/schemas/UserSummary" }
            body: { type: string }
            bodyNodes: { type: array, items: { $ref: "./common.yaml#/components/schemas/MarkupNode" } }
            revision: { type: integer, format: int32 }
    ArticleInput:
      type: object
      required: [kind, title, summary, category, body, isPublished]
      properties:
        kind: { allOf: [{ $ref: "#/components/schemas/ArticleKind" }], x-oapi-codegen-extra-tags: { validate: "enum" } }
        title: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=150" } }
        summary: { type: string, x-oapi-codegen-extra-tags: { validate: "max=300" } }
        category: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=30" } }
        body: { type: string, maxLength: 20000 }
        score:
          type: integer
          format: int32
          description: For reviews only. A published review must have one.
          x-oapi-codegen-extra-tags: { validate: "omitnil,min=0,max=100" }
        coverId: { type: string, format: uuid }
        isPublished: { type: boolean }
    ArticleCategoryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { type: string } }
    ArticlePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ArticleSummary" } }
        nextCursor: { type: string, nullable: true }
