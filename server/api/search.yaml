openapi: 3.0.3
info: { title: Search, version: 1.0.0 }
paths:
  /search:
    get:
      operationId: searchContent
      summary: Finds the rows of one type that have every word of a query. Users come by name, the rest newest first.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - name: type
          in: query
          required: true
          schema: { $ref: "#/components/schemas/SearchType" }
          x-oapi-codegen-extra-tags: { validate: "enum" }
        - name: q
          in: query
          required: true
          schema: { type: string, minLength: 2, maxLength: 100 }
        - name: authorId
          in: query
          description: Applies to every type but users.
          schema: { type: string, format: uuid }
        - name: sectionId
          in: query
          description: Applies to topics and posts.
          schema: { type: string, format: uuid }
        - name: year
          in: query
          description: A UTC year. Applies to every type but users.
          schema: { type: integer, format: int32 }
          x-oapi-codegen-extra-tags: { validate: "omitnil,min=1970,max=9000" }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/SearchResultPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    SearchType:
      type: string
      enum: [topics, posts, users, news, ads]
    SearchResult:
      type: object
      required: [id, title, snippet, titleParts, snippetParts, user, createdAt]
      properties:
        id: { type: string, format: uuid }
        title: { type: string, description: "For a post its topic's title, and for a user the username." }
        snippet: { type: string, description: A plain-text excerpt. A topic's is from its first post; a user's is empty. }
        titleParts: { type: array, items: { $ref: "./message.yaml#/components/schemas/SnippetPart" } }
        snippetParts: { type: array, items: { $ref: "./message.yaml#/components/schemas/SnippetPart" } }
        user: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        createdAt: { type: string, format: date-time, description: "For news the time of publication, and for a user that of joining." }
        category: { type: string, description: "The section title of a topic or post, or the category of news." }
        topicId: { type: string, format: uuid, description: Posts only. }
        postNumber: { type: integer, format: int32, description: Posts only. }
        replyCount: { type: integer, format: int32, description: Topics only. }
        thumbnailUrl: { type: string, description: News and ads only. }
        price: { type: string, description: Ads only. }
        currency: { type: string, description: Ads only. }
        isSold: { type: boolean, description: Ads only. }
    SearchResultPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/SearchResult" } }
        nextCursor: { type: string, nullable: true }
