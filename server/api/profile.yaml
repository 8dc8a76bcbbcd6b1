openapi: 3.0.3
info: { title: Profile, version: 1.0.0 }
paths:
  /user-lookup:
    get:
      operationId: findUserByName
      summary: Returns the user with a username, compared as at sign-in.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - { name: username, in: query, required: true, schema: { type: string } }
      responses:
        "200":
          description: The user.
          content: { application/json: { schema: { $ref: "./common.yaml#/components/schemas/UserSummary" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}:
    get:
      operationId: getProfile
      summary: Returns the header of a profile.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The profile.
          content: { application/json: { schema: { $ref: "#/components/schemas/Profile" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/details:
    get:
      operationId: getProfileDetails
      summary: Returns a profile's gear and favourites.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The details.
          content: { application/json: { schema: { $ref: "#/components/schemas/ProfileDetails" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/story:
    get:
      operationId: getProfileStory
      summary: Returns a user's activity and milestones by year.
      security: [{}, { bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The story.
          content: { application/json: { schema: { $ref: "#/components/schemas/ProfileStory" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/shared-history:
    get:
      operationId: getSharedHistory
      summary: Returns what the viewer and another user have done together.
      security: [{ bearerAuth: [] }]
      parameters: [{ $ref: "./common.yaml#/components/parameters/PathID" }]
      responses:
        "200":
          description: The history.
          content: { application/json: { schema: { $ref: "#/components/schemas/SharedHistory" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/posts:
    get:
      operationId: listUserPosts
      summary: Lists a user's posts, newest first.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/UserPostPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/beers:
    post:
      operationId: buyBeer
      summary: Gives a user a beer. It is free, once per pair and UTC day.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      responses:
        "204": { description: The beer is recorded. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /me/profile:
    put:
      operationId: updateProfile
      summary: Replaces the viewer's avatar, bio, gear and favourites.
      security: [{ bearerAuth: [] }]
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ProfileInput" } } }
      responses:
        "204": { description: The profile is stored. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /favourite-options:
    get:
      operationId: listFavouriteOptions
      summary: Lists what can be a favourite of one kind, by name. Games are free text and have no options.
      security: [{ bearerAuth: [] }]
      parameters:
        - {
            name: kind,
            in: query,
            required: true,
            schema: { $ref: "#/components/schemas/FavouriteKind" },
            x-oapi-codegen-extra-tags: { validate: enum },
          }
        - { name: q, in: query, schema: { type: string }, x-oapi-codegen-extra-tags: { validate: "omitnil,max=100" } }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/FavouritePage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    Profile:
      type: object
      required:
        [
          user,
          bio,
          joinedAt,
          isModerator,
          points,
          postCount,
          friendCount,
          lobbyCount,
          beerCount,
          medalCount,
          medals,
          hasBeerFromViewerToday,
        ]
      properties:
        user: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        avatarId: { type: string, format: uuid }
        coverUrl: { type: string }
        bio: { type: string }
        joinedAt: { type: string, format: date-time }
        isModerator: { type: boolean }
        points: { type: integer, format: int32 }
        postCount: { type: integer, format: int32, description: Public posts that are neither hidden nor deleted. }
        friendCount: { type: integer, format: int32 }
        lobbyCount: { type: integer, format: int32, description: Finished lobbies. }
        beerCount: { type: integer, format: int32 }
        medalCount: { type: integer, format: int32 }
        medals: { type: array, items: { $ref: "./medal.yaml#/components/schemas/AwardedMedal" }, description: The first four. }
        hasBeerFromViewerToday: { type: boolean }
    GearKind:
      type: string
      enum: [mouse, keyboard, monitor, sensitivity, headset, mousepad, computer]
    GearItem:
      type: object
      required: [kind, name]
      properties:
        kind: { allOf: [{ $ref: "#/components/schemas/GearKind" }], x-oapi-codegen-extra-tags: { validate: "enum" } }
        name: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=60" } }
    FavouriteKind:
      type: string
      enum: [team, player, map, game]
    Favourite:
      type: object
      required: [kind, name]
      properties:
        kind: { $ref: "#/components/schemas/FavouriteKind" }
        refId: { type: string, format: uuid, description: Absent for a game. }
        name: { type: string }
        imageUrl: { type: string }
    FavouritePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Favourite" } }
        nextCursor: { type: string, nullable: true }
    FavouriteInput:
      type: object
      required: [kind]
      properties:
        kind: { allOf: [{ $ref: "#/components/schemas/FavouriteKind" }], x-oapi-codegen-extra-tags: { validate: "enum" } }
        refId: { type: string, format: uuid }
        name:
          {
            type: string,
            description: Read for a game only.,
            x-go-type-skip-optional-pointer: true,
            x-oapi-codegen-extra-tags: { validate: "max=60" },
          }
    ProfileDetails:
      type: object
      required: [gear, favourites]
      properties:
        gear: { type: array, items: { $ref: "#/components/schemas/GearItem" } }
        favourites: { type: array, items: { $ref: "#/components/schemas/Favourite" } }
    ProfileInput:
      type: object
      required: [bio, gear, favourites]
      properties:
        avatarId: { type: string, format: uuid }
        bio: { type: string, x-oapi-codegen-extra-tags: { validate: "max=160" } }
        gear: { type: array, items: { $ref: "#/components/schemas/GearItem" }, x-oapi-codegen-extra-tags: { validate: "unique=Kind,dive" } }
        favourites:
          { type: array, items: { $ref: "#/components/schemas/FavouriteInput" }, x-oapi-codegen-extra-tags: { validate: "max=40,dive" } }
    StoryEventKind:
      type: string
      enum: [joined, first_post, medal, team_joined, team_left, first_beer, placing, first_lobby, first_article, demo, photo]
      description: A year has its first two demos and three photos. Their occurredAt gives the year only.
    StoryEvent:
      type: object
      required: [kind, occurredAt, refId, name, detail]
      properties:
        kind: { $ref: "#/components/schemas/StoryEventKind" }
        occurredAt: { type: string, format: date-time }
        refId: { type: string, format: uuid, description: The row that the event is about. }
        name: { type: string, description: The name or title of that row. }
        detail: { type: string }
        imageUrl: { type: string }
    StoryCountKind:
      type: string
      enum: [posts, matches, tournaments, lobbies, demos, photos, articles, predictions, beers]
    StoryCount:
      type: object
      required: [kind, count]
      properties:
        kind: { $ref: "#/components/schemas/StoryCountKind" }
        count: { type: integer, format: int32 }
    StoryYear:
      type: object
      required: [year, counts, events]
      properties:
        year: { type: integer, format: int32 }
        counts: { type: array, items: { $ref: "#/components/schemas/StoryCount" } }
        events: { type: array, items: { $ref: "#/components/schemas/StoryEvent" } }
    ProfileStory:
      type: object
      required: [years]
      properties:
        years:
          {
            type: array,
            items: { $ref: "#/components/schemas/StoryYear" },
            description: The UTC years with any activity in ascending order.,
          }
    UserPost:
      type: object
      required: [id, topicId, topicTitle, postNumber, excerpt, createdAt]
      properties:
        id: { type: string, format: uuid }
        topicId: { type: string, format: uuid }
        topicTitle: { type: string }
        postNumber: { type: integer, format: int32 }
        excerpt: { type: string }
        createdAt: { type: string, format: date-time }
    UserPostPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/UserPost" } }
        nextCursor: { type: string, nullable: true }
    SharedTopic:
      type: object
      required: [title, postId, postedAt]
      properties:
        title: { type: string }
        postId: { type: string, format: uuid, description: The first post of the user who came second. }
        postedAt: { type: string, format: date-time }
    SharedTeamPeriod:
      type: object
      required: [teamId, name, fromDate]
      properties:
        teamId: { type: string, format: uuid }
        name: { type: string }
        logoUrl: { type: string }
        fromDate: { type: string, format: date }
        toDate: { type: string, format: date, description: Absent while both are on the roster. }
    SharedMatchRecord:
      type: object
      required: [teammateCount, opponentCount, winCount, lossCount]
      properties:
        teammateCount: { type: integer, format: int32 }
        opponentCount: { type: integer, format: int32 }
        winCount: { type: integer, format: int32, description: The viewer's wins as an opponent. }
        lossCount: { type: integer, format: int32 }
    SharedHistory:
      type: object
      required: [teamPeriods, teamMatches, lobbyMatches, photoCount, demoCount]
      properties:
        firstTopic: { $ref: "#/components/schemas/SharedTopic" }
        teamPeriods: { type: array, items: { $ref: "#/components/schemas/SharedTeamPeriod" } }
        teamMatches: { $ref: "#/components/schemas/SharedMatchRecord" }
        lobbyMatches: { $ref: "#/components/schemas/SharedMatchRecord" }
        photoCount: { type: integer, format: int32 }
        demoCount: { type: integer, format: int32 }
