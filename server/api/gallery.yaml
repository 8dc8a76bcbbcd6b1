openapi: 3.0.3
info: { title: Gallery, version: 1.0.0 }
paths:
  /galleries:
    get:
      operationId: listGalleries
      summary: Lists the galleries of one kind.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - name: kind
          in: query
          required: true
          schema: { $ref: "#/components/schemas/GalleryKind" }
          x-oapi-codegen-extra-tags: { validate: "enum" }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page, newest first.
          content: { application/json: { schema: { $ref: "#/components/schemas/GalleryPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createGallery
      summary: Adds a gallery.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/IdempotencyKey" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/GalleryInput" } } }
      responses:
        "201":
          description: The gallery.
          content: { application/json: { schema: { $ref: "#/components/schemas/Gallery" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /galleries/{id}:
    get:
      operationId: getGallery
      summary: Returns a gallery.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The gallery.
          content: { application/json: { schema: { $ref: "#/components/schemas/Gallery" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateGallery
      summary: Replaces a gallery's fields.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/GalleryInput" } } }
      responses:
        "200":
          description: The gallery.
          content: { application/json: { schema: { $ref: "#/components/schemas/Gallery" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deleteGallery
      summary: Deletes a gallery with its photos.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The gallery is deleted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /galleries/{id}/photos:
    get:
      operationId: listGalleryPhotos
      summary: Lists a gallery's photos.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page, in the order of adding.
          content: { application/json: { schema: { $ref: "#/components/schemas/PhotoPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createPhotos
      summary: Adds uploaded images to a gallery.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PhotoBatchInput" } } }
      responses:
        "201":
          description: The gallery.
          content: { application/json: { schema: { $ref: "#/components/schemas/Gallery" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /photos/{id}:
    get:
      operationId: getPhoto
      summary: Returns a photo with its gallery and its neighbours there.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The photo.
          content: { application/json: { schema: { $ref: "#/components/schemas/PhotoDetail" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updatePhoto
      summary: Replaces a photo's caption and year.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PhotoInput" } } }
      responses:
        "200":
          description: The photo.
          content: { application/json: { schema: { $ref: "#/components/schemas/PhotoDetail" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deletePhoto
      summary: Deletes a photo with its tags and its days as the picture of the day.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The photo is deleted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /picture-of-day:
    get:
      operationId: getCurrentPictureOfDay
      summary: Returns the picture of the current UTC day, or else the latest earlier one.
      security: [{}, { bearerAuth: [] }]
      responses:
        "200":
          description: The picture, if there is one.
          content: { application/json: { schema: { $ref: "#/components/schemas/CurrentPictureOfDay" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /picture-schedule:
    get:
      operationId: listPictureSchedule
      summary: Lists the past and scheduled pictures of the day.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/After" }]
      responses:
        "200":
          description: One page, from the latest date.
          content: { application/json: { schema: { $ref: "#/components/schemas/PictureOfDayPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /picture-schedule/{date}:
    put:
      operationId: schedulePictureOfDay
      summary: Sets the picture of a UTC day that has no other.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ name: date, in: path, required: true, schema: { type: string, format: date } }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PictureOfDayInput" } } }
      responses:
        "204": { description: The photo is scheduled. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: unschedulePictureOfDay
      summary: Removes the picture of a day.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ name: date, in: path, required: true, schema: { type: string, format: date } }]
      responses:
        "204": { description: The day has no picture. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /memories/counts:
    get:
      operationId: getMemoryCounts
      summary: Counts the memory photos and the demos.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "#/components/parameters/MemoryYear" }]
      responses:
        "200":
          description: The counts.
          content: { application/json: { schema: { $ref: "#/components/schemas/MemoryCounts" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /memories/photos:
    get:
      operationId: listMemoryPhotos
      summary: Lists the photos from 2002 to 2005 in galleries of kind memories.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "#/components/parameters/MemoryYear"
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page, oldest first.
          content: { application/json: { schema: { $ref: "#/components/schemas/PhotoPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /memory-videos:
    get:
      operationId: listMemoryVideos
      summary: Lists the videos.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "#/components/parameters/MemoryYear"
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page, from the latest addition.
          content: { application/json: { schema: { $ref: "#/components/schemas/MemoryVideoPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createMemoryVideo
      summary: Adds a video.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/IdempotencyKey" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/MemoryVideoInput" } } }
      responses:
        "201":
          description: The video.
          content: { application/json: { schema: { $ref: "#/components/schemas/MemoryVideo" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /memory-videos/{id}:
    get:
      operationId: getMemoryVideo
      summary: Returns a video.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The video.
          content: { application/json: { schema: { $ref: "#/components/schemas/MemoryVideo" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateMemoryVideo
      summary: Replaces a video's fields.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/MemoryVideoInput" } } }
      responses:
        "200":
          description: The video.
          content: { application/json: { schema: { $ref: "#/components/schemas/MemoryVideo" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deleteMemoryVideo
      summary: Deletes a video.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The video is deleted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /demos:
    get:
      operationId: listDemos
      summary: Lists the demos.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "#/components/parameters/MemoryYear"
        - { name: q, in: query, schema: { type: string }, x-oapi-codegen-extra-tags: { validate: "omitempty,min=2,max=100" } }
        - name: sort
          in: query
          description: The default is date.
          schema: { $ref: "#/components/schemas/DemoSort" }
          x-oapi-codegen-extra-tags: { validate: "omitempty,enum" }
        - { name: isDescending, in: query, schema: { type: boolean }, x-go-type-skip-optional-pointer: true }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/DemoPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createDemo
      summary: Adds a demo.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/IdempotencyKey" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/DemoInput" } } }
      responses:
        "201":
          description: The demo.
          content: { application/json: { schema: { $ref: "#/components/schemas/Demo" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /demos/{id}:
    get:
      operationId: getDemo
      summary: Returns a demo.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The demo.
          content: { application/json: { schema: { $ref: "#/components/schemas/Demo" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateDemo
      summary: Replaces a demo's fields.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/DemoInput" } } }
      responses:
        "200":
          description: The demo.
          content: { application/json: { schema: { $ref: "#/components/schemas/Demo" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deleteDemo
      summary: Deletes a demo.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The demo is deleted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/photos:
    get:
      operationId: listUserPhotos
      summary: Lists the photos in which a user has confirmed a tag.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page, oldest first.
          content: { application/json: { schema: { $ref: "#/components/schemas/PhotoPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/shared-photos:
    get:
      operationId: listSharedPhotos
      summary: Lists the photos in which both the viewer and a user have confirmed a tag.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page, oldest first.
          content: { application/json: { schema: { $ref: "#/components/schemas/PhotoPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/demos:
    get:
      operationId: listUserDemos
      summary: Lists the demos in which a user has confirmed a tag.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page, oldest first.
          content: { application/json: { schema: { $ref: "#/components/schemas/DemoPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /user-tags:
    get:
      operationId: listUserTags
      summary: Lists the confirmed tags of a photo or demo, and the suggestions that the viewer made or received.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - { name: targetId, in: query, required: true, schema: { type: string, format: uuid } }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page, oldest first.
          content: { application/json: { schema: { $ref: "#/components/schemas/UserTagPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createUserTag
      summary: Suggests that a user is in a photo or demo. A tag of the viewer is confirmed at once.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/IdempotencyKey" }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/UserTagInput" } } }
      responses:
        "201":
          description: The tag.
          content: { application/json: { schema: { $ref: "#/components/schemas/UserTag" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /user-tags/{id}:
    delete:
      operationId: deleteUserTag
      summary: Declines or removes a tag of the viewer, or withdraws the viewer's open suggestion.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The tag is removed. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /user-tags/{id}/confirmation:
    put:
      operationId: confirmUserTag
      summary: Confirms a suggested tag of the viewer.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The tag is confirmed. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /user-tags/{id}/removal:
    put:
      operationId: removeUserTag
      summary: Removes a wrong tag. Nobody can add it again.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "204": { description: The tag is removed. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /tag-suggestions:
    get:
      operationId: listTagSuggestions
      summary: Lists the suggestions that wait for the viewer's answer.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/After" }]
      responses:
        "200":
          description: One page, newest first.
          content: { application/json: { schema: { $ref: "#/components/schemas/TagSuggestionPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  parameters:
    MemoryYear:
      name: year
      in: query
      description: Absent for all years.
      schema: { type: integer, format: int32 }
  schemas:
    GalleryKind:
      type: string
      enum: [gallery, memories, memoriam]
    Gallery:
      type: object
      description: An album. One of kind memoriam is a memorial page, whose cover is the portrait.
      required: [id, kind, title, subtitle, body, bodyNodes, previewUrls, photoCount, createdAt]
      properties:
        id: { type: string, format: uuid }
        kind: { $ref: "#/components/schemas/GalleryKind" }
        title: { type: string }
        subtitle: { type: string }
        body: { type: string }
        bodyNodes: { type: array, items: { $ref: "./common.yaml#/components/schemas/MarkupNode" } }
        coverId: { type: string, format: uuid }
        coverUrl: { type: string }
        previewUrls: { type: array, items: { type: string }, description: Thumbnails of the first three photos. }
        photoCount: { type: integer, format: int32 }
        createdAt: { type: string, format: date-time }
    GalleryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Gallery" } }
        nextCursor: { type: string, nullable: true }
    GalleryInput:
      type: object
      description: An update cannot change the gallery's kind.
      required: [kind, title]
      properties:
        kind: { allOf: [{ $ref: "#/components/schemas/GalleryKind" }], x-oapi-codegen-extra-tags: { validate: "enum" } }
        title: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=150" } }
        subtitle: { type: string, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: "max=150" } }
        body: { type: string, x-go-type-skip-optional-pointer: true }
        coverId: { type: string, format: uuid }
    Photo:
      type: object
      required: [id, galleryId, image, year, caption]
      properties:
        id: { type: string, format: uuid }
        galleryId: { type: string, format: uuid }
        image: { $ref: "./common.yaml#/components/schemas/Image" }
        year: { type: integer, format: int32 }
        caption: { type: string }
    PhotoPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Photo" } }
        nextCursor: { type: string, nullable: true }
    PhotoDetail:
      type: object
      required: [photo, galleryTitle, galleryKind]
      properties:
        photo: { $ref: "#/components/schemas/Photo" }
        galleryTitle: { type: string }
        galleryKind: { $ref: "#/components/schemas/GalleryKind" }
        previousId: { type: string, format: uuid }
        nextId: { type: string, format: uuid }
    PhotoInput:
      type: object
      required: [year]
      properties:
        year: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "min=1990,max=2100" } }
        caption: { type: string, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: "max=300" } }
    PhotoBatchInput:
      type: object
      required: [imageIds, year]
      properties:
        imageIds: { type: array, items: { type: string, format: uuid }, x-oapi-codegen-extra-tags: { validate: "min=1,max=20,unique" } }
        year: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "min=1990,max=2100" } }
        caption: { type: string, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: "max=300" } }
    PictureOfDay:
      type: object
      required: [date, photo, galleryTitle]
      properties:
        date: { type: string, format: date }
        photo: { $ref: "#/components/schemas/Photo" }
        galleryTitle: { type: string }
    PictureOfDayPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/PictureOfDay" } }
        nextCursor: { type: string, nullable: true }
    CurrentPictureOfDay:
      type: object
      properties:
        picture: { $ref: "#/components/schemas/PictureOfDay" }
    PictureOfDayInput:
      type: object
      required: [photoId]
      properties:
        photoId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: "required" } }
    MemoryCounts:
      type: object
      required: [photoCount, demoCount]
      properties:
        photoCount: { type: integer, format: int32 }
        demoCount: { type: integer, format: int32 }
    MemoryVideo:
      type: object
      required: [id, title, year, file]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        year: { type: integer, format: int32 }
        file: { $ref: "./media.yaml#/components/schemas/StoredFile" }
        posterId: { type: string, format: uuid }
        posterUrl: { type: string }
    MemoryVideoPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/MemoryVideo" } }
        nextCursor: { type: string, nullable: true }
    MemoryVideoInput:
      type: object
      required: [title, year, fileId]
      properties:
        title: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=150" } }
        year: { type: integer, format: int32 }
        fileId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: "required" } }
        posterId: { type: string, format: uuid }
    DemoSort:
      type: string
      enum: [title, map, date]
    Demo:
      type: object
      required: [id, title, event, map, players, year, file]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        event: { type: string }
        map: { type: string }
        players: { type: string }
        year: { type: integer, format: int32 }
        playedOn: { type: string, format: date }
        file: { $ref: "./media.yaml#/components/schemas/StoredFile" }
    DemoPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Demo" } }
        nextCursor: { type: string, nullable: true }
    DemoInput:
      type: object
      required: [title, year, fileId]
      properties:
        title: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=150" } }
        event: { type: string, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: "max=150" } }
        map: { type: string, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: "max=40" } }
        players: { type: string, x-go-type-skip-optional-pointer: true, x-oapi-codegen-extra-tags: { validate: "max=500" } }
        year: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "min=1990,max=2100" } }
        playedOn: { type: string, format: date, description: A day of year. }
        fileId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: "required" } }
    UserTagTargetType:
      type: string
      enum: [photo, demo]
    UserTag:
      type: object
      required: [id, user, isConfirmed]
      properties:
        id: { type: string, format: uuid }
        user: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        isConfirmed: { type: boolean }
    UserTagPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/UserTag" } }
        nextCursor: { type: string, nullable: true }
    UserTagInput:
      type: object
      required: [targetType, targetId, userId]
      properties:
        targetType: { allOf: [{ $ref: "#/components/schemas/UserTagTargetType" }], x-oapi-codegen-extra-tags: { validate: "enum" } }
        targetId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: "required" } }
        userId: { type: string, format: uuid, x-oapi-codegen-extra-tags: { validate: "required" } }
    TagSuggestion:
      type: object
      required: [id, suggester, targetType, targetId, title, year, createdAt]
      properties:
        id: { type: string, format: uuid }
        suggester: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        targetType: { $ref: "#/components/schemas/UserTagTargetType" }
        targetId: { type: string, format: uuid }
        title: { type: string }
        year: { type: integer, format: int32 }
        thumbnailUrl: { type: string }
        createdAt: { type: string, format: date-time }
    TagSuggestionPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/TagSuggestion" } }
        nextCursor: { type: string, nullable: true }
