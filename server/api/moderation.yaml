openapi: 3.0.3
info: { title: Moderation, version: 1.0.0 }
paths:
  /reports:
    post:
      operationId: createReport
      summary: Reports content that the viewer can read. Each user can report a target once.
      security: [{ bearerAuth: [] }]
      parameters:
        - $ref: "./common.yaml#/components/parameters/IdempotencyKey"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ReportInput" } } }
      responses:
        "201":
          description: The report.
          content: { application/json: { schema: { $ref: "#/components/schemas/Report" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /moderation-cases:
    get:
      operationId: listModerationCases
      summary: Lists reported or hidden content, one item per target, most recently changed first.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - {
            name: filter,
            in: query,
            required: true,
            schema: { $ref: "#/components/schemas/ModerationCaseFilter" },
            x-oapi-codegen-extra-tags: { validate: enum },
          }
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/ModerationCasePage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /moderation-decisions:
    post:
      operationId: moderateContent
      summary: Hides or restores content, or closes its open reports.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/ModerationDecisionInput" } } }
      responses:
        "204": { description: The decision is applied. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /bans:
    get:
      operationId: listBans
      summary: Lists the bans in force, newest first.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/BanPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /users/{id}/ban:
    put:
      operationId: banUser
      summary: Bans a user and revokes their sessions. It replaces an earlier ban.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/BanInput" } } }
      responses:
        "204": { description: The user is banned. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    delete:
      operationId: liftBan
      summary: Ends a user's ban.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/PathID"
      responses:
        "204": { description: The user can sign in. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /blocked-terms:
    get:
      operationId: getBlockedTerms
      summary: Returns the words and phrases that members cannot write.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      responses:
        "200":
          description: The list.
          content: { application/json: { schema: { $ref: "#/components/schemas/BlockedTermList" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
    put:
      operationId: updateBlockedTerms
      summary: Adds and removes blocked terms.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      requestBody:
        required: true
        content: { application/json: { schema: { $ref: "#/components/schemas/BlockedTermChanges" } } }
      responses:
        "204": { description: The list is updated. }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
  /audit-entries:
    get:
      operationId: listAuditEntries
      summary: Lists the moderators' writes, newest first.
      security: [{ bearerAuth: [] }]
      x-role: moderator
      parameters:
        - $ref: "./common.yaml#/components/parameters/After"
      responses:
        "200":
          description: One page.
          content: { application/json: { schema: { $ref: "#/components/schemas/AuditEntryPage" } } }
        default: { $ref: "./common.yaml#/components/responses/ErrorResponse" }
components:
  schemas:
    ReportInput:
      type: object
      required: [targetType, targetId, reason]
      properties:
        targetType: { type: string, description: "Such as post, comment or ad; see docs/features/moderation.md." }
        targetId: { type: string, format: uuid }
        reason: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=1000" } }
    Report:
      type: object
      required: [id, reporter, targetType, targetId, reason, status, createdAt]
      properties:
        id: { type: string, format: uuid }
        reporter: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        targetType: { type: string }
        targetId: { type: string, format: uuid }
        reason: { type: string }
        status: { type: string, enum: [open, resolved, rejected] }
        createdAt: { type: string, format: date-time }
    ModerationCaseFilter:
      type: string
      enum: [open, hidden, closed]
    ReportedContent:
      type: object
      required: [title, bodyNodes, images, hidden, contextType, contextId]
      properties:
        author: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        title: { type: string, description: "The content's title, or that of its topic or profile." }
        bodyNodes: { type: array, items: { $ref: "./common.yaml#/components/schemas/MarkupNode" } }
        images: { type: array, items: { $ref: "./common.yaml#/components/schemas/Image" } }
        hidden: { type: boolean }
        contextType: { type: string, description: The target type of the page that shows the content. It is empty for a message. }
        contextId: { type: string, format: uuid }
    ModerationCase:
      type: object
      required: [targetType, targetId, openReportCount, latestReports]
      properties:
        targetType: { type: string }
        targetId: { type: string, format: uuid }
        openReportCount: { type: integer, format: int64 }
        latestReports: { type: array, maxItems: 5, items: { $ref: "#/components/schemas/Report" } }
        content: { $ref: "#/components/schemas/ReportedContent" }
    ModerationCasePage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/ModerationCase" } }
        nextCursor: { type: string, nullable: true }
    ModerationDecisionInput:
      type: object
      required: [targetType, targetId, decision]
      properties:
        targetType: { type: string }
        targetId: { type: string, format: uuid }
        decision: { type: string, enum: [hide, restore, resolve, reject], x-oapi-codegen-extra-tags: { validate: enum } }
    BanInput:
      type: object
      required: [reason]
      properties:
        reason: { type: string, x-oapi-codegen-extra-tags: { validate: "notblank,max=500" } }
        expiresAt: { type: string, format: date-time, description: Absent for a permanent ban. }
    Ban:
      type: object
      required: [user, reason, createdAt]
      properties:
        user: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        reason: { type: string }
        createdAt: { type: string, format: date-time }
        expiresAt: { type: string, format: date-time }
    BanPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Ban" } }
        nextCursor: { type: string, nullable: true }
    BlockedTermList:
      type: object
      required: [terms]
      properties:
        terms: { type: array, items: { type: string } }
    BlockedTermChanges:
      type: object
      required: [addedTerms, removedTerms]
      properties:
        addedTerms: { type: array, items: { type: string }, x-oapi-codegen-extra-tags: { validate: "max=1000" } }
        removedTerms: { type: array, items: { type: string }, x-oapi-codegen-extra-tags: { validate: "max=1000" } }
    AuditEntry:
      type: object
      required: [id, moderator, operationId, path, details, createdAt]
      properties:
        id: { type: string, format: uuid }
        moderator: { $ref: "./common.yaml#/components/schemas/UserSummary" }
        operationId: { type: string }
        path: { type: string }
        details:
          { type: object, description: "The request's fields, each shortened to 120 characters.", additionalProperties: { type: string } }
        createdAt: { type: string, format: date-time }
    AuditEntryPage:
      type: object
      required: [items, nextCursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/AuditEntry" } }
        nextCursor: { type: string, nullable: true }
