openapi: 3.0.3
info: { title: Health, version: 1.0.0 }
paths:
  /healthz:
    get:
      operationId: checkLiveness
      summary: Reports that the process serves requests.
      security: [{}]
      responses:
        "200": { description: The process is running. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /readyz:
    get:
      operationId: checkReadiness
      summary: Reports that the process reaches the database.
      security: [{}]
      responses:
        "200": { description: The database answered. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
