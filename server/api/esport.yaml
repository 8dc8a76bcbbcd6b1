openapi: 3.0.3
info: { title: Esport, version: 1.0.0 }
paths:
  /matches:
    get:
      operationId: listCurrentMatches
      summary: Lists live, then scheduled, then postponed matches, each by start time.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/MatchPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createMatch
      summary: Creates a match.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/MatchInput" } } }
      responses:
        "201":
          description: The match.
          content: { application/json: { schema: { $ref: "#/components/schemas/Match" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /match-results:
    get:
      operationId: listMatchResults
      summary: Lists finished and cancelled matches, newest first.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/MatchPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /matches/{id}:
    get:
      operationId: getMatch
      summary: Returns a match with its lineups and head-to-head record.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The match.
          content: { application/json: { schema: { $ref: "#/components/schemas/MatchDetail" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateMatch
      summary: Replaces the fields of a match.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "#/components/parameters/EsportRevision"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/MatchInput" } } }
      responses:
        "200":
          description: The match.
          content: { application/json: { schema: { $ref: "#/components/schemas/Match" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /matches/{id}/result:
    put:
      operationId: setMatchResult
      summary: Replaces the status and map scores of a match.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "#/components/parameters/EsportRevision"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/MatchResultInput" } } }
      responses:
        "200":
          description: The match.
          content: { application/json: { schema: { $ref: "#/components/schemas/Match" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /matches/{id}/rounds:
    post:
      operationId: addMatchRound
      summary: Adds one round to the current map of a live match.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "#/components/parameters/EsportRevision"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/MatchRoundInput" } } }
      responses:
        "200":
          description: The match.
          content: { application/json: { schema: { $ref: "#/components/schemas/Match" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /matches/{id}/rounds/last:
    delete:
      operationId: undoMatchRound
      summary: Removes the round that was added last.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "#/components/parameters/EsportRevision"
      responses:
        "200":
          description: The match.
          content: { application/json: { schema: { $ref: "#/components/schemas/Match" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /teams:
    get:
      operationId: listTeams
      summary: Lists the teams whose name contains q, by name.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - name: q
          in: query
          schema: { type: string }
          x-oapi-codegen-extra-tags: { validate: "omitnil,max=100" }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/TeamPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createTeam
      summary: Creates a team.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/TeamInput" } } }
      responses:
        "201":
          description: The team.
          content: { application/json: { schema: { $ref: "#/components/schemas/Team" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /teams/{id}:
    get:
      operationId: getTeam
      summary: Returns a team with its lineup history, map records and ranking history.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The team.
          content: { application/json: { schema: { $ref: "#/components/schemas/TeamDetail" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateTeam
      summary: Replaces the fields of a team.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "#/components/parameters/EsportRevision"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/TeamInput" } } }
      responses:
        "200":
          description: The team.
          content: { application/json: { schema: { $ref: "#/components/schemas/Team" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /teams/{id}/matches:
    get:
      operationId: listTeamMatches
      summary: Lists a team's matches, newest first.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/MatchPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /teams/{id}/member-role:
    put:
      operationId: setTeamMemberRole
      summary: Changes the role of a player on the current roster.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/TeamMemberRoleInput" } } }
      responses:
        "204": { description: The role is stored. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /players:
    get:
      operationId: listPlayers
      summary: Lists the players whose nickname contains q, by nickname.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - name: q
          in: query
          schema: { type: string }
          x-oapi-codegen-extra-tags: { validate: "omitnil,max=100" }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/PlayerPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createPlayer
      summary: Creates a player.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PlayerInput" } } }
      responses:
        "201":
          description: The player.
          content: { application/json: { schema: { $ref: "#/components/schemas/Player" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /players/{id}:
    get:
      operationId: getPlayer
      summary: Returns a player with their teams and transfers.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The player.
          content: { application/json: { schema: { $ref: "#/components/schemas/PlayerDetail" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updatePlayer
      summary: Replaces the fields of a player.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "#/components/parameters/EsportRevision"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/PlayerInput" } } }
      responses:
        "200":
          description: The player.
          content: { application/json: { schema: { $ref: "#/components/schemas/Player" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /transfers:
    get:
      operationId: listTransfers
      summary: Lists transfers, newest first.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/TransferPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createTransfer
      summary: Records a transfer and updates both lineups.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/TransferInput" } } }
      responses:
        "201":
          description: The transfer.
          content: { application/json: { schema: { $ref: "#/components/schemas/Transfer" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /transfers/{id}:
    get:
      operationId: getTransfer
      summary: Returns one transfer.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The transfer.
          content: { application/json: { schema: { $ref: "#/components/schemas/Transfer" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateTransfer
      summary: Replaces a player's latest transfer and its lineup changes.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "#/components/parameters/EsportRevision"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/TransferInput" } } }
      responses:
        "200":
          description: The transfer.
          content: { application/json: { schema: { $ref: "#/components/schemas/Transfer" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: deleteTransfer
      summary: Deletes a player's latest transfer and reverts its lineup changes.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "#/components/parameters/EsportRevision"
      responses:
        "204": { description: The transfer is deleted. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /maps:
    get:
      operationId: listGameMaps
      summary: Lists every map by name.
      security: [{}, { bearerAuth: [] }]
      responses:
        "200":
          description: The maps.
          content: { application/json: { schema: { $ref: "#/components/schemas/GameMapList" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createGameMap
      summary: Creates a map.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/GameMapInput" } } }
      responses:
        "201":
          description: The map.
          content: { application/json: { schema: { $ref: "#/components/schemas/GameMap" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /maps/{id}:
    get:
      operationId: getGameMap
      summary: Returns a map with its statistics.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The map.
          content: { application/json: { schema: { $ref: "#/components/schemas/GameMapDetail" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateGameMap
      summary: Replaces the fields of a map.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "#/components/parameters/EsportRevision"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/GameMapInput" } } }
      responses:
        "200":
          description: The map.
          content: { application/json: { schema: { $ref: "#/components/schemas/GameMap" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /rankings:
    get:
      operationId: findRanking
      summary: Returns the newest ranking that best fits game, region and period, in that order of priority.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - { name: game, in: query, schema: { type: string } }
        - { name: region, in: query, schema: { type: string } }
        - { name: period, in: query, schema: { type: string } }
      responses:
        "200":
          description: The ranking and the available filter values.
          content: { application/json: { schema: { $ref: "#/components/schemas/RankingSelection" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createRanking
      summary: Creates a ranking.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/RankingInput" } } }
      responses:
        "201":
          description: The ranking.
          content: { application/json: { schema: { $ref: "#/components/schemas/Ranking" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /rankings/{id}:
    get:
      operationId: getRanking
      summary: Returns one ranking.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The ranking.
          content: { application/json: { schema: { $ref: "#/components/schemas/Ranking" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateRanking
      summary: Replaces the fields of a ranking.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "#/components/parameters/EsportRevision"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/RankingInput" } } }
      responses:
        "200":
          description: The ranking.
          content: { application/json: { schema: { $ref: "#/components/schemas/Ranking" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /tournaments:
    get:
      operationId: listTournaments
      summary: Lists the tournaments whose name contains q, latest start first, or earliest first for the status upcoming.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - name: status
          in: query
          schema: { $ref: "#/components/schemas/TournamentStatus" }
          x-oapi-codegen-extra-tags: { validate: "omitnil,enum" }
        - name: q
          in: query
          schema: { type: string }
          x-oapi-codegen-extra-tags: { validate: "omitnil,max=100" }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/TournamentPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createTournament
      summary: Creates a tournament.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/TournamentInput" } } }
      responses:
        "201":
          description: The tournament.
          content: { application/json: { schema: { $ref: "#/components/schemas/Tournament" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /tournaments/{id}:
    get:
      operationId: getTournament
      summary: Returns one tournament.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The tournament.
          content: { application/json: { schema: { $ref: "#/components/schemas/Tournament" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateTournament
      summary: Replaces the fields of a tournament.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "#/components/parameters/EsportRevision"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/TournamentInput" } } }
      responses:
        "200":
          description: The tournament.
          content: { application/json: { schema: { $ref: "#/components/schemas/Tournament" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /tournaments/{id}/matches:
    get:
      operationId: listTournamentMatches
      summary: Lists a tournament's matches, newest first.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/MatchPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /tournaments/{id}/statistics:
    get:
      operationId: getTournamentStatistics
      summary: Returns the totals and team table of a tournament's finished matches.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The statistics.
          content: { application/json: { schema: { $ref: "#/components/schemas/TournamentStatistics" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  parameters:
    EsportRevision:
      name: revision
      in: query
      required: true
      description: The revision on which the edit is based. Any but the current one is refused with edit_conflict.
      schema: { type: integer, format: int32 }
  schemas:
    Team:
      type: object
      required: [id, name, tag, game, color, revision]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        tag: { type: string }
        game: { type: string }
        color: { $ref: "./common.yaml#/components/schemas/TeamColor" }
        logoId: { type: string, format: uuid }
        logoUrl: { type: string }
        revision: { type: integer, format: int32 }
    TeamPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Team" } }
        nextCursor: { type: string, nullable: true }
    TeamInput:
      type: object
      required: [name, tag, game, color]
      properties:
        name: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=60" } }
        tag: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=10" } }
        game: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=40" } }
        color:
          allOf: [{ $ref: "./common.yaml#/components/schemas/TeamColor" }]
          x-oapi-codegen-extra-tags: { validate: "enum" }
        logoId: { type: string, format: uuid }
    TeamDetail:
      type: object
      required: [team, members, mapRecords, rankingHistory, recentForm]
      properties:
        team: { $ref: "#/components/schemas/Team" }
        members:
          type: array
          items: { $ref: "#/components/schemas/TeamMember" }
          description: "The lineup history, oldest first."
        mapRecords: { type: array, items: { $ref: "#/components/schemas/TeamMapRecord" } }
        rankingHistory:
          type: array
          items: { $ref: "#/components/schemas/RankingHistoryEntry" }
          description: "Up to 12 periods, oldest first."
        recentForm: { type: array, items: { $ref: "#/components/schemas/FormResult" } }
    TeamRole:
      type: string
      enum: [captain, player, substitute, coach]
    TeamMember:
      type: object
      required: [id, team, player, role, fromDate]
      properties:
        id: { type: string, format: uuid }
        team: { $ref: "#/components/schemas/Team" }
        player: { $ref: "#/components/schemas/Player" }
        role: { $ref: "#/components/schemas/TeamRole" }
        fromDate: { type: string, format: date }
        toDate: { type: string, format: date, description: Exclusive. Absent on the current roster. }
    TeamMemberRoleInput:
      type: object
      required: [playerId, role]
      properties:
        playerId: { type: string, format: uuid }
        role:
          allOf: [{ $ref: "#/components/schemas/TeamRole" }]
          x-oapi-codegen-extra-tags: { validate: "enum" }
    TeamMapRecord:
      type: object
      required: [team, mapName, playedCount, winCount]
      properties:
        team: { $ref: "#/components/schemas/Team" }
        mapName: { type: string }
        playedCount: { type: integer, format: int32 }
        winCount: { type: integer, format: int32 }
    FormResult:
      type: string
      enum: [win, draw, loss]
    Player:
      type: object
      required: [id, nickname, country, revision]
      properties:
        id: { type: string, format: uuid }
        nickname: { type: string }
        country: { type: string }
        user: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        team: { $ref: "#/components/schemas/Team" }
        revision: { type: integer, format: int32 }
    PlayerPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Player" } }
        nextCursor: { type: string, nullable: true }
    PlayerInput:
      type: object
      required: [nickname, country, username]
      properties:
        nickname: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=60" } }
        country: { type: string, x-oapi-codegen-extra-tags: { validate: "max=60" } }
        username:
          type: string
          description: The linked user. Empty for none.
          x-oapi-codegen-extra-tags: { validate: "max=200" }
    PlayerDetail:
      type: object
      required: [player, memberships, transfers]
      properties:
        player: { $ref: "#/components/schemas/Player" }
        memberships: { type: array, items: { $ref: "#/components/schemas/TeamMember" } }
        transfers: { type: array, items: { $ref: "#/components/schemas/Transfer" } }
    Transfer:
      type: object
      required: [id, player, role, date, revision]
      properties:
        id: { type: string, format: uuid }
        player: { $ref: "#/components/schemas/Player" }
        fromTeam: { $ref: "#/components/schemas/Team" }
        toTeam: { $ref: "#/components/schemas/Team" }
        role: { $ref: "#/components/schemas/TeamRole" }
        date: { type: string, format: date }
        revision: { type: integer, format: int32 }
    TransferPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Transfer" } }
        nextCursor: { type: string, nullable: true }
    TransferInput:
      type: object
      required: [playerId, role, date]
      properties:
        playerId: { type: string, format: uuid }
        fromTeamId: { type: string, format: uuid }
        toTeamId: { type: string, format: uuid }
        role:
          allOf: [{ $ref: "#/components/schemas/TeamRole" }]
          x-oapi-codegen-extra-tags: { validate: "enum" }
        date: { type: string, format: date }
    GameMap:
      type: object
      required: [id, name, revision]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        artworkId: { type: string, format: uuid }
        artworkUrl: { type: string }
        revision: { type: integer, format: int32 }
    GameMapList:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/GameMap" } }
        nextCursor: { type: string, nullable: true, description: Always null. }
    GameMapInput:
      type: object
      required: [name]
      properties:
        name: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=40" } }
        artworkId: { type: string, format: uuid }
    GameMapDetail:
      type: object
      required: [map, playedCount, overtimeCount, ctRoundCount, tRoundCount, topTeams]
      properties:
        map: { $ref: "#/components/schemas/GameMap" }
        playedCount: { type: integer, format: int32 }
        overtimeCount: { type: integer, format: int32 }
        ctRoundCount: { type: integer, format: int32, description: Regulation rounds won by the CT side. }
        tRoundCount: { type: integer, format: int32 }
        topTeams: { type: array, items: { $ref: "#/components/schemas/TeamMapRecord" } }
    Ranking:
      type: object
      required: [id, game, region, period, entries, revision]
      properties:
        id: { type: string, format: uuid }
        game: { type: string }
        region: { type: string }
        period: { type: string, description: A month as YYYY-MM. }
        entries: { type: array, items: { $ref: "#/components/schemas/RankingEntry" } }
        revision: { type: integer, format: int32 }
    RankingEntry:
      type: object
      required: [team, position, rating, recentForm]
      properties:
        team: { $ref: "#/components/schemas/Team" }
        position: { type: integer, format: int32 }
        previousPosition: { type: integer, format: int32, description: Absent when the previous period lacks the team. }
        rating: { type: integer, format: int32 }
        recentForm:
          type: array
          items: { $ref: "#/components/schemas/FormResult" }
          description: "The last five results up to the end of the period, oldest first."
    RankingHistoryEntry:
      type: object
      required: [region, period, position, rating]
      properties:
        region: { type: string }
        period: { type: string }
        position: { type: integer, format: int32 }
        rating: { type: integer, format: int32 }
    RankingSelection:
      type: object
      description: Empty when no ranking exists.
      properties:
        ranking: { $ref: "#/components/schemas/Ranking" }
        games: { type: array, items: { type: string } }
        regions: { type: array, items: { type: string } }
        periods: { type: array, items: { type: string } }
        leaderLineup: { type: array, items: { $ref: "#/components/schemas/TeamMember" } }
        leaderHistory: { type: array, items: { $ref: "#/components/schemas/RankingHistoryEntry" } }
    RankingInput:
      type: object
      required: [game, region, period, entries]
      properties:
        game: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=40" } }
        region: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=40" } }
        period: { type: string, description: A month as YYYY-MM. }
        entries:
          type: array
          items: { $ref: "#/components/schemas/RankingEntryInput" }
          description: "Positions follow the ratings, and this order among equal ones."
          x-oapi-codegen-extra-tags: { validate: "max=50,dive" }
    RankingEntryInput:
      type: object
      required: [teamId, rating]
      properties:
        teamId: { type: string, format: uuid }
        rating: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "min=0,max=1000000" } }
    TournamentStatus:
      type: string
      enum: [upcoming, live, finished]
    Tournament:
      type: object
      required: [id, name, game, status, format, location, startsAt, teamCount, revision]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
        game: { type: string }
        status: { $ref: "#/components/schemas/TournamentStatus" }
        format: { type: string }
        location: { type: string }
        startsAt: { type: string, format: date-time }
        coverId: { type: string, format: uuid }
        coverUrl: { type: string }
        teamCount: { type: integer, format: int32, description: The number of signed-up teams. }
        rules:
          allOf: [{ $ref: "#/components/schemas/TournamentRules" }]
          description: Present when the tournament has a sign-up and a bracket, which then decides its status.
        revision: { type: integer, format: int32 }
    BracketFormat:
      type: string
      enum: [single_elimination, double_elimination, round_robin]
    TournamentRules:
      type: object
      required: [format, capacity, signUpEndsAt, bestOf, finalBestOf, roundsPerHalf, roundIntervalMinutes, championPoints]
      properties:
        format:
          allOf: [{ $ref: "#/components/schemas/BracketFormat" }]
          x-oapi-codegen-extra-tags: { validate: "enum" }
        capacity: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "min=2,max=64" } }
        signUpEndsAt: { type: string, format: date-time }
        bestOf: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "oneof=1 3 5" } }
        finalBestOf: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "oneof=1 3 5" } }
        roundsPerHalf: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "min=1,max=30" } }
        roundIntervalMinutes:
          type: integer
          format: int32
          description: The planned time between two rounds of the bracket.
          x-oapi-codegen-extra-tags: { validate: "min=15,max=20160" }
        championPoints:
          type: integer
          format: int32
          description: "For each player of the champion. Rank 2 gets half, and rank 3 a quarter."
          x-oapi-codegen-extra-tags: { validate: "min=0,max=10000" }
    TournamentPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Tournament" } }
        nextCursor: { type: string, nullable: true }
    TournamentInput:
      type: object
      required: [name, game, status, format, location, startsAt]
      properties:
        name: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=150" } }
        game: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=40" } }
        status:
          allOf: [{ $ref: "#/components/schemas/TournamentStatus" }]
          x-oapi-codegen-extra-tags: { validate: "enum" }
        format: { type: string, x-oapi-codegen-extra-tags: { validate: "max=60" } }
        location: { type: string, x-oapi-codegen-extra-tags: { validate: "max=100" } }
        startsAt: { type: string, format: date-time }
        coverId: { type: string, format: uuid }
    TournamentLabel:
      type: object
      required: [id, name]
      properties:
        id: { type: string, format: uuid }
        name: { type: string }
    TournamentStatistics:
      type: object
      required: [matchCount, mapCount, roundCount, overtimeCount, maps, teams]
      properties:
        matchCount: { type: integer, format: int32 }
        mapCount: { type: integer, format: int32 }
        roundCount: { type: integer, format: int32 }
        overtimeCount: { type: integer, format: int32 }
        maps: { type: array, items: { $ref: "#/components/schemas/TournamentMapCount" } }
        teams: { type: array, items: { $ref: "#/components/schemas/TournamentTeamRecord" } }
    TournamentMapCount:
      type: object
      required: [mapName, playedCount]
      properties:
        mapName: { type: string }
        playedCount: { type: integer, format: int32 }
    TournamentTeamRecord:
      type: object
      required: [team, winCount, drawCount, lossCount, roundDifference]
      properties:
        team: { $ref: "#/components/schemas/Team" }
        winCount: { type: integer, format: int32 }
        drawCount: { type: integer, format: int32 }
        lossCount: { type: integer, format: int32 }
        roundDifference: { type: integer, format: int32 }
    MatchStatus:
      type: string
      enum: [scheduled, live, finished, postponed, cancelled]
    MatchSide:
      type: string
      enum: [a, b]
    MapSide:
      type: string
      enum: [ct, t]
    MapOutcome:
      type: string
      enum: [a, b, tied, in_progress]
    MatchMap:
      type: object
      required: [mapName, roundsPerHalf, overtimeRoundsPerHalf, h1A, h1B, h2A, h2B, overtimeA, overtimeB]
      properties:
        mapName:
          type: string
          description: Empty until the map is chosen.
          x-oapi-codegen-extra-tags: { validate: "max=40" }
        startingSideA:
          allOf: [{ $ref: "#/components/schemas/MapSide" }]
          x-oapi-codegen-extra-tags: { validate: "omitnil,enum" }
        roundsPerHalf: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "min=1,max=30" } }
        overtimeRoundsPerHalf: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "min=1,max=15" } }
        h1A: { type: integer, format: int32 }
        h1B: { type: integer, format: int32 }
        h2A: { type: integer, format: int32 }
        h2B: { type: integer, format: int32 }
        overtimeA: { type: integer, format: int32, description: The total of all overtime periods. }
        overtimeB: { type: integer, format: int32 }
        outcome:
          allOf: [{ $ref: "#/components/schemas/MapOutcome" }]
          readOnly: true
          x-go-type-skip-optional-pointer: true
    Match:
      type: object
      required:
        [
          id,
          teamA,
          teamB,
          stage,
          startsAt,
          bestOf,
          roundsPerHalf,
          overtimeRoundsPerHalf,
          allowsDraw,
          allowsAllRounds,
          isClanMatch,
          acceptsPicks,
          status,
          scoreA,
          scoreB,
          maps,
          completedMapCount,
          isDecided,
          canUndoRound,
          revision,
        ]
      properties:
        id: { type: string, format: uuid }
        teamA: { $ref: "#/components/schemas/Team" }
        teamB: { $ref: "#/components/schemas/Team" }
        tournament: { $ref: "#/components/schemas/TournamentLabel" }
        stage: { type: string }
        startsAt: { type: string, format: date-time }
        bestOf: { type: integer, format: int32 }
        roundsPerHalf: { type: integer, format: int32 }
        overtimeRoundsPerHalf: { type: integer, format: int32 }
        allowsDraw: { type: boolean }
        allowsAllRounds: { type: boolean }
        isClanMatch: { type: boolean }
        winner: { $ref: "#/components/schemas/MatchSide" }
        forfeitedBy: { $ref: "#/components/schemas/MatchSide" }
        acceptsPicks: { type: boolean }
        ownPrediction: { $ref: "#/components/schemas/Prediction" }
        status: { $ref: "#/components/schemas/MatchStatus" }
        scoreA: { type: integer, format: int32, description: "Maps won, or rounds in a best of 1." }
        scoreB: { type: integer, format: int32 }
        maps: { type: array, items: { $ref: "#/components/schemas/MatchMap" } }
        completedMapCount: { type: integer, format: int32 }
        isDecided: { type: boolean, description: The map scores allow the match to finish. }
        canUndoRound: { type: boolean }
        revision: { type: integer, format: int32 }
    MatchScore:
      type: object
      description: The fields of a Match that a round changes.
      required: [id, status, scoreA, scoreB, maps, completedMapCount, isDecided, canUndoRound, revision]
      properties:
        id: { type: string, format: uuid }
        status: { $ref: "#/components/schemas/MatchStatus" }
        scoreA: { type: integer, format: int32, description: "Maps won, or rounds in a best of 1." }
        scoreB: { type: integer, format: int32 }
        maps: { type: array, items: { $ref: "#/components/schemas/MatchMap" } }
        completedMapCount: { type: integer, format: int32 }
        isDecided: { type: boolean, description: The map scores allow the match to finish. }
        canUndoRound: { type: boolean }
        revision: { type: integer, format: int32 }
    MatchUpdateEvent:
      type: object
      description: The data of the match:update event.
      required: [score, isScoreOnly]
      properties:
        score: { $ref: "#/components/schemas/MatchScore" }
        isScoreOnly: { type: boolean, description: "When false, other fields may have changed too." }
    MatchPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Match" } }
        nextCursor: { type: string, nullable: true }
    MatchDetail:
      type: object
      required: [match, lineupA, lineupB, headToHead]
      properties:
        match: { $ref: "#/components/schemas/Match" }
        lineupA: { type: array, items: { $ref: "#/components/schemas/TeamMember" } }
        lineupB: { type: array, items: { $ref: "#/components/schemas/TeamMember" } }
        rankA:
          type: integer
          format: int32
          description: The position in the latest ranking up to the month of the match.
        rankB: { type: integer, format: int32 }
        headToHead: { $ref: "#/components/schemas/HeadToHead" }
    HeadToHead:
      type: object
      description: The two teams' earlier finished matches.
      required: [winCountA, winCountB, drawCount, recentMatches]
      properties:
        winCountA: { type: integer, format: int32 }
        winCountB: { type: integer, format: int32 }
        drawCount: { type: integer, format: int32 }
        recentMatches: { type: array, items: { $ref: "#/components/schemas/Match" } }
    MatchInput:
      type: object
      required: [teamAId, teamBId, stage, startsAt, bestOf, roundsPerHalf, overtimeRoundsPerHalf, allowsDraw, allowsAllRounds, isClanMatch]
      properties:
        teamAId: { type: string, format: uuid, x-go-name: TeamAID }
        teamBId: { type: string, format: uuid, x-go-name: TeamBID }
        tournamentId: { type: string, format: uuid }
        stage: { type: string, x-oapi-codegen-extra-tags: { validate: "max=60" } }
        startsAt: { type: string, format: date-time }
        bestOf: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "oneof=1 2 3 5" } }
        roundsPerHalf: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "min=1,max=30" } }
        overtimeRoundsPerHalf: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "min=1,max=15" } }
        allowsDraw: { type: boolean, description: A level map is complete without overtime. }
        allowsAllRounds: { type: boolean, description: A map may continue after its winning round. }
        isClanMatch: { type: boolean, description: Reported by captains. It takes no picks and allows all rounds. }
    MatchResultInput:
      type: object
      required: [status, maps]
      properties:
        status:
          allOf: [{ $ref: "#/components/schemas/MatchStatus" }]
          x-oapi-codegen-extra-tags: { validate: "enum" }
        forfeitedBy:
          allOf: [{ $ref: "#/components/schemas/MatchSide" }]
          x-oapi-codegen-extra-tags: { validate: "omitnil,enum" }
        maps:
          type: array
          items: { $ref: "#/components/schemas/MatchMap" }
          x-oapi-codegen-extra-tags: { validate: "max=5,dive" }
    MatchRoundInput:
      type: object
      required: [winner]
      properties:
        winner:
          allOf: [{ $ref: "#/components/schemas/MatchSide" }]
          x-oapi-codegen-extra-tags: { validate: "enum" }
    Prediction:
      type: object
      required: [matchId, pickA, pickB, pointsAwarded, isVoid]
      properties:
        matchId: { type: string, format: uuid }
        pickA: { type: integer, format: int32 }
        pickB: { type: integer, format: int32 }
        pointsAwarded: { type: integer, format: int32, nullable: true, description: Null until the pick is scored. }
        isVoid: { type: boolean, description: "The match was cancelled, or its teams or format changed." }
