openapi: 3.0.3
info: { title: Tournament, version: 1.0.0 }
paths:
  /tournaments/{id}/rules:
    put:
      operationId: setTournamentRules
      summary: Opens an upcoming tournament for sign-up, or replaces its rules.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./esport.yaml#/components/parameters/EsportRevision"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "./esport.yaml#/components/schemas/TournamentRules" } } }
      responses:
        "204": { description: The rules are stored. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /tournaments/{id}/entries:
    get:
      operationId: listTournamentEntries
      summary: Lists the signed-up teams by seed.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: All entries.
          content: { application/json: { schema: { $ref: "#/components/schemas/TournamentEntryList" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /tournaments/{id}/entries/{teamId}:
    put:
      operationId: signUpForTournament
      summary: Signs up a team that the viewer captains, or renews its roster snapshot.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - { name: teamId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        "204": { description: The team is signed up. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: withdrawFromTournament
      summary: Withdraws a team that the viewer captains before the start.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - { name: teamId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        "204": { description: The team is not signed up. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /tournaments/{id}/seeds:
    put:
      operationId: setTournamentSeeds
      summary: Orders the signed-up teams before the start.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/TournamentSeedsInput" } } }
      responses:
        "204": { description: The seeds are stored. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /tournaments/{id}/seeds/{teamId}:
    delete:
      operationId: removeTournamentEntry
      summary: Removes any team before the start.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - { name: teamId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        "204": { description: The team is not signed up. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /tournaments/{id}/start:
    post:
      operationId: startTournament
      summary: Closes sign-up and schedules the first matches.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "204": { description: The tournament is live. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /tournaments/{id}/bracket:
    get:
      operationId: getTournamentBracket
      summary: Returns the bracket. Before the start it follows the current seeds and has no matches.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The bracket, which has no nodes with fewer than two teams.
          content: { application/json: { schema: { $ref: "#/components/schemas/Bracket" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    TournamentEntry:
      type: object
      required: [team, seed, players]
      properties:
        team: { $ref: "./esport.yaml#/components/schemas/Team" }
        seed: { type: integer, format: int32 }
        finalRank: { type: integer, format: int32, description: "From 1 to 3, once the tournament has finished." }
        players:
          type: array
          items: { $ref: "./esport.yaml#/components/schemas/Player" }
          description: The roster at sign-up.
    TournamentEntryList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/TournamentEntry" } }
    TournamentSeedsInput:
      type: object
      required: [teamIds]
      properties:
        teamIds:
          type: array
          items: { type: string, format: uuid }
          description: "Every signed-up team, strongest first."
          x-oapi-codegen-extra-tags: { validate: "max=64" }
    Bracket:
      type: object
      required: [teams, nodes, standings]
      properties:
        teams:
          type: array
          items: { $ref: "./esport.yaml#/components/schemas/Team" }
          description: "In the order of their seeds, which start at 1."
        nodes: { type: array, items: { $ref: "#/components/schemas/BracketNode" } }
        standings:
          type: array
          items: { $ref: "#/components/schemas/BracketStanding" }
          description: The table of a round robin.
        championSeed: { type: integer, format: int32 }
    BracketSection:
      type: string
      description: Single elimination has only upper, and round robin only league.
      enum: [upper, lower, final, league]
    BracketNode:
      type: object
      required: [section, round, position, stage, isBye, bestOf, startsAt]
      properties:
        section: { $ref: "#/components/schemas/BracketSection" }
        round: { type: integer, format: int32 }
        position: { type: integer, format: int32 }
        stage: { type: string }
        seedA: { type: integer, format: int32, description: Absent for a bye and while undecided. }
        seedB: { type: integer, format: int32 }
        isBye: { type: boolean }
        bestOf: { type: integer, format: int32 }
        startsAt: { type: string, format: date-time }
        match: { $ref: "#/components/schemas/BracketMatch" }
    BracketMatch:
      type: object
      required: [id, status, scoreA, scoreB]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: "./esport.yaml#/components/schemas/MatchStatus" }
        scoreA: { type: integer, format: int32 }
        scoreB: { type: integer, format: int32 }
        winner: { $ref: "./esport.yaml#/components/schemas/MatchSide" }
        forfeitedBy: { $ref: "./esport.yaml#/components/schemas/MatchSide" }
    BracketStanding:
      type: object
      required: [seed, winCount, lossCount, roundDifference]
      properties:
        seed: { type: integer, format: int32 }
        winCount: { type: integer, format: int32 }
        lossCount: { type: integer, format: int32 }
        roundDifference: { type: integer, format: int32 }
