openapi: 3.0.3
info: { title: Clan, version: 1.0.0 }
paths:
  /clans:
    get:
      operationId: listClans
      summary: Lists by name the teams that a user captains and whose name contains q.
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
          content: { application/json: { schema: { $ref: "#/components/schemas/ClanPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    post:
      operationId: createClan
      summary: Creates a team with a private forum and the viewer as captain.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ClanInput" } } }
      responses:
        "201":
          description: The team.
          content: { application/json: { schema: { $ref: "./esport.yaml#/components/schemas/Team" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /own-clans:
    get:
      operationId: listOwnClans
      summary: Lists the viewer's clans and those that have invited the viewer.
      security: [{ bearerAuth: [] }]
      responses:
        "200":
          description: The clans.
          content: { application/json: { schema: { $ref: "#/components/schemas/OwnClanList" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /clans/{id}:
    get:
      operationId: getClan
      summary: Returns a clan with its current roster.
      security: [{}, { bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The clan.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClanDetail" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateClan
      summary: Replaces the fields of a clan that the viewer captains.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./esport.yaml#/components/parameters/EsportRevision"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ClanInput" } } }
      responses:
        "200":
          description: The team.
          content: { application/json: { schema: { $ref: "./esport.yaml#/components/schemas/Team" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: disbandClan
      summary: Ends every membership of a clan that the viewer captains.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "204": { description: The clan is disbanded. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /clans/{id}/forum:
    put:
      operationId: ensureClanForum
      summary: Returns the private forum section of the viewer's clan, and creates it when there is none.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The section.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClanForum" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /clans/{id}/invitations:
    post:
      operationId: createClanInvitation
      summary: Invites a user to a clan that the viewer captains.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ClanInvitationInput" } } }
      responses:
        "204": { description: The user is invited. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /clans/{id}/invitations/{userId}:
    delete:
      operationId: deleteClanInvitation
      summary: Withdraws an invitation as the captain, or declines it as the invited user.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - { name: userId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        "204": { description: The invitation is removed. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /clans/{id}/membership:
    put:
      operationId: joinClan
      summary: Accepts the viewer's invitation.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "204": { description: The viewer is on the roster. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: leaveClan
      summary: Ends the viewer's membership.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "204": { description: The viewer is not on the roster. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /clans/{id}/members/{playerId}:
    delete:
      operationId: removeClanMember
      summary: Removes a player from a clan that the viewer captains.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - { name: playerId, in: path, required: true, schema: { type: string, format: uuid } }
      responses:
        "204": { description: The player is removed. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /clans/{id}/captain:
    put:
      operationId: transferClanCaptaincy
      summary: Makes another user on the roster captain in the viewer's stead.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ClanCaptainInput" } } }
      responses:
        "204": { description: The captaincy is transferred. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /clans/{id}/challenges:
    get:
      operationId: listClanChallenges
      summary: Lists the challenges of a clan that the viewer may read, newest first.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClanChallengePage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /clan-challenges:
    post:
      operationId: createClanChallenge
      summary: Challenges another clan on behalf of one that the viewer captains.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ClanChallengeInput" } } }
      responses:
        "201":
          description: The challenge.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClanChallenge" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /clan-challenges/{id}:
    get:
      operationId: getClanChallenge
      summary: Returns a challenge to its two rosters and to moderators.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The challenge.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClanChallenge" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /clan-challenges/{id}/acceptance:
    put:
      operationId: acceptClanChallenge
      summary: Accepts a challenge as the challenged captain, which schedules its match.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The challenge.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClanChallenge" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /clan-challenges/{id}/cancellation:
    put:
      operationId: cancelClanChallenge
      summary: Declines or withdraws a challenge, or cancels its match before the start.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "200":
          description: The challenge.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClanChallenge" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /clan-challenges/{id}/report:
    put:
      operationId: reportClanResult
      summary: Submits or corrects a result for the opposing captain's answer.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ClanReportInput" } } }
      responses:
        "200":
          description: The challenge.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClanChallenge" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /clan-challenges/{id}/confirmation:
    put:
      operationId: confirmClanResult
      summary: Confirms the reported result as the opposing captain, which records it.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./esport.yaml#/components/parameters/EsportRevision"
      responses:
        "200":
          description: The challenge.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClanChallenge" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /clan-challenges/{id}/dispute:
    put:
      operationId: disputeClanResult
      summary: Sends the reported result to the moderators as the opposing captain.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./esport.yaml#/components/parameters/EsportRevision"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ClanDisputeInput" } } }
      responses:
        "200":
          description: The challenge.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClanChallenge" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /clan-challenges/{id}/ruling:
    put:
      operationId: settleClanResult
      summary: Records the result of a disputed or unanswered report.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
        - $ref: "./esport.yaml#/components/parameters/EsportRevision"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "./esport.yaml#/components/schemas/MatchResultInput" } } }
      responses:
        "200":
          description: The challenge.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClanChallenge" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /clan-disputes:
    get:
      operationId: listClanDisputes
      summary: Lists the disputed reports and those unanswered for 48 hours, oldest first.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/ClanChallengePage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    Clan:
      type: object
      required: [id, team, description, memberCount, isInvited, isDisbanded, createdAt]
      properties:
        id: { type: string, format: uuid, description: The ID of the team. }
        team: { $ref: "./esport.yaml#/components/schemas/Team" }
        description: { type: string }
        memberCount: { type: integer, format: int32 }
        ownRole: { $ref: "./esport.yaml#/components/schemas/TeamRole" }
        isInvited: { type: boolean, description: The viewer has an open invitation. }
        isDisbanded: { type: boolean }
        createdAt: { type: string, format: date-time }
    ClanPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Clan" } }
        nextCursor: { type: string, nullable: true }
    OwnClanList:
      type: object
      required: [items]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Clan" } }
    ClanDetail:
      type: object
      required: [clan, members, invitedUsers]
      properties:
        clan: { $ref: "#/components/schemas/Clan" }
        members: { type: array, items: { $ref: "./esport.yaml#/components/schemas/TeamMember" } }
        invitedUsers:
          type: array
          items: { $ref: "./common.yaml#/components/schemas/UserSummary" }
          description: Empty unless the viewer is the captain.
        forumSectionId: { type: string, format: uuid, description: Present for those who may read the section. }
    ClanInput:
      type: object
      required: [name, tag, game, color, description]
      properties:
        name: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=60" } }
        tag: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=10" } }
        game: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=40" } }
        color:
          allOf: [{ $ref: "./common.yaml#/components/schemas/TeamColor" }]
          x-oapi-codegen-extra-tags: { validate: "enum" }
        description: { type: string, x-oapi-codegen-extra-tags: { validate: "max=500" } }
        logoId: { type: string, format: uuid }
    ClanForum:
      type: object
      required: [sectionId]
      properties:
        sectionId: { type: string, format: uuid }
    ClanInvitationInput:
      type: object
      required: [username]
      properties:
        username: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=200" } }
    ClanCaptainInput:
      type: object
      required: [playerId]
      properties:
        playerId: { type: string, format: uuid }
    ClanChallengeStatus:
      type: string
      enum: [pending, expired, declined, accepted, reported, unanswered, disputed, finished, cancelled]
    ClanChallenge:
      type: object
      required: [id, teamA, teamB, startsAt, bestOf, roundsPerHalf, status, revision]
      properties:
        id: { type: string, format: uuid }
        teamA:
          allOf: [{ $ref: "./esport.yaml#/components/schemas/Team" }]
          description: The challenger.
        teamB: { $ref: "./esport.yaml#/components/schemas/Team" }
        startsAt: { type: string, format: date-time }
        bestOf: { type: integer, format: int32 }
        roundsPerHalf: { type: integer, format: int32 }
        status: { $ref: "#/components/schemas/ClanChallengeStatus" }
        captainSide:
          allOf: [{ $ref: "./esport.yaml#/components/schemas/MatchSide" }]
          description: The side that the viewer captains.
        match: { $ref: "./esport.yaml#/components/schemas/Match" }
        report: { $ref: "#/components/schemas/ClanReport" }
        revision: { type: integer, format: int32, description: Incremented by each report. }
    ClanChallengePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ClanChallenge" } }
        nextCursor: { type: string, nullable: true }
    ClanChallengeInput:
      type: object
      required: [challengerId, opponentId, startsAt, bestOf, roundsPerHalf]
      properties:
        challengerId: { type: string, format: uuid }
        opponentId: { type: string, format: uuid }
        startsAt: { type: string, format: date-time }
        bestOf: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "oneof=1 2 3 5" } }
        roundsPerHalf: { type: integer, format: int32, x-oapi-codegen-extra-tags: { validate: "min=1,max=30" } }
    ClanReport:
      type: object
      required: [side, result, scoreA, scoreB, answerDueAt, disputeNote]
      properties:
        side: { $ref: "./esport.yaml#/components/schemas/MatchSide" }
        result: { $ref: "./esport.yaml#/components/schemas/MatchResultInput" }
        scoreA: { type: integer, format: int32 }
        scoreB: { type: integer, format: int32 }
        screenshot: { $ref: "./common.yaml#/components/schemas/Image" }
        answerDueAt: { type: string, format: date-time }
        disputeNote: { type: string }
    ClanReportInput:
      type: object
      required: [result]
      properties:
        result: { $ref: "./esport.yaml#/components/schemas/MatchResultInput" }
        screenshotId:
          type: string
          format: uuid
          description: Required unless the match was forfeited or not played.
    ClanDisputeInput:
      type: object
      required: [note]
      properties:
        note: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=500" } }
