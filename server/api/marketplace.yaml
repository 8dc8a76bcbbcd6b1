openapi: 3.0.3
info: { title: Marketplace, version: 1.0.0 }
paths:
  /ads:
    get:
      operationId: listAds
      summary: Lists ads, newest first.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - name: filter
          in: query
          schema: { $ref: "#/components/schemas/AdFilter" }
          x-oapi-codegen-extra-tags: { validate: "omitnil,enum" }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/AdPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createAd
      summary: Publishes an ad.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/IdempotencyKey" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/AdInput" } } }
      responses:
        "201":
          description: The ad.
          content: { application/json: { schema: { $ref: "#/components/schemas/Ad" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /ads/{id}:
    get:
      operationId: getAd
      summary: Returns an ad.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The ad.
          content: { application/json: { schema: { $ref: "#/components/schemas/Ad" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateAd
      summary: Replaces the content of the viewer's own ad.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/AdInput" } } }
      responses:
        "200":
          description: The ad.
          content: { application/json: { schema: { $ref: "#/components/schemas/Ad" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deleteAd
      summary: Deletes the viewer's own ad.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The ad is deleted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /ads/{id}/status:
    put:
      operationId: setAdStatus
      summary: Marks the viewer's own ad as sold, or as for sale again.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/AdStatusInput" } } }
      responses:
        "200":
          description: The ad.
          content: { application/json: { schema: { $ref: "#/components/schemas/Ad" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    AdStatus:
      type: string
      enum: [active, sold]
    AdFilter:
      type: string
      description: The default is active. The filter mine selects the viewer's ads of either status.
      enum: [active, sold, mine]
    Ad:
      type: object
      required: [id, seller, title, body, bodyNodes, price, currency, status, photos, createdAt]
      properties:
        id: { type: string, format: uuid }
        seller: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        title: { type: string }
        body: { type: string }
        bodyNodes: { type: array, items: { $ref: "./common.yaml#/components/schemas/MarkupNode" } }
        price: { type: string, description: An exact decimal with two fraction digits., example: "49.90" }
        currency: { type: string, description: An ISO 4217 code. }
        status: { $ref: "#/components/schemas/AdStatus" }
        photos: { type: array, items: { $ref: "./common.yaml#/components/schemas/Image" } }
        createdAt: { type: string, format: date-time }
    AdInput:
      type: object
      required: [title, body, price, currency]
      properties:
        title: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=150" } }
        body: { type: string, maxLength: 20000 }
        price: { type: string, description: "Up to nine digits, and up to two more after a point.", example: "49.90" }
        currency: { type: string, x-oapi-codegen-extra-tags: { validate: "iso4217" } }
        photoIds: { type: array, items: { type: string, format: uuid }, maxItems: 5 }
    AdStatusInput:
      type: object
      required: [status]
      properties:
        status: { allOf: [{ $ref: "#/components/schemas/AdStatus" }], x-oapi-codegen-extra-tags: { validate: "enum" } }
    AdPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Ad" } }
        nextCursor: { type: string, nullable: true }
