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
  /menu-counts:
    get:
      operationId: getMenuCounts
      summary: Returns the figures beside the menu's entries.
      security: [{}, { bearerAuth: [] }]
      responses:
        "200":
          description: The counts.
          content: { application/json: { schema: { $ref: "#/components/schemas/MenuCounts" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    HomeFeed:
      type: object
      required: [liveMatches, topNews, activeTopics, upcomingTournaments, anniversaryTopics]
      properties:
        pictureOfDay: { $ref: "./gallery.yaml#/components/schemas/PictureOfDay" }
        liveMatches: { type: array, items: { $ref: "./esport.yaml#/components/schemas/Match" } }
        topNews: { type: array, items: { $ref: "./article.yaml#/components/schemas/ArticleSummary" } }
        activeTopics: { type: array, items: { $ref: "./forum.yaml#/components/schemas/Topic" } }
        upcomingTournaments: { type: array, items: { $ref: "./esport.yaml#/components/schemas/Tournament" } }
        anniversaryTopics:
          type: array
          description: The three busiest topics that were started on this UTC day in earlier years, oldest first.
          items: { $ref: "#/components/schemas/AnniversaryTopic" }
    AnniversaryTopic:
      type: object
      required: [id, title, year, replyCount]
      properties:
        id: { type: string, format: uuid }
        title: { type: string }
        year: { type: integer, format: int32 }
        replyCount: { type: integer, format: int32 }
    MenuCounts:
      type: object
      required: [liveMatchCount, openTournamentCount, activeClanCount, openLobbyCount, newAdCount, onlineServerCount]
      properties:
        liveMatchCount: { type: integer, format: int64 }
        openTournamentCount: { type: integer, format: int64, description: Tournaments that a team can still sign up for. }
        activeClanCount: { type: integer, format: int64 }
        openLobbyCount: { type: integer, format: int64 }
        newAdCount: { type: integer, format: int64, description: Active ads from the last seven days. }
        onlineServerCount: { type: integer, format: int64 }
