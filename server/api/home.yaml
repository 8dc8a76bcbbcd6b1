openapi: 3.0.3
info: { title: Home, version: 1.0.0 }
paths:
  /home:
    get:
      operationId: getHomeFeed
      summary: Returns every section of the Home screen.
      security: [{}, { bearerAuth: [] }]
      responses:
        "200":
          description: The feed.
          content: { application/json: { schema: { $ref: "#/components/schemas/HomeFeed" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    HomeFeed:
      type: object
      required: [activeTopics]
      properties:
        activeTopics: { type: array, items: { $ref: "./forum.yaml#/components/schemas/Topic" } }
