openapi: 3.0.3
info:
  title: Homespawn API
  version: 1.0.0
  description: The HTTP API of the Homespawn community. docs/api.md describes its conventions.
paths: {}
components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }
  parameters:
    PathID: { name: id, in: path, required: true, schema: { type: string, format: uuid } }
    After:
      name: after
      in: query
      description: The nextCursor of the previous page.
      schema: { type: string }
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A retry with the same key returns the first result and writes nothing.
      schema: { type: string, maxLength: 200 }
  responses:
    ErrorResponse:
      description: The request failed.
      content: { application/json: { schema: { $ref: "#/components/schemas/ErrorBody" } } }
  schemas:
    ErrorBody:
      type: object
      required: [code, message]
      properties:
        code: { type: string, description: A stable identifier for programs. }
        message: { type: string, description: Text for the user. }
        fields:
          type: object
          description: Text for the user, by request field name.
          additionalProperties: { type: string }
        retryAfter: { type: integer, description: Seconds until a retry can succeed. }
    TeamColor:
      type: string
      enum: [blue, ember, slate, violet, teal, amber, green, crimson]
    TeamLabel:
      type: object
      required: [id, name, color]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        color: { $ref: "#/components/schemas/TeamColor" }
    UserSummary:
      type: object
      description: What is needed to draw a user's avatar and nickname.
      required: [id, username, goldNick, isDeleted]
      properties:
        id: { type: string, format: uuid }
        username: { type: string }
        avatarUrl: { type: string }
        hatUrl: { type: string }
        goldNick: { type: boolean }
        isDeleted: { type: boolean }
        team: { $ref: "#/components/schemas/TeamLabel" }
    Image:
      type: object
      required: [id, url, thumbnailUrl, width, height]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        thumbnailUrl: { type: string }
        width: { type: integer, format: int32 }
        height: { type: integer, format: int32 }
    MarkupNode:
      type: object
      description: >-
        A body is a list of block nodes (paragraph, quote, spoiler, list, code, image).
        A paragraph holds inline nodes (text, smiley, mention, link), a list holds listItem nodes,
        and quote, spoiler and listItem hold block nodes.
      x-go-type: markup.Node
      x-go-type-import: { path: homespawn/internal/markup }
      required: [type]
      properties:
        type:
          type: string
          enum: [paragraph, quote, spoiler, list, listItem, code, image, text, smiley, mention, link]
        text: { type: string }
        bold: { type: boolean }
        italic: { type: boolean }
        underline: { type: boolean }
        strike: { type: boolean }
        emoji: { type: string, description: The character that a smiley's text stands for. }
        url: { type: string }
        username: { type: string, description: The mentioned or quoted user. }
        postId: { type: string, format: uuid, description: The source of a quote. }
        ordered: { type: boolean }
        children: { type: array, items: { $ref: "#/components/schemas/MarkupNode" } }
