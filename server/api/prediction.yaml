openapi: 3.0.3
info: { title: Prediction, version: 1.0.0 }
paths:
  /predictions:
    get:
      operationId: listPredictedMatches
      summary: Lists the matches on which the viewer has a pick, latest pick first.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "./esport.yaml#/components/schemas/MatchPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: savePrediction
      summary: Sets the viewer's pick on a match that has not started.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PredictionInput" } } }
      responses:
        "201":
          description: The prediction.
          content: { application/json: { schema: { $ref: "./esport.yaml#/components/schemas/Prediction" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /matches/{id}/prediction-split:
    get:
      operationId: getPredictionSplit
      summary: Counts the picks for each outcome. The counts are 0 while the match accepts picks.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The counts.
          content: { application/json: { schema: { $ref: "#/components/schemas/PredictionSplit" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /prediction-leaderboard:
    get:
      operationId: listPredictionLeaders
      summary: Lists users by their prediction points.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - name: scope
          in: query
          required: true
          schema: { $ref: "#/components/schemas/LeaderboardScope" }
          x-oapi-codegen-extra-tags: { validate: "enum" }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/LeaderboardPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    PredictionInput:
      type: object
      required: [matchId, pickA, pickB]
      properties:
        matchId: { type: string, format: uuid }
        pickA: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "min=0,max=999" } }
        pickB: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "min=0,max=999" } }
    PredictionSplit:
      type: object
      required: [countA, countB, drawCount]
      properties:
        countA: { type: integer, format: int32 }
        countB: { type: integer, format: int32 }
        drawCount: { type: integer, format: int32 }
    LeaderboardScope:
      type: string
      enum: [month, all, friends]
    LeaderboardEntry:
      type: object
      required: [user, rank, points, pickCount, exactCount]
      properties:
        user: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        rank: { type: integer, format: int32, description: Equal points share a rank. }
        points: { type: integer, format: int32 }
        pickCount: { type: integer, format: int32, description: Scored picks. }
        exactCount: { type: integer, format: int32 }
    LeaderboardPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/LeaderboardEntry" } }
        nextCursor: { type: string, nullable: true }
        ownEntry: { $ref: "#/components/schemas/LeaderboardEntry" }
