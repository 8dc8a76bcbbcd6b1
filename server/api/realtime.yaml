openapi: 3.0.3
info: { title: Realtime, version: 1.0.0 }
paths:
  /ws:
    get:
      operationId: openRealtimeSocket
      summary: Opens a WebSocket whose messages are RealtimeEvent objects. Guests get public events only.
      security: [{}, { bearerAuth: [] }]
      responses:
        "101": { description: The socket is open. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    RealtimeEventType:
      type: string
      enum: ["message:new", "message:archived", "message:read", "notification:new", "match:update", "lobby:update", pong]
    RealtimeEvent:
      type: object
      required: [type, data]
      properties:
        type: { $ref: "#/components/schemas/RealtimeEventType" }
        data: { type: object, additionalProperties: true, description: docs/realtime.md lists each type's fields. }
