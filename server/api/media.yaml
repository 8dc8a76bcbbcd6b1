openapi: 3.0.3
info: { title: Media, version: 1.0.0 }
paths:
  /uploads:
    post:
      operationId: uploadImage
      summary: Stores a JPEG, PNG, WebP or GIF image of up to 15 MiB, upright and without metadata.
      security: [{ bearerAuth: [] }]
      x-streaming: true
      x-max-body-bytes: 16777216
      parameters: [{ $ref: "./common.yaml#/components/parameters/IdempotencyKey" }]
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema: { type: object, required: [file], properties: { file: { type: string, format: binary } } }
      responses:
        "201":
          description: The image. It is deleted unless a write attaches it within 30 days.
          content: { application/json: { schema: { $ref: "./common.yaml#/components/schemas/Image" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /uploads/videos:
    post:
      operationId: uploadVideo
      summary: Stores an MP4 video of up to 2 GiB, unchanged.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      x-streaming: true
      x-max-body-bytes: 2147483648
      parameters: [{ $ref: "#/components/parameters/UploadFileName" }]
      requestBody:
        required: true
        content: { application/octet-stream: { schema: { type: string, format: binary } } }
      responses:
        "201":
          description: The file. It is deleted unless a write attaches it within 30 days.
          content: { application/json: { schema: { $ref: "#/components/schemas/StoredFile" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /uploads/files:
    post:
      operationId: uploadFile
      summary: Stores a demo or a download of up to 2 GiB, unchanged.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      x-streaming: true
      x-max-body-bytes: 2147483648
      parameters: [{ $ref: "#/components/parameters/UploadFileName" }]
      requestBody:
        required: true
        content: { application/octet-stream: { schema: { type: string, format: binary } } }
      responses:
        "201":
          description: The file. It is deleted unless a write attaches it within 30 days.
          content: { application/json: { schema: { $ref: "#/components/schemas/StoredFile" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /media/{id}:
    get:
      operationId: downloadFile
      summary: Returns a stored file to those who may read the content that it is attached to. Supports Range.
      security: [{}, { bearerAuth: [] }]
      x-streaming: true
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200": { description: The file's bytes. }
        "206": { description: The requested range. }
        "304": { description: The cached copy is current. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /media/{id}/thumbnail:
    get:
      operationId: downloadThumbnail
      summary: Returns an image scaled to at most 720 pixels a side.
      security: [{}, { bearerAuth: [] }]
      x-streaming: true
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200": { description: The thumbnail's bytes. }
        "304": { description: The cached copy is current. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  parameters:
    UploadFileName:
      name: fileName
      in: query
      required: true
      schema: { type: string }
      x-oapi-codegen-extra-tags: { validate: "notblank,max=255" }
  schemas:
    StoredFile:
      type: object
      description: An upload that is not an image.
      required: [id, url, name, byteCount]
      properties:
        id: { type: string, format: uuid }
        url: { type: string }
        name: { type: string }
        byteCount: { type: integer, format: int64 }
