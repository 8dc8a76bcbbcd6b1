openapi: 3.0.3
info:
  title: Homespawn API
  version: 1.0.0
  description: The HTTP API of the Homespawn community. docs/api.md describes its conventions.
tags:
  - name: account_other
    x-displayName: other
  - name: article_other
    x-displayName: other
  - name: auth_other
    x-displayName: other
  - name: catalog_other
    x-displayName: other
  - name: clan_other
    x-displayName: other
  - name: comment_other
    x-displayName: other
  - name: esport_other
    x-displayName: other
  - name: forum_other
    x-displayName: other
  - name: friend_other
    x-displayName: other
  - name: gallery_other
    x-displayName: other
  - name: guestbook_other
    x-displayName: other
  - name: health_other
    x-displayName: other
  - name: help_other
    x-displayName: other
  - name: home_other
    x-displayName: other
  - name: lobby_other
    x-displayName: other
  - name: marketplace_other
    x-displayName: other
  - name: medal_other
    x-displayName: other
  - name: media_other
    x-displayName: other
  - name: message_other
    x-displayName: other
  - name: moderation_other
    x-displayName: other
  - name: notification_other
    x-displayName: other
  - name: points_other
    x-displayName: other
  - name: prediction_other
    x-displayName: other
  - name: profile_other
    x-displayName: other
  - name: realtime_other
    x-displayName: other
  - name: search_other
    x-displayName: other
  - name: shop_other
    x-displayName: other
  - name: tournament_other
    x-displayName: other
paths:
  /account-options:
    servers: []
    get:
      operationId: getAccountOptions
      summary: Tells whether this server sends the mail that registration and password reset need.
      security:
        - {}
      responses:
        '200':
          description: The options.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountOptions'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - account_other
  /registrations:
    servers: []
    post:
      operationId: createRegistration
      summary: Mails a code. The account exists once the code is confirmed.
      security:
        - {}
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegistrationInput'
      responses:
        '201':
          description: The pending registration.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Registration'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - account_other
  /registrations/{id}/confirmation:
    servers: []
    post:
      operationId: confirmRegistration
      summary: Creates the account and opens a session.
      security:
        - {}
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegistrationConfirmationInput'
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - account_other
  /password-resets:
    servers: []
    post:
      operationId: requestPasswordReset
      summary: Mails a code to the account's verified address. The answer is the same for every username.
      security:
        - {}
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetInput'
      responses:
        '204':
          description: The request is accepted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - account_other
  /password-resets/confirmation:
    servers: []
    post:
      operationId: confirmPasswordReset
      summary: Sets a new password, revokes every session and opens a new one.
      security:
        - {}
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetConfirmationInput'
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - account_other
  /me/password:
    servers: []
    put:
      operationId: changePassword
      summary: Sets a new password and revokes the viewer's other sessions.
      security:
        - bearerAuth: []
      x-rate-limit: address
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeInput'
      responses:
        '204':
          description: The password is changed.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - account_other
  /me/email:
    servers: []
    get:
      operationId: getOwnEmail
      summary: Returns the viewer's email address.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The address.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnEmail'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - account_other
    put:
      operationId: confirmEmailChange
      summary: Stores the address to which the code was mailed as verified.
      security:
        - bearerAuth: []
      x-rate-limit: address
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailConfirmationInput'
      responses:
        '204':
          description: The address is verified.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - account_other
  /me/email-changes:
    servers: []
    post:
      operationId: requestEmailChange
      summary: Mails a code to a new or unverified address.
      security:
        - bearerAuth: []
      x-rate-limit: address
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EmailChangeInput'
      responses:
        '204':
          description: The code is being sent.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - account_other
  /me/export:
    servers: []
    post:
      operationId: exportAccount
      summary: Returns the viewer's data.
      security:
        - bearerAuth: []
      x-rate-limit: address
      x-streaming: true
      responses:
        '200':
          description: Lists of rows by subject.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AccountExport'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - account_other
  /me/deletion:
    servers: []
    post:
      operationId: deleteAccount
      summary: Erases the viewer's personal data and revokes every session.
      security:
        - bearerAuth: []
      x-rate-limit: address
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletionInput'
      responses:
        '204':
          description: The account is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - account_other
  /articles:
    servers: []
    get:
      operationId: listArticles
      summary: Lists the published articles of a kind, newest first.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: kind
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/ArticleKind'
          x-oapi-codegen-extra-tags:
            validate: enum
        - name: category
          in: query
          schema:
            type: string
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ArticlePage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - article_other
    post:
      operationId: createArticle
      summary: Creates a draft or a published article.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ArticleInput'
      responses:
        '201':
          description: The article.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Article'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - article_other
  /articles/{id}:
    servers: []
    get:
      operationId: getArticle
      summary: Returns an article. Only moderators can read a draft.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The article.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Article'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - article_other
    put:
      operationId: updateArticle
      summary: Replaces an article, which also publishes or withdraws it.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - name: revision
          in: query
          required: true
          description: The revision that the edit is based on. Any but the current one is refused.
          schema:
            type: integer
            format: int32
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ArticleInput'
      responses:
        '200':
          description: The article.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Article'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - article_other
    delete:
      operationId: deleteArticle
      summary: Deletes an article.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The article is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - article_other
  /article-drafts:
    servers: []
    get:
      operationId: listArticleDrafts
      summary: Lists the unpublished articles of a kind, newest first.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - name: kind
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/ArticleKind'
          x-oapi-codegen-extra-tags:
            validate: enum
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ArticlePage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - article_other
  /article-categories:
    servers: []
    get:
      operationId: listArticleCategories
      summary: Lists the 20 most used categories among the newest 500 published articles of a kind.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: kind
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/ArticleKind'
          x-oapi-codegen-extra-tags:
            validate: enum
      responses:
        '200':
          description: The categories.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ArticleCategoryList'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - article_other
  /auth/login:
    servers: []
    post:
      operationId: signIn
      summary: Opens a session. A legacy credential is verified and replaced by an Argon2id one.
      description: After five failures the username is locked for 60 seconds (429 with retryAfter).
      security:
        - {}
      x-rate-limit: address
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInInput'
      responses:
        '200':
          description: The session.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SignInResult'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - auth_other
  /auth/logout:
    servers: []
    post:
      operationId: signOut
      summary: Revokes the current session.
      security:
        - bearerAuth: []
      x-rate-limit: none
      responses:
        '204':
          description: The session is revoked.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - auth_other
  /me:
    servers: []
    get:
      operationId: getCurrentUser
      summary: Returns the signed-in user.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentUser'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - auth_other
  /me/sessions:
    servers: []
    get:
      operationId: listSessions
      summary: Lists the viewer's sessions, newest first.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DeviceSessionPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - auth_other
    delete:
      operationId: revokeOtherSessions
      summary: Revokes the viewer's sessions except the current one.
      security:
        - bearerAuth: []
      responses:
        '204':
          description: The sessions are revoked.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - auth_other
  /me/sessions/{id}:
    servers: []
    delete:
      operationId: revokeSession
      summary: Revokes one of the viewer's sessions.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The viewer has no such session.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - auth_other
  /downloads:
    servers: []
    get:
      operationId: listDownloads
      summary: Lists the downloads.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page, from the latest release.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DownloadPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - catalog_other
    post:
      operationId: createDownload
      summary: Adds a download.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DownloadInput'
      responses:
        '201':
          description: The download.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Download'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - catalog_other
  /downloads/{id}:
    servers: []
    get:
      operationId: getDownload
      summary: Returns a download.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The download.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Download'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - catalog_other
    put:
      operationId: updateDownload
      summary: Replaces a download's fields.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DownloadInput'
      responses:
        '200':
          description: The download.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Download'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - catalog_other
    delete:
      operationId: deleteDownload
      summary: Deletes a download.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The download is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - catalog_other
  /game-servers:
    servers: []
    get:
      operationId: listGameServers
      summary: Lists the game servers with their last known status.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page, in the order of adding.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GameServerPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - catalog_other
    post:
      operationId: createGameServer
      summary: Adds a game server.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GameServerInput'
      responses:
        '201':
          description: The game server.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GameServer'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - catalog_other
  /game-servers/{id}:
    servers: []
    get:
      operationId: getGameServer
      summary: Returns a game server.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The game server.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GameServer'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - catalog_other
    put:
      operationId: updateGameServer
      summary: Replaces a game server's fields.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GameServerInput'
      responses:
        '200':
          description: The game server.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GameServer'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - catalog_other
    delete:
      operationId: deleteGameServer
      summary: Deletes a game server.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The game server is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - catalog_other
  /book-chapters:
    servers: []
    get:
      operationId: listBookChapters
      summary: Lists the Book's chapters without their text.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page, in reading order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookChapterPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - catalog_other
    post:
      operationId: createBookChapter
      summary: Adds a chapter.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookChapterInput'
      responses:
        '201':
          description: The chapter.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookChapter'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - catalog_other
  /book-chapters/{id}:
    servers: []
    get:
      operationId: getBookChapter
      summary: Returns a chapter.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The chapter.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookChapter'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - catalog_other
    put:
      operationId: updateBookChapter
      summary: Replaces a chapter's fields.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookChapterInput'
      responses:
        '200':
          description: The chapter.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookChapter'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - catalog_other
    delete:
      operationId: deleteBookChapter
      summary: Deletes a chapter.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The chapter is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - catalog_other
  /clans:
    servers: []
    get:
      operationId: listClans
      summary: Lists by name the teams that a user captains and whose name contains q.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: q
          in: query
          schema:
            type: string
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=100
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClanPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
    post:
      operationId: createClan
      summary: Creates a team with a private forum and the viewer as captain.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClanInput'
      responses:
        '201':
          description: The team.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /own-clans:
    servers: []
    get:
      operationId: listOwnClans
      summary: Lists the viewer's clans and those that have invited the viewer.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The clans.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnClanList'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /clans/{id}:
    servers: []
    get:
      operationId: getClan
      summary: Returns a clan with its current roster.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The clan.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClanDetail'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
    put:
      operationId: updateClan
      summary: Replaces the fields of a clan that the viewer captains.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/EsportRevision'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClanInput'
      responses:
        '200':
          description: The team.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
    delete:
      operationId: disbandClan
      summary: Ends every membership of a clan that the viewer captains.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The clan is disbanded.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /clans/{id}/forum:
    servers: []
    put:
      operationId: ensureClanForum
      summary: Returns the private forum section of the viewer's clan, and creates it when there is none.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The section.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClanForum'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /clans/{id}/invitations:
    servers: []
    post:
      operationId: createClanInvitation
      summary: Invites a user to a clan that the viewer captains.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClanInvitationInput'
      responses:
        '204':
          description: The user is invited.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /clans/{id}/invitations/{userId}:
    servers: []
    delete:
      operationId: deleteClanInvitation
      summary: Withdraws an invitation as the captain, or declines it as the invited user.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - name: userId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '204':
          description: The invitation is removed.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /clans/{id}/membership:
    servers: []
    put:
      operationId: joinClan
      summary: Accepts the viewer's invitation.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The viewer is on the roster.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
    delete:
      operationId: leaveClan
      summary: Ends the viewer's membership.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The viewer is not on the roster.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /clans/{id}/members/{playerId}:
    servers: []
    delete:
      operationId: removeClanMember
      summary: Removes a player from a clan that the viewer captains.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - name: playerId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '204':
          description: The player is removed.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /clans/{id}/captain:
    servers: []
    put:
      operationId: transferClanCaptaincy
      summary: Makes another user on the roster captain in the viewer's stead.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClanCaptainInput'
      responses:
        '204':
          description: The captaincy is transferred.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /clans/{id}/challenges:
    servers: []
    get:
      operationId: listClanChallenges
      summary: Lists the challenges of a clan that the viewer may read, newest first.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClanChallengePage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /clan-challenges:
    servers: []
    post:
      operationId: createClanChallenge
      summary: Challenges another clan on behalf of one that the viewer captains.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClanChallengeInput'
      responses:
        '201':
          description: The challenge.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClanChallenge'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /clan-challenges/{id}:
    servers: []
    get:
      operationId: getClanChallenge
      summary: Returns a challenge to its two rosters and to moderators.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The challenge.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClanChallenge'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /clan-challenges/{id}/acceptance:
    servers: []
    put:
      operationId: acceptClanChallenge
      summary: Accepts a challenge as the challenged captain, which schedules its match.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The challenge.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClanChallenge'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /clan-challenges/{id}/cancellation:
    servers: []
    put:
      operationId: cancelClanChallenge
      summary: Declines or withdraws a challenge, or cancels its match before the start.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The challenge.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClanChallenge'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /clan-challenges/{id}/report:
    servers: []
    put:
      operationId: reportClanResult
      summary: Submits or corrects a result for the opposing captain's answer.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClanReportInput'
      responses:
        '200':
          description: The challenge.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClanChallenge'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /clan-challenges/{id}/confirmation:
    servers: []
    put:
      operationId: confirmClanResult
      summary: Confirms the reported result as the opposing captain, which records it.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/EsportRevision'
      responses:
        '200':
          description: The challenge.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClanChallenge'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /clan-challenges/{id}/dispute:
    servers: []
    put:
      operationId: disputeClanResult
      summary: Sends the reported result to the moderators as the opposing captain.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/EsportRevision'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ClanDisputeInput'
      responses:
        '200':
          description: The challenge.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClanChallenge'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /clan-challenges/{id}/ruling:
    servers: []
    put:
      operationId: settleClanResult
      summary: Records the result of a disputed or unanswered report.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/EsportRevision'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MatchResultInput'
      responses:
        '200':
          description: The challenge.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClanChallenge'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /clan-disputes:
    servers: []
    get:
      operationId: listClanDisputes
      summary: Lists the disputed reports and those unanswered for 48 hours, oldest first.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ClanChallengePage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - clan_other
  /comments:
    servers: []
    get:
      operationId: listComments
      summary: Lists the comments on one target, newest first.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: targetType
          in: query
          required: true
          schema:
            type: string
        - name: targetId
          in: query
          required: true
          schema:
            type: string
            format: uuid
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CommentPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - comment_other
    post:
      operationId: createComment
      summary: Comments on a target that the viewer may read.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentInput'
      responses:
        '201':
          description: The comment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - comment_other
  /comments/{id}:
    servers: []
    get:
      operationId: getComment
      summary: Returns one comment.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The comment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - comment_other
    put:
      operationId: updateComment
      summary: Replaces the body of the viewer's own comment.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CommentUpdateInput'
      responses:
        '200':
          description: The comment.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Comment'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - comment_other
    delete:
      operationId: deleteComment
      summary: Deletes the viewer's own comment.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The comment is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - comment_other
  /matches:
    servers: []
    get:
      operationId: listCurrentMatches
      summary: Lists live, then scheduled, then postponed matches, each by start time.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
    post:
      operationId: createMatch
      summary: Creates a match.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MatchInput'
      responses:
        '201':
          description: The match.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /match-results:
    servers: []
    get:
      operationId: listMatchResults
      summary: Lists finished and cancelled matches, newest first.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /matches/{id}:
    servers: []
    get:
      operationId: getMatch
      summary: Returns a match with its lineups and head-to-head record.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The match.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchDetail'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
    put:
      operationId: updateMatch
      summary: Replaces the fields of a match.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/EsportRevision'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MatchInput'
      responses:
        '200':
          description: The match.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /matches/{id}/result:
    servers: []
    put:
      operationId: setMatchResult
      summary: Replaces the status and map scores of a match.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/EsportRevision'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MatchResultInput'
      responses:
        '200':
          description: The match.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /matches/{id}/rounds:
    servers: []
    post:
      operationId: addMatchRound
      summary: Adds one round to the current map of a live match.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/EsportRevision'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MatchRoundInput'
      responses:
        '200':
          description: The match.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /matches/{id}/rounds/last:
    servers: []
    delete:
      operationId: undoMatchRound
      summary: Removes the round that was added last.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/EsportRevision'
      responses:
        '200':
          description: The match.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Match'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /teams:
    servers: []
    get:
      operationId: listTeams
      summary: Lists the teams whose name contains q, by name.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: q
          in: query
          schema:
            type: string
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=100
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TeamPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
    post:
      operationId: createTeam
      summary: Creates a team.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TeamInput'
      responses:
        '201':
          description: The team.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /teams/{id}:
    servers: []
    get:
      operationId: getTeam
      summary: Returns a team with its lineup history, map records and ranking history.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The team.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TeamDetail'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
    put:
      operationId: updateTeam
      summary: Replaces the fields of a team.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/EsportRevision'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TeamInput'
      responses:
        '200':
          description: The team.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Team'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /teams/{id}/matches:
    servers: []
    get:
      operationId: listTeamMatches
      summary: Lists a team's matches, newest first.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /teams/{id}/member-role:
    servers: []
    put:
      operationId: setTeamMemberRole
      summary: Changes the role of a player on the current roster.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TeamMemberRoleInput'
      responses:
        '204':
          description: The role is stored.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /players:
    servers: []
    get:
      operationId: listPlayers
      summary: Lists the players whose nickname contains q, by nickname.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: q
          in: query
          schema:
            type: string
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=100
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlayerPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
    post:
      operationId: createPlayer
      summary: Creates a player.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlayerInput'
      responses:
        '201':
          description: The player.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Player'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /players/{id}:
    servers: []
    get:
      operationId: getPlayer
      summary: Returns a player with their teams and transfers.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The player.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PlayerDetail'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
    put:
      operationId: updatePlayer
      summary: Replaces the fields of a player.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/EsportRevision'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PlayerInput'
      responses:
        '200':
          description: The player.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Player'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /transfers:
    servers: []
    get:
      operationId: listTransfers
      summary: Lists transfers, newest first.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TransferPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
    post:
      operationId: createTransfer
      summary: Records a transfer and updates both lineups.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferInput'
      responses:
        '201':
          description: The transfer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /transfers/{id}:
    servers: []
    get:
      operationId: getTransfer
      summary: Returns one transfer.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The transfer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
    put:
      operationId: updateTransfer
      summary: Replaces a player's latest transfer and its lineup changes.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/EsportRevision'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TransferInput'
      responses:
        '200':
          description: The transfer.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Transfer'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
    delete:
      operationId: deleteTransfer
      summary: Deletes a player's latest transfer and reverts its lineup changes.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/EsportRevision'
      responses:
        '204':
          description: The transfer is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /maps:
    servers: []
    get:
      operationId: listGameMaps
      summary: Lists every map by name.
      security:
        - {}
        - bearerAuth: []
      responses:
        '200':
          description: The maps.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GameMapList'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
    post:
      operationId: createGameMap
      summary: Creates a map.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GameMapInput'
      responses:
        '201':
          description: The map.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GameMap'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /maps/{id}:
    servers: []
    get:
      operationId: getGameMap
      summary: Returns a map with its statistics.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The map.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GameMapDetail'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
    put:
      operationId: updateGameMap
      summary: Replaces the fields of a map.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/EsportRevision'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GameMapInput'
      responses:
        '200':
          description: The map.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GameMap'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /rankings:
    servers: []
    get:
      operationId: findRanking
      summary: Returns the newest ranking that best fits game, region and period, in that order of priority.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: game
          in: query
          schema:
            type: string
        - name: region
          in: query
          schema:
            type: string
        - name: period
          in: query
          schema:
            type: string
      responses:
        '200':
          description: The ranking and the available filter values.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RankingSelection'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
    post:
      operationId: createRanking
      summary: Creates a ranking.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RankingInput'
      responses:
        '201':
          description: The ranking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ranking'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /rankings/{id}:
    servers: []
    get:
      operationId: getRanking
      summary: Returns one ranking.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The ranking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ranking'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
    put:
      operationId: updateRanking
      summary: Replaces the fields of a ranking.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/EsportRevision'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RankingInput'
      responses:
        '200':
          description: The ranking.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ranking'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /tournaments:
    servers: []
    get:
      operationId: listTournaments
      summary: Lists the tournaments whose name contains q, latest start first, or earliest first for the status upcoming.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: status
          in: query
          schema:
            $ref: '#/components/schemas/TournamentStatus'
          x-oapi-codegen-extra-tags:
            validate: omitnil,enum
        - name: q
          in: query
          schema:
            type: string
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=100
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TournamentPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
    post:
      operationId: createTournament
      summary: Creates a tournament.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TournamentInput'
      responses:
        '201':
          description: The tournament.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /tournaments/{id}:
    servers: []
    get:
      operationId: getTournament
      summary: Returns one tournament.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The tournament.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
    put:
      operationId: updateTournament
      summary: Replaces the fields of a tournament.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/EsportRevision'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TournamentInput'
      responses:
        '200':
          description: The tournament.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Tournament'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /tournaments/{id}/matches:
    servers: []
    get:
      operationId: listTournamentMatches
      summary: Lists a tournament's matches, newest first.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /tournaments/{id}/statistics:
    servers: []
    get:
      operationId: getTournamentStatistics
      summary: Returns the totals and team table of a tournament's finished matches.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The statistics.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TournamentStatistics'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - esport_other
  /sections:
    servers: []
    get:
      operationId: listSections
      summary: Lists every section that the viewer may read.
      security:
        - {}
        - bearerAuth: []
      responses:
        '200':
          description: The sections, in display order.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SectionList'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
    post:
      operationId: createSection
      summary: Creates a public section.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SectionInput'
      responses:
        '201':
          description: The section.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Section'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /sections/{id}:
    servers: []
    put:
      operationId: updateSection
      summary: Changes a section. Its kind cannot change to or from team.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SectionInput'
      responses:
        '204':
          description: The section is changed.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
    delete:
      operationId: deleteSection
      summary: Deletes a public section that has no topics.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The section is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /topics:
    servers: []
    get:
      operationId: listTopics
      summary: Lists topics by their last post, newest first.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: sectionId
          in: query
          schema:
            type: string
            format: uuid
        - name: filter
          in: query
          schema:
            $ref: '#/components/schemas/TopicFilter'
          x-oapi-codegen-extra-tags:
            validate: omitnil,enum
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TopicPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
    post:
      operationId: createTopic
      summary: Creates a topic and its first post. The author follows it.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TopicInput'
      responses:
        '201':
          description: The topic.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Topic'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /topic-reads:
    servers: []
    put:
      operationId: markAllTopicsRead
      summary: Moves the read position to the last post in every topic, or in those of one section.
      security:
        - bearerAuth: []
      parameters:
        - name: sectionId
          in: query
          schema:
            type: string
            format: uuid
      responses:
        '204':
          description: The topics are read.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /topics/{id}:
    servers: []
    get:
      operationId: getTopic
      summary: Returns a topic with the viewer's read state.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The topic.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Topic'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
    put:
      operationId: updateTopic
      summary: Renames, moves, pins or locks a topic. It cannot move into or out of a team section.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TopicSettingsInput'
      responses:
        '200':
          description: The topic.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Topic'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /topics/{id}/posts:
    servers: []
    get:
      operationId: listPosts
      summary: Lists the 20 posts after or before a post number, in ascending order.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - name: after
          in: query
          schema:
            type: integer
            format: int32
        - name: before
          in: query
          schema:
            type: integer
            format: int32
      responses:
        '200':
          description: One page. nextCursor continues in the requested direction.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PostPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /topics/{id}/read:
    servers: []
    put:
      operationId: setReadPosition
      summary: Advances the viewer's read position. It never moves back.
      security:
        - bearerAuth: []
      x-rate-limit: none
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReadPositionInput'
      responses:
        '204':
          description: The position is stored.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /topics/{id}/follow:
    servers: []
    put:
      operationId: followTopic
      summary: Follows a topic.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The viewer follows the topic.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
    delete:
      operationId: unfollowTopic
      summary: Stops following a topic.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The viewer does not follow the topic.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /posts:
    servers: []
    post:
      operationId: createPost
      summary: Replies to a topic.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostInput'
      responses:
        '201':
          description: The post.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /posts/{id}:
    servers: []
    get:
      operationId: getPost
      summary: Returns one post.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
    put:
      operationId: updatePost
      summary: Replaces the body and images of the viewer's own post.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PostUpdateInput'
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Post'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
    delete:
      operationId: deletePost
      summary: Erases the viewer's own post. A first post with replies leaves a placeholder.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The post is erased.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /posts/{id}/reaction:
    servers: []
    put:
      operationId: setReaction
      summary: Sets the viewer's reaction, replacing an earlier one.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReactionInput'
      responses:
        '200':
          description: The post's reactions.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReactionState'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
    delete:
      operationId: deleteReaction
      summary: Removes the viewer's reaction.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The post's reactions.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReactionState'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /posts/{id}/reactions:
    servers: []
    get:
      operationId: listReactions
      summary: Lists who reacted to a post, newest first.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ReactionPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /markup/preview:
    servers: []
    post:
      operationId: previewMarkup
      summary: Validates and parses a body without storing it.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MarkupInput'
      responses:
        '200':
          description: The parsed body.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MarkupPreview'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - forum_other
  /users/{id}/friends:
    servers: []
    get:
      operationId: listFriends
      summary: Lists a user's friends by name.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FriendPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
  /users/{id}/relationship:
    servers: []
    get:
      operationId: getRelationship
      summary: Returns the viewer's relationship to a user.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The relationship.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserRelationship'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
  /users/{id}/friend-request:
    servers: []
    put:
      operationId: sendFriendRequest
      summary: Asks a user to be friends, or accepts when that user has already asked.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - name: adId
          in: query
          description: An ad of that user, which the request shows.
          schema:
            type: string
            format: uuid
      responses:
        '200':
          description: The relationship afterwards.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserRelationship'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
  /users/{id}/friendship:
    servers: []
    put:
      operationId: acceptFriendRequest
      summary: Accepts a user's friend request.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The relationship afterwards.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserRelationship'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
    delete:
      operationId: deleteFriendship
      summary: Ends a friendship, or withdraws or declines a request.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The relationship afterwards.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserRelationship'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
  /users/{id}/block:
    servers: []
    put:
      operationId: blockUser
      summary: Blocks a user, which also ends a friendship or request.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The relationship afterwards.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserRelationship'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
    delete:
      operationId: unblockUser
      summary: Removes the viewer's block of a user.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The relationship afterwards.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserRelationship'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
  /friend-requests:
    servers: []
    get:
      operationId: listFriendRequests
      summary: Lists the viewer's received and sent requests, newest first.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RelatedUserPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
  /friend-candidates:
    servers: []
    get:
      operationId: findFriendCandidates
      summary: Finds users by name. An exact match comes first.
      security:
        - bearerAuth: []
      parameters:
        - name: q
          in: query
          required: true
          schema:
            type: string
          x-oapi-codegen-extra-tags:
            validate: min=2,max=100
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RelatedUserPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
  /blocked-users:
    servers: []
    get:
      operationId: listBlockedUsers
      summary: Lists the users whom the viewer has blocked, newest first.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RelatedUserPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - friend_other
  /galleries:
    servers: []
    get:
      operationId: listGalleries
      summary: Lists the galleries of one kind.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: kind
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/GalleryKind'
          x-oapi-codegen-extra-tags:
            validate: enum
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GalleryPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
    post:
      operationId: createGallery
      summary: Adds a gallery.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GalleryInput'
      responses:
        '201':
          description: The gallery.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Gallery'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /galleries/{id}:
    servers: []
    get:
      operationId: getGallery
      summary: Returns a gallery.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The gallery.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Gallery'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
    put:
      operationId: updateGallery
      summary: Replaces a gallery's fields.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GalleryInput'
      responses:
        '200':
          description: The gallery.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Gallery'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
    delete:
      operationId: deleteGallery
      summary: Deletes a gallery with its photos.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The gallery is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /galleries/{id}/photos:
    servers: []
    get:
      operationId: listGalleryPhotos
      summary: Lists a gallery's photos.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page, in the order of adding.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
    post:
      operationId: createPhotos
      summary: Adds uploaded images to a gallery.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoBatchInput'
      responses:
        '201':
          description: The gallery.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Gallery'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /photos/{id}:
    servers: []
    get:
      operationId: getPhoto
      summary: Returns a photo with its gallery and its neighbours there.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The photo.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoDetail'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
    put:
      operationId: updatePhoto
      summary: Replaces a photo's caption and year.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PhotoInput'
      responses:
        '200':
          description: The photo.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoDetail'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
    delete:
      operationId: deletePhoto
      summary: Deletes a photo with its tags and its days as the picture of the day.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The photo is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /picture-of-day:
    servers: []
    get:
      operationId: getCurrentPictureOfDay
      summary: Returns the picture of the current UTC day, or else the latest earlier one.
      security:
        - {}
        - bearerAuth: []
      responses:
        '200':
          description: The picture, if there is one.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CurrentPictureOfDay'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /picture-schedule:
    servers: []
    get:
      operationId: listPictureSchedule
      summary: Lists the past and scheduled pictures of the day.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page, from the latest date.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PictureOfDayPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /picture-schedule/{date}:
    servers: []
    put:
      operationId: schedulePictureOfDay
      summary: Sets the picture of a UTC day that has no other.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - name: date
          in: path
          required: true
          schema:
            type: string
            format: date
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PictureOfDayInput'
      responses:
        '204':
          description: The photo is scheduled.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
    delete:
      operationId: unschedulePictureOfDay
      summary: Removes the picture of a day.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - name: date
          in: path
          required: true
          schema:
            type: string
            format: date
      responses:
        '204':
          description: The day has no picture.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /memories/counts:
    servers: []
    get:
      operationId: getMemoryCounts
      summary: Counts the memory photos and the demos.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/MemoryYear'
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemoryCounts'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /memories/photos:
    servers: []
    get:
      operationId: listMemoryPhotos
      summary: Lists the photos from 2002 to 2005 in galleries of kind memories.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/MemoryYear'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page, oldest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /memory-videos:
    servers: []
    get:
      operationId: listMemoryVideos
      summary: Lists the videos.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/MemoryYear'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page, from the latest addition.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemoryVideoPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
    post:
      operationId: createMemoryVideo
      summary: Adds a video.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemoryVideoInput'
      responses:
        '201':
          description: The video.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemoryVideo'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /memory-videos/{id}:
    servers: []
    get:
      operationId: getMemoryVideo
      summary: Returns a video.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The video.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemoryVideo'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
    put:
      operationId: updateMemoryVideo
      summary: Replaces a video's fields.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MemoryVideoInput'
      responses:
        '200':
          description: The video.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemoryVideo'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
    delete:
      operationId: deleteMemoryVideo
      summary: Deletes a video.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The video is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /demos:
    servers: []
    get:
      operationId: listDemos
      summary: Lists the demos.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/MemoryYear'
        - name: q
          in: query
          schema:
            type: string
          x-oapi-codegen-extra-tags:
            validate: omitempty,min=2,max=100
        - name: sort
          in: query
          description: The default is date.
          schema:
            $ref: '#/components/schemas/DemoSort'
          x-oapi-codegen-extra-tags:
            validate: omitempty,enum
        - name: isDescending
          in: query
          schema:
            type: boolean
          x-go-type-skip-optional-pointer: true
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DemoPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
    post:
      operationId: createDemo
      summary: Adds a demo.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DemoInput'
      responses:
        '201':
          description: The demo.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Demo'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /demos/{id}:
    servers: []
    get:
      operationId: getDemo
      summary: Returns a demo.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The demo.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Demo'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
    put:
      operationId: updateDemo
      summary: Replaces a demo's fields.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DemoInput'
      responses:
        '200':
          description: The demo.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Demo'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
    delete:
      operationId: deleteDemo
      summary: Deletes a demo.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The demo is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /users/{id}/photos:
    servers: []
    get:
      operationId: listUserPhotos
      summary: Lists the photos in which a user has confirmed a tag.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page, oldest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /users/{id}/shared-photos:
    servers: []
    get:
      operationId: listSharedPhotos
      summary: Lists the photos in which both the viewer and a user have confirmed a tag.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page, oldest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PhotoPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /users/{id}/demos:
    servers: []
    get:
      operationId: listUserDemos
      summary: Lists the demos in which a user has confirmed a tag.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page, oldest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DemoPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /user-tags:
    servers: []
    get:
      operationId: listUserTags
      summary: Lists the confirmed tags of a photo or demo, and the suggestions that the viewer made or received.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: targetId
          in: query
          required: true
          schema:
            type: string
            format: uuid
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page, oldest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserTagPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
    post:
      operationId: createUserTag
      summary: Suggests that a user is in a photo or demo. A tag of the viewer is confirmed at once.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/UserTagInput'
      responses:
        '201':
          description: The tag.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserTag'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /user-tags/{id}:
    servers: []
    delete:
      operationId: deleteUserTag
      summary: Declines or removes a tag of the viewer, or withdraws the viewer's open suggestion.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The tag is removed.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /user-tags/{id}/confirmation:
    servers: []
    put:
      operationId: confirmUserTag
      summary: Confirms a suggested tag of the viewer.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The tag is confirmed.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /user-tags/{id}/removal:
    servers: []
    put:
      operationId: removeUserTag
      summary: Removes a wrong tag. Nobody can add it again.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The tag is removed.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /tag-suggestions:
    servers: []
    get:
      operationId: listTagSuggestions
      summary: Lists the suggestions that wait for the viewer's answer.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page, newest first.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TagSuggestionPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - gallery_other
  /users/{id}/guestbook-entries:
    servers: []
    get:
      operationId: listGuestbookEntries
      summary: Lists a profile's guestbook, newest first.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestbookEntryPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - guestbook_other
    post:
      operationId: createGuestbookEntry
      summary: Signs a profile's guestbook.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuestbookEntryInput'
      responses:
        '201':
          description: The entry.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestbookEntry'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - guestbook_other
  /guestbook-entries/{id}:
    servers: []
    get:
      operationId: getGuestbookEntry
      summary: Returns one entry.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The entry.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestbookEntry'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - guestbook_other
    put:
      operationId: updateGuestbookEntry
      summary: Replaces the body of the viewer's own entry.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuestbookEntryInput'
      responses:
        '200':
          description: The entry.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/GuestbookEntry'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - guestbook_other
    delete:
      operationId: deleteGuestbookEntry
      summary: Deletes the viewer's own entry.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The entry is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - guestbook_other
  /guestbook-entries/{id}/visibility:
    servers: []
    put:
      operationId: setGuestbookEntryVisibility
      summary: Hides or restores an entry in the viewer's own guestbook.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/GuestbookVisibilityInput'
      responses:
        '204':
          description: The choice is stored.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - guestbook_other
  /healthz:
    servers: []
    get:
      operationId: checkLiveness
      summary: Reports that the process serves requests.
      security:
        - {}
      responses:
        '200':
          description: The process is running.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - health_other
  /readyz:
    servers: []
    get:
      operationId: checkReadiness
      summary: Reports that the process reaches the database.
      security:
        - {}
      responses:
        '200':
          description: The database answered.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - health_other
  /faqs:
    servers: []
    get:
      operationId: listFaqs
      summary: Lists the frequently asked questions by position.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FaqPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - help_other
    post:
      operationId: createFaq
      summary: Adds a question and its answer.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FaqInput'
      responses:
        '201':
          description: The entry.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Faq'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - help_other
  /faqs/{id}:
    servers: []
    get:
      operationId: getFaq
      summary: Returns a question and its answer.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The entry.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Faq'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - help_other
    put:
      operationId: updateFaq
      summary: Replaces a question and its answer.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/FaqInput'
      responses:
        '200':
          description: The entry.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Faq'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - help_other
    delete:
      operationId: deleteFaq
      summary: Deletes a question and its answer.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The entry is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - help_other
  /contact-messages:
    servers: []
    get:
      operationId: listContactMessages
      summary: Lists the contact messages of a status, newest first.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - name: status
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/ContactMessageStatus'
          x-oapi-codegen-extra-tags:
            validate: enum
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ContactMessagePage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - help_other
    post:
      operationId: sendContactMessage
      summary: Stores a message for the moderators, and mails it where mail is configured.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactMessageInput'
      responses:
        '204':
          description: The message is stored.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - help_other
  /contact-messages/{id}:
    servers: []
    delete:
      operationId: deleteContactMessage
      summary: Deletes a contact message.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The message is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - help_other
  /contact-messages/{id}/status:
    servers: []
    put:
      operationId: setContactMessageStatus
      summary: Resolves or reopens a contact message.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ContactMessageStatusInput'
      responses:
        '204':
          description: The status is stored.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - help_other
  /home:
    servers: []
    get:
      operationId: getHomeFeed
      summary: Returns every section of the Home screen.
      security:
        - {}
        - bearerAuth: []
      responses:
        '200':
          description: The feed.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/HomeFeed'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - home_other
  /menu-counts:
    servers: []
    get:
      operationId: getMenuCounts
      summary: Returns the figures beside the menu's entries.
      security:
        - {}
        - bearerAuth: []
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MenuCounts'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - home_other
  /lobbies:
    servers: []
    get:
      operationId: listOpenLobbies
      summary: Lists the open lobbies of one kind up to three hours after their start, earliest first.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: kind
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/LobbyKind'
          x-oapi-codegen-extra-tags:
            validate: enum
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LobbyPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - lobby_other
    post:
      operationId: createLobby
      summary: Creates a lobby with the viewer as host on side a.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LobbyInput'
      responses:
        '201':
          description: The lobby.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lobby'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - lobby_other
  /past-lobbies:
    servers: []
    get:
      operationId: listPastLobbies
      summary: Lists the lobbies that have started and were not cancelled, newest first.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LobbyPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - lobby_other
  /lobbies/{id}:
    servers: []
    get:
      operationId: getLobby
      summary: Returns one lobby.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The lobby.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lobby'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - lobby_other
    put:
      operationId: updateLobby
      summary: Replaces the fields of an open lobby that the viewer hosts.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LobbyInput'
      responses:
        '200':
          description: The lobby.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lobby'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - lobby_other
  /lobbies/{id}/cancellation:
    servers: []
    put:
      operationId: cancelLobby
      summary: Cancels an open lobby that the viewer hosts.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The lobby.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lobby'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - lobby_other
  /lobbies/{id}/slot:
    servers: []
    put:
      operationId: joinLobby
      summary: Gives the viewer a slot on one side, or moves the viewer there.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LobbySlotInput'
      responses:
        '200':
          description: The lobby.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lobby'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - lobby_other
    delete:
      operationId: leaveLobby
      summary: Frees the viewer's slot. From 15 minutes before the start, this is logged.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The lobby.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lobby'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - lobby_other
  /lobbies/{id}/result:
    servers: []
    put:
      operationId: setLobbyResult
      summary: Records or corrects the score of a started lobby that the viewer hosts.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LobbyScore'
      responses:
        '200':
          description: The lobby.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Lobby'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - lobby_other
  /users/{id}/lobby-results:
    servers: []
    get:
      operationId: listUserLobbyResults
      summary: Lists a user's finished lobbies, newest first.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LobbyResultPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - lobby_other
  /lobby-late-leaves:
    servers: []
    get:
      operationId: listLobbyLateLeaves
      summary: Lists the logged late leaves, newest first.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LobbyLateLeavePage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - lobby_other
  /lobby-posts:
    servers: []
    get:
      operationId: listLobbyPosts
      summary: Lists the unexpired posts of one kind, newest first.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: kind
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/LobbyPostKind'
          x-oapi-codegen-extra-tags:
            validate: enum
        - name: game
          in: query
          schema:
            type: string
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=40
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LobbyPostPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - lobby_other
    post:
      operationId: createLobbyPost
      summary: Creates a free game or looking-for-team post.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LobbyPostInput'
      responses:
        '201':
          description: The post.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LobbyPost'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - lobby_other
  /lobby-post-games:
    servers: []
    get:
      operationId: listLobbyPostGames
      summary: Lists the 30 games with the most unexpired posts of one kind.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: kind
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/LobbyPostKind'
          x-oapi-codegen-extra-tags:
            validate: enum
      responses:
        '200':
          description: The games.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LobbyPostGameList'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - lobby_other
  /lobby-posts/{id}:
    servers: []
    get:
      operationId: getLobbyPost
      summary: Returns one post, also after its expiry.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LobbyPost'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - lobby_other
    put:
      operationId: updateLobbyPost
      summary: Replaces the fields of the viewer's own post.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LobbyPostInput'
      responses:
        '200':
          description: The post.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LobbyPost'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - lobby_other
    delete:
      operationId: deleteLobbyPost
      summary: Deletes the viewer's own post with its comments.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The post is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - lobby_other
  /ads:
    servers: []
    get:
      operationId: listAds
      summary: Lists ads, newest first.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: filter
          in: query
          schema:
            $ref: '#/components/schemas/AdFilter'
          x-oapi-codegen-extra-tags:
            validate: omitnil,enum
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AdPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - marketplace_other
    post:
      operationId: createAd
      summary: Publishes an ad.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdInput'
      responses:
        '201':
          description: The ad.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ad'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - marketplace_other
  /ads/{id}:
    servers: []
    get:
      operationId: getAd
      summary: Returns an ad.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The ad.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ad'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - marketplace_other
    put:
      operationId: updateAd
      summary: Replaces the content of the viewer's own ad.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdInput'
      responses:
        '200':
          description: The ad.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ad'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - marketplace_other
    delete:
      operationId: deleteAd
      summary: Deletes the viewer's own ad.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The ad is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - marketplace_other
  /ads/{id}/status:
    servers: []
    put:
      operationId: setAdStatus
      summary: Marks the viewer's own ad as sold, or as for sale again.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AdStatusInput'
      responses:
        '200':
          description: The ad.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ad'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - marketplace_other
  /medals:
    servers: []
    get:
      operationId: listMedals
      summary: Lists every medal.
      security:
        - {}
        - bearerAuth: []
      responses:
        '200':
          description: The medals by name.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MedalList'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - medal_other
    post:
      operationId: createMedal
      summary: Adds a medal.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MedalInput'
      responses:
        '201':
          description: The medal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Medal'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - medal_other
  /medals/{id}:
    servers: []
    put:
      operationId: updateMedal
      summary: Replaces a medal's fields.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MedalInput'
      responses:
        '200':
          description: The medal.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Medal'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - medal_other
    delete:
      operationId: deleteMedal
      summary: Deletes a medal that nobody holds.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The medal is deleted.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - medal_other
  /users/{id}/medals:
    servers: []
    get:
      operationId: listUserMedals
      summary: Lists a user's medals.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The medals from the oldest award.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AwardedMedalList'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - medal_other
  /users/{id}/medals/{medalId}:
    servers: []
    put:
      operationId: awardUserMedal
      summary: Awards a medal. A user who holds it keeps the first date.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - name: medalId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MedalAwardInput'
      responses:
        '204':
          description: The user holds the medal.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - medal_other
    delete:
      operationId: revokeUserMedal
      summary: Takes a medal back.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - name: medalId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '204':
          description: The user does not hold the medal.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - medal_other
  /uploads:
    servers: []
    post:
      operationId: uploadImage
      summary: Stores a JPEG, PNG, WebP or GIF image of up to 15 MiB, upright and without metadata.
      security:
        - bearerAuth: []
      x-streaming: true
      x-max-body-bytes: 16777216
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          multipart/form-data:
            schema:
              type: object
              required:
                - file
              properties:
                file:
                  type: string
                  format: binary
      responses:
        '201':
          description: The image. It is deleted unless a write attaches it within 30 days.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Image'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - media_other
  /uploads/videos:
    servers: []
    post:
      operationId: uploadVideo
      summary: Stores an MP4 video of up to 2 GiB, unchanged.
      security:
        - bearerAuth: []
      x-role: moderator
      x-streaming: true
      x-max-body-bytes: 2147483648
      parameters:
        - $ref: '#/components/parameters/UploadFileName'
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      responses:
        '201':
          description: The file. It is deleted unless a write attaches it within 30 days.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoredFile'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - media_other
  /uploads/files:
    servers: []
    post:
      operationId: uploadFile
      summary: Stores a demo or a download of up to 2 GiB, unchanged.
      security:
        - bearerAuth: []
      x-role: moderator
      x-streaming: true
      x-max-body-bytes: 2147483648
      parameters:
        - $ref: '#/components/parameters/UploadFileName'
      requestBody:
        required: true
        content:
          application/octet-stream:
            schema:
              type: string
              format: binary
      responses:
        '201':
          description: The file. It is deleted unless a write attaches it within 30 days.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StoredFile'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - media_other
  /media/{id}:
    servers: []
    get:
      operationId: downloadFile
      summary: Returns a stored file to those who may read the content that it is attached to. Supports Range.
      security:
        - {}
        - bearerAuth: []
      x-streaming: true
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The file's bytes.
        '206':
          description: The requested range.
        '304':
          description: The cached copy is current.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - media_other
  /media/{id}/thumbnail:
    servers: []
    get:
      operationId: downloadThumbnail
      summary: Returns an image scaled to at most 720 pixels a side.
      security:
        - {}
        - bearerAuth: []
      x-streaming: true
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The thumbnail's bytes.
        '304':
          description: The cached copy is current.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - media_other
  /conversations:
    servers: []
    get:
      operationId: listConversations
      summary: Lists the viewer's conversations by their last message, newest first.
      security:
        - bearerAuth: []
      parameters:
        - name: filter
          in: query
          schema:
            $ref: '#/components/schemas/ConversationFilter'
          x-oapi-codegen-extra-tags:
            validate: omitnil,enum
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ConversationPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - message_other
  /unread-message-count:
    servers: []
    get:
      operationId: countUnreadMessages
      summary: Counts the unread messages in the viewer's inbox.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadMessageCount'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - message_other
  /users/{id}/conversation:
    servers: []
    get:
      operationId: getConversation
      summary: Returns the viewer's conversation with a user, also before its first message.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The conversation.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Conversation'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - message_other
  /users/{id}/conversation/archive:
    servers: []
    put:
      operationId: archiveConversation
      summary: Archives a conversation for the viewer, until its next message.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The conversation is archived.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - message_other
    delete:
      operationId: unarchiveConversation
      summary: Returns a conversation to the viewer's inbox.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The conversation is in the inbox.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - message_other
  /users/{id}/conversation/read:
    servers: []
    put:
      operationId: setConversationReadPosition
      summary: Advances the viewer's read position. It never moves back.
      security:
        - bearerAuth: []
      x-rate-limit: none
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ConversationReadInput'
      responses:
        '204':
          description: The position is stored.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - message_other
  /users/{id}/conversation/messages:
    servers: []
    get:
      operationId: listMessages
      summary: Lists the 20 messages after a message number, in ascending order.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - name: after
          in: query
          schema:
            type: integer
            format: int32
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessagePage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - message_other
  /messages:
    servers: []
    post:
      operationId: sendMessage
      summary: Sends text, an image or both to a friend.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MessageInput'
      responses:
        '201':
          description: The message.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - message_other
  /messages/{id}:
    servers: []
    get:
      operationId: getMessage
      summary: Returns a message that the viewer sent or received.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The message.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Message'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - message_other
  /message-search:
    servers: []
    get:
      operationId: searchMessages
      summary: Searches all of the viewer's conversations, newest match first.
      security:
        - bearerAuth: []
      parameters:
        - name: q
          in: query
          required: true
          schema:
            type: string
          x-oapi-codegen-extra-tags:
            validate: min=2,max=100
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MessageMatchPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - message_other
  /reports:
    servers: []
    post:
      operationId: createReport
      summary: Reports content that the viewer can read. Each user can report a target once.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ReportInput'
      responses:
        '201':
          description: The report.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Report'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - moderation_other
  /moderation-cases:
    servers: []
    get:
      operationId: listModerationCases
      summary: Lists reported or hidden content, one item per target, most recently changed first.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - name: filter
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/ModerationCaseFilter'
          x-oapi-codegen-extra-tags:
            validate: enum
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ModerationCasePage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - moderation_other
  /moderation-decisions:
    servers: []
    post:
      operationId: moderateContent
      summary: Hides or restores content, or closes its open reports.
      security:
        - bearerAuth: []
      x-role: moderator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ModerationDecisionInput'
      responses:
        '204':
          description: The decision is applied.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - moderation_other
  /bans:
    servers: []
    get:
      operationId: listBans
      summary: Lists the bans in force, newest first.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BanPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - moderation_other
  /users/{id}/ban:
    servers: []
    put:
      operationId: banUser
      summary: Bans a user and revokes their sessions. It replaces an earlier ban.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BanInput'
      responses:
        '204':
          description: The user is banned.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - moderation_other
    delete:
      operationId: liftBan
      summary: Ends a user's ban.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The user can sign in.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - moderation_other
  /blocked-terms:
    servers: []
    get:
      operationId: getBlockedTerms
      summary: Returns the words and phrases that members cannot write.
      security:
        - bearerAuth: []
      x-role: moderator
      responses:
        '200':
          description: The list.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockedTermList'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - moderation_other
    put:
      operationId: updateBlockedTerms
      summary: Adds and removes blocked terms.
      security:
        - bearerAuth: []
      x-role: moderator
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BlockedTermChanges'
      responses:
        '204':
          description: The list is updated.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - moderation_other
  /audit-entries:
    servers: []
    get:
      operationId: listAuditEntries
      summary: Lists the moderators' writes, newest first.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/AuditEntryPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - moderation_other
  /notifications:
    servers: []
    get:
      operationId: listNotifications
      summary: Lists the viewer's notifications, newest first.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
  /notifications/{id}:
    servers: []
    get:
      operationId: getNotification
      summary: Returns one of the viewer's notifications.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The notification.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Notification'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
  /notifications/{id}/read:
    servers: []
    put:
      operationId: markNotificationRead
      summary: Marks one notification as read.
      security:
        - bearerAuth: []
      x-rate-limit: none
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The notification is not unread.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
  /notification-reads:
    servers: []
    put:
      operationId: markAllNotificationsRead
      summary: Marks every notification as read.
      security:
        - bearerAuth: []
      responses:
        '204':
          description: No notification is unread.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
  /unread-notification-count:
    servers: []
    get:
      operationId: countUnreadNotifications
      summary: Counts the viewer's unread notifications.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The count.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UnreadNotificationCount'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
  /notification-preferences:
    servers: []
    get:
      operationId: getNotificationPreferences
      summary: Returns the types that the viewer has turned off.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The preferences.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NotificationPreferences'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
    put:
      operationId: setNotificationPreference
      summary: Turns one type on or off.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/NotificationPreferenceInput'
      responses:
        '204':
          description: The preference is stored.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
  /push-relay:
    servers: []
    get:
      operationId: getPushRelayStatus
      summary: Tells whether the operator has configured a push relay.
      security:
        - bearerAuth: []
      responses:
        '200':
          description: The status.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushRelayStatus'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
  /push-token:
    servers: []
    put:
      operationId: registerPushToken
      summary: Sets the device token of the current session. It is removed with the session.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushTokenInput'
      responses:
        '204':
          description: The token is stored.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - notification_other
  /me/point-entries:
    servers: []
    get:
      operationId: listPointEntries
      summary: Lists the viewer's ledger, newest first.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PointEntryPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - points_other
  /users/{id}/point-grants:
    servers: []
    post:
      operationId: grantPoints
      summary: Adds points to a user's balance, or removes them with a negative amount.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PointGrantInput'
      responses:
        '204':
          description: The entry is in the ledger.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - points_other
  /predictions:
    servers: []
    get:
      operationId: listPredictedMatches
      summary: Lists the matches on which the viewer has a pick, latest pick first.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MatchPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - prediction_other
    post:
      operationId: savePrediction
      summary: Sets the viewer's pick on a match that has not started.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PredictionInput'
      responses:
        '201':
          description: The prediction.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Prediction'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - prediction_other
  /matches/{id}/prediction-split:
    servers: []
    get:
      operationId: getPredictionSplit
      summary: Counts the picks for each outcome. The counts are 0 while the match accepts picks.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The counts.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PredictionSplit'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - prediction_other
  /prediction-leaderboard:
    servers: []
    get:
      operationId: listPredictionLeaders
      summary: Lists users by their prediction points.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: scope
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/LeaderboardScope'
          x-oapi-codegen-extra-tags:
            validate: enum
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/LeaderboardPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - prediction_other
  /user-lookup:
    servers: []
    get:
      operationId: findUserByName
      summary: Returns the user with a username, compared as at sign-in.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: username
          in: query
          required: true
          schema:
            type: string
      responses:
        '200':
          description: The user.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserSummary'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - profile_other
  /users/{id}:
    servers: []
    get:
      operationId: getProfile
      summary: Returns the header of a profile.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The profile.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Profile'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - profile_other
  /users/{id}/details:
    servers: []
    get:
      operationId: getProfileDetails
      summary: Returns a profile's gear and favourites.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The details.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileDetails'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - profile_other
  /users/{id}/story:
    servers: []
    get:
      operationId: getProfileStory
      summary: Returns a user's activity and milestones by year.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The story.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ProfileStory'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - profile_other
  /users/{id}/shared-history:
    servers: []
    get:
      operationId: getSharedHistory
      summary: Returns what the viewer and another user have done together.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The history.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SharedHistory'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - profile_other
  /users/{id}/posts:
    servers: []
    get:
      operationId: listUserPosts
      summary: Lists a user's posts, newest first.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/UserPostPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - profile_other
  /users/{id}/beers:
    servers: []
    post:
      operationId: buyBeer
      summary: Gives a user a beer. It is free, once per pair and UTC day.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/IdempotencyKey'
      responses:
        '204':
          description: The beer is recorded.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - profile_other
  /me/profile:
    servers: []
    put:
      operationId: updateProfile
      summary: Replaces the viewer's avatar, bio, gear and favourites.
      security:
        - bearerAuth: []
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ProfileInput'
      responses:
        '204':
          description: The profile is stored.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - profile_other
  /favourite-options:
    servers: []
    get:
      operationId: listFavouriteOptions
      summary: Lists what can be a favourite of one kind, by name. Games are free text and have no options.
      security:
        - bearerAuth: []
      parameters:
        - name: kind
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/FavouriteKind'
          x-oapi-codegen-extra-tags:
            validate: enum
        - name: q
          in: query
          schema:
            type: string
          x-oapi-codegen-extra-tags:
            validate: omitnil,max=100
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/FavouritePage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - profile_other
  /ws:
    servers: []
    get:
      operationId: openRealtimeSocket
      summary: Opens a WebSocket whose messages are RealtimeEvent objects. Guests get public events only.
      security:
        - {}
        - bearerAuth: []
      responses:
        '101':
          description: The socket is open.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - realtime_other
  /search:
    servers: []
    get:
      operationId: searchContent
      summary: Finds the rows of one type that have every word of a query. Users come by name, the rest newest first.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - name: type
          in: query
          required: true
          schema:
            $ref: '#/components/schemas/SearchType'
          x-oapi-codegen-extra-tags:
            validate: enum
        - name: q
          in: query
          required: true
          schema:
            type: string
            minLength: 2
            maxLength: 100
        - name: authorId
          in: query
          description: Applies to every type but users.
          schema:
            type: string
            format: uuid
        - name: sectionId
          in: query
          description: Applies to topics and posts.
          schema:
            type: string
            format: uuid
        - name: year
          in: query
          description: A UTC year. Applies to every type but users.
          schema:
            type: integer
            format: int32
          x-oapi-codegen-extra-tags:
            validate: omitnil,min=1970,max=9000
        - $ref: '#/components/parameters/After'
      responses:
        '200':
          description: One page.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/SearchResultPage'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - search_other
  /shop/items:
    servers: []
    get:
      operationId: listShopItems
      summary: Lists the items on sale and those that the viewer owns. Moderators see every item.
      security:
        - {}
        - bearerAuth: []
      responses:
        '200':
          description: The items by ascending price.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShopItemList'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - shop_other
    post:
      operationId: createShopItem
      summary: Adds an item. There is at most one gold nickname.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShopItemInput'
      responses:
        '201':
          description: The item.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ShopItem'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - shop_other
  /shop/items/{id}:
    servers: []
    put:
      operationId: updateShopItem
      summary: Replaces an item's fields. Its kind cannot change.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ShopItemInput'
      responses:
        '204':
          description: The item is stored.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - shop_other
  /shop/items/{id}/equipment:
    servers: []
    put:
      operationId: equipShopItem
      summary: Shows an owned hat or cover in place of the current one.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The item is equipped.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - shop_other
    delete:
      operationId: unequipShopItem
      summary: Stops showing a hat or cover.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The item is not equipped.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - shop_other
  /shop/buy:
    servers: []
    post:
      operationId: buyItem
      summary: Debits the price, records the purchase and equips the item in one transaction.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/IdempotencyKey'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PurchaseInput'
      responses:
        '200':
          description: The balance after the purchase.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PurchaseResult'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - shop_other
  /tournaments/{id}/rules:
    servers: []
    put:
      operationId: setTournamentRules
      summary: Opens an upcoming tournament for sign-up, or replaces its rules.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - $ref: '#/components/parameters/EsportRevision'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TournamentRules'
      responses:
        '204':
          description: The rules are stored.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - tournament_other
  /tournaments/{id}/entries:
    servers: []
    get:
      operationId: listTournamentEntries
      summary: Lists the signed-up teams by seed.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: All entries.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/TournamentEntryList'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - tournament_other
  /tournaments/{id}/entries/{teamId}:
    servers: []
    put:
      operationId: signUpForTournament
      summary: Signs up a team that the viewer captains, or renews its roster snapshot.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - name: teamId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '204':
          description: The team is signed up.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - tournament_other
    delete:
      operationId: withdrawFromTournament
      summary: Withdraws a team that the viewer captains before the start.
      security:
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
        - name: teamId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '204':
          description: The team is not signed up.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - tournament_other
  /tournaments/{id}/seeds:
    servers: []
    put:
      operationId: setTournamentSeeds
      summary: Orders the signed-up teams before the start.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      requestBody:
        required: true
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TournamentSeedsInput'
      responses:
        '204':
          description: The seeds are stored.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - tournament_other
  /tournaments/{id}/seeds/{teamId}:
    servers: []
    delete:
      operationId: removeTournamentEntry
      summary: Removes any team before the start.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
        - name: teamId
          in: path
          required: true
          schema:
            type: string
            format: uuid
      responses:
        '204':
          description: The team is not signed up.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - tournament_other
  /tournaments/{id}/start:
    servers: []
    post:
      operationId: startTournament
      summary: Closes sign-up and schedules the first matches.
      security:
        - bearerAuth: []
      x-role: moderator
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '204':
          description: The tournament is live.
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - tournament_other
  /tournaments/{id}/bracket:
    servers: []
    get:
      operationId: getTournamentBracket
      summary: Returns the bracket. Before the start it follows the current seeds and has no matches.
      security:
        - {}
        - bearerAuth: []
      parameters:
        - $ref: '#/components/parameters/PathID'
      responses:
        '200':
          description: The bracket, which has no nodes with fewer than two teams.
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Bracket'
        default:
          $ref: '#/components/responses/ErrorResponse'
      tags:
        - tournament_other
components:
  securitySchemes:
    bearerAuth:
      type: http
      scheme: bearer
      bearerFormat: JWT
  parameters:
    PathID:
      name: id
      in: path
      required: true
      schema:
        type: string
        format: uuid
    After:
      name: after
      in: query
      description: The nextCursor of the previous page.
      schema:
        type: string
    IdempotencyKey:
      name: Idempotency-Key
      in: header
      description: A retry with the same key returns the first result and writes nothing.
      schema:
        type: string
        maxLength: 200
    EsportRevision:
      name: revision
      in: query
      required: true
      description: The revision on which the edit is based. Any but the current one is refused with edit_conflict.
      schema:
        type: integer
        format: int32
    MemoryYear:
      name: year
      in: query
      description: Absent for all years.
      schema:
        type: integer
        format: int32
    UploadFileName:
      name: fileName
      in: query
      required: true
      schema:
        type: string
      x-oapi-codegen-extra-tags:
        validate: notblank,max=255
  responses:
    ErrorResponse:
      description: The request failed.
      content:
        application/json:
          schema:
            $ref: '#/components/schemas/ErrorBody'
  schemas:
    ErrorBody:
      type: object
      required:
        - code
        - message
      properties:
        code:
          type: string
          description: A stable identifier for programs.
        message:
          type: string
          description: Text for the user.
        fields:
          type: object
          description: Text for the user, by request field name.
          additionalProperties:
            type: string
        retryAfter:
          type: integer
          description: Seconds until a retry can succeed.
    TeamColor:
      type: string
      enum:
        - blue
        - ember
        - slate
        - violet
        - teal
        - amber
        - green
        - crimson
    TeamLabel:
      type: object
      required:
        - id
        - name
        - color
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        color:
          $ref: '#/components/schemas/TeamColor'
    UserSummary:
      type: object
      description: What is needed to draw a user's avatar and nickname.
      required:
        - id
        - username
        - goldNick
        - isDeleted
      properties:
        id:
          type: string
          format: uuid
        username:
          type: string
        avatarUrl:
          type: string
        hatUrl:
          type: string
        goldNick:
          type: boolean
        isDeleted:
          type: boolean
        team:
          $ref: '#/components/schemas/TeamLabel'
    Image:
      type: object
      required:
        - id
        - url
        - thumbnailUrl
        - width
        - height
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
        thumbnailUrl:
          type: string
        width:
          type: integer
          format: int32
        height:
          type: integer
          format: int32
    MarkupNode:
      type: object
      description: A body is a list of block nodes (paragraph, quote, spoiler, list, code, image). A paragraph holds inline nodes (text, smiley, mention, link), a list holds listItem nodes, and quote, spoiler and listItem hold block nodes.
      x-go-type: markup.Node
      x-go-type-import:
        path: homespawn/internal/markup
      required:
        - type
      properties:
        type:
          type: string
          enum:
            - paragraph
            - quote
            - spoiler
            - list
            - listItem
            - code
            - image
            - text
            - smiley
            - mention
            - link
        text:
          type: string
        bold:
          type: boolean
        italic:
          type: boolean
        underline:
          type: boolean
        strike:
          type: boolean
        emoji:
          type: string
          description: The character that a smiley's text stands for.
        url:
          type: string
        username:
          type: string
          description: The mentioned or quoted user.
        postId:
          type: string
          format: uuid
          description: The source of a quote.
        ordered:
          type: boolean
        children:
          type: array
          items:
            $ref: '#/components/schemas/MarkupNode'
    AccountOptions:
      type: object
      required:
        - isMailAvailable
      properties:
        isMailAvailable:
          type: boolean
    RegistrationInput:
      type: object
      required:
        - username
        - email
        - password
        - acceptsTerms
      properties:
        username:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=200
        email:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=254
        password:
          type: string
          x-oapi-codegen-extra-tags:
            validate: min=8,max=200
        acceptsTerms:
          type: boolean
    Registration:
      type: object
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
    RegistrationConfirmationInput:
      type: object
      required:
        - code
      properties:
        code:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=40
        deviceName:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=200
    PasswordResetInput:
      type: object
      required:
        - username
      properties:
        username:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=200
    PasswordResetConfirmationInput:
      type: object
      required:
        - username
        - code
        - newPassword
      properties:
        username:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=200
        code:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=40
        newPassword:
          type: string
          x-oapi-codegen-extra-tags:
            validate: min=8,max=200
        deviceName:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=200
    PasswordChangeInput:
      type: object
      required:
        - password
        - newPassword
      properties:
        password:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required,max=4096
        newPassword:
          type: string
          x-oapi-codegen-extra-tags:
            validate: min=8,max=200
    OwnEmail:
      type: object
      required:
        - isVerified
      properties:
        email:
          type: string
        isVerified:
          type: boolean
    EmailChangeInput:
      type: object
      required:
        - email
        - password
      properties:
        email:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=254
        password:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required,max=4096
    EmailConfirmationInput:
      type: object
      required:
        - code
      properties:
        code:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=40
    AccountExport:
      type: object
      additionalProperties:
        type: array
        items:
          type: object
        x-go-type: json.RawMessage
    DeletedContentPolicy:
      type: string
      enum:
        - anonymize
        - erase
    AccountDeletionInput:
      type: object
      required:
        - password
        - contentPolicy
      properties:
        password:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required,max=4096
        contentPolicy:
          allOf:
            - $ref: '#/components/schemas/DeletedContentPolicy'
          x-oapi-codegen-extra-tags:
            validate: enum
    UserRole:
      type: string
      enum:
        - member
        - captain
        - moderator
    CurrentUser:
      type: object
      required:
        - id
        - username
        - legacy
        - points
        - role
        - goldNick
      properties:
        id:
          type: string
          format: uuid
        username:
          type: string
        legacy:
          type: boolean
        points:
          type: integer
          format: int32
        role:
          $ref: '#/components/schemas/UserRole'
        avatarUrl:
          type: string
        hatUrl:
          type: string
        goldNick:
          type: boolean
    SignInResult:
      type: object
      required:
        - token
        - user
      properties:
        token:
          type: string
        user:
          $ref: '#/components/schemas/CurrentUser'
    ArticleKind:
      type: string
      enum:
        - news
        - review
        - guide
    ArticleSummary:
      type: object
      required:
        - id
        - kind
        - title
        - summary
        - category
        - isPublished
        - listedAt
        - readingMinutes
        - commentCount
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ArticleKind'
        title:
          type: string
        summary:
          type: string
        category:
          type: string
        score:
          type: integer
          format: int32
          description: A review's score out of 100.
        cover:
          $ref: '#/components/schemas/Image'
        isPublished:
          type: boolean
        listedAt:
          type: string
          format: date-time
          description: The time of the first publication, or of the creation before that.
        readingMinutes:
          type: integer
          format: int32
        commentCount:
          type: integer
          format: int32
    Article:
      allOf:
        - $ref: '#/components/schemas/ArticleSummary'
        - type: object
          required:
            - author
            - body
            - bodyNodes
            - revision
          properties:
            author:
              $ref: '#/components/schemas/UserSummary'
            body:
              type: string
            bodyNodes:
              type: array
              items:
                $ref: '#/components/schemas/MarkupNode'
            revision:
              type: integer
              format: int32
    ArticleInput:
      type: object
      required:
        - kind
        - title
        - summary
        - category
        - body
        - isPublished
      properties:
        kind:
          allOf:
            - $ref: '#/components/schemas/ArticleKind'
          x-oapi-codegen-extra-tags:
            validate: enum
        title:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
        summary:
          type: string
          x-oapi-codegen-extra-tags:
            validate: max=300
        category:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=30
        body:
          type: string
          maxLength: 20000
        score:
          type: integer
          format: int32
          description: For reviews only. A published review must have one.
          x-oapi-codegen-extra-tags:
            validate: omitnil,min=0,max=100
        coverId:
          type: string
          format: uuid
        isPublished:
          type: boolean
    ArticleCategoryList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            type: string
    ArticlePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ArticleSummary'
        nextCursor:
          type: string
          nullable: true
    SignInInput:
      type: object
      required:
        - username
        - password
      properties:
        username:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=200
        password:
          type: string
          x-oapi-codegen-extra-tags:
            validate: required,max=4096
        deviceName:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=200
    DeviceSession:
      type: object
      required:
        - id
        - deviceName
        - createdAt
        - isCurrent
      properties:
        id:
          type: string
          format: uuid
        deviceName:
          type: string
        createdAt:
          type: string
          format: date-time
        isCurrent:
          type: boolean
    DeviceSessionPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/DeviceSession'
        nextCursor:
          type: string
          nullable: true
    Download:
      type: object
      required:
        - id
        - title
        - version
        - body
        - bodyNodes
        - url
        - releasedAt
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        version:
          type: string
        body:
          type: string
        bodyNodes:
          type: array
          items:
            $ref: '#/components/schemas/MarkupNode'
        url:
          type: string
          description: The address of the file or the external link.
        file:
          $ref: '#/components/schemas/StoredFile'
        releasedAt:
          type: string
          format: date-time
    DownloadPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Download'
        nextCursor:
          type: string
          nullable: true
    DownloadInput:
      type: object
      description: Exactly one of fileId and url is required.
      required:
        - title
      properties:
        title:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
        version:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=30
        body:
          type: string
          x-go-type-skip-optional-pointer: true
        fileId:
          type: string
          format: uuid
        url:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=2000
    GameServerStatus:
      type: string
      enum:
        - unknown
        - online
        - offline
    GameServer:
      type: object
      required:
        - id
        - title
        - description
        - address
        - status
        - game
        - mapName
        - playerCount
        - maxPlayerCount
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        description:
          type: string
        address:
          type: string
        status:
          $ref: '#/components/schemas/GameServerStatus'
        game:
          type: string
        mapName:
          type: string
        mapArtworkUrl:
          type: string
        playerCount:
          type: integer
          format: int32
        maxPlayerCount:
          type: integer
          format: int32
        checkedAt:
          type: string
          format: date-time
    GameServerPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/GameServer'
        nextCursor:
          type: string
          nullable: true
    GameServerInput:
      type: object
      required:
        - title
        - address
      properties:
        title:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
        description:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=300
        address:
          type: string
          description: A host with an optional port. The default is 27015.
          x-oapi-codegen-extra-tags:
            validate: notblank,max=300
    BookChapterSummary:
      type: object
      required:
        - id
        - position
        - title
      properties:
        id:
          type: string
          format: uuid
        position:
          type: integer
          format: int32
        title:
          type: string
    BookChapterPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/BookChapterSummary'
        nextCursor:
          type: string
          nullable: true
    BookChapter:
      type: object
      required:
        - id
        - position
        - title
        - body
        - bodyNodes
        - revision
      properties:
        id:
          type: string
          format: uuid
        position:
          type: integer
          format: int32
        title:
          type: string
        body:
          type: string
        bodyNodes:
          type: array
          items:
            $ref: '#/components/schemas/MarkupNode'
        revision:
          type: integer
          format: int32
        previous:
          $ref: '#/components/schemas/BookChapterSummary'
        next:
          $ref: '#/components/schemas/BookChapterSummary'
    BookChapterInput:
      type: object
      required:
        - title
        - body
      properties:
        title:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
        body:
          type: string
        position:
          type: integer
          format: int32
          description: The chapter number. Without it a new chapter is the last and an existing one stays.
          x-oapi-codegen-extra-tags:
            validate: omitempty,min=1
        revision:
          type: integer
          format: int32
          description: An update is refused unless it names the current value.
          x-go-type-skip-optional-pointer: true
    StoredFile:
      type: object
      description: An upload that is not an image.
      required:
        - id
        - url
        - name
        - byteCount
      properties:
        id:
          type: string
          format: uuid
        url:
          type: string
        name:
          type: string
        byteCount:
          type: integer
          format: int64
    Clan:
      type: object
      required:
        - id
        - team
        - description
        - memberCount
        - isInvited
        - isDisbanded
        - createdAt
      properties:
        id:
          type: string
          format: uuid
          description: The ID of the team.
        team:
          $ref: '#/components/schemas/Team'
        description:
          type: string
        memberCount:
          type: integer
          format: int32
        ownRole:
          $ref: '#/components/schemas/TeamRole'
        isInvited:
          type: boolean
          description: The viewer has an open invitation.
        isDisbanded:
          type: boolean
        createdAt:
          type: string
          format: date-time
    ClanPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Clan'
        nextCursor:
          type: string
          nullable: true
    OwnClanList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Clan'
    ClanDetail:
      type: object
      required:
        - clan
        - members
        - invitedUsers
      properties:
        clan:
          $ref: '#/components/schemas/Clan'
        members:
          type: array
          items:
            $ref: '#/components/schemas/TeamMember'
        invitedUsers:
          type: array
          items:
            $ref: '#/components/schemas/UserSummary'
          description: Empty unless the viewer is the captain.
        forumSectionId:
          type: string
          format: uuid
          description: Present for those who may read the section.
    ClanInput:
      type: object
      required:
        - name
        - tag
        - game
        - color
        - description
      properties:
        name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=60
        tag:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=10
        game:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=40
        color:
          allOf:
            - $ref: '#/components/schemas/TeamColor'
          x-oapi-codegen-extra-tags:
            validate: enum
        description:
          type: string
          x-oapi-codegen-extra-tags:
            validate: max=500
        logoId:
          type: string
          format: uuid
    ClanForum:
      type: object
      required:
        - sectionId
      properties:
        sectionId:
          type: string
          format: uuid
    ClanInvitationInput:
      type: object
      required:
        - username
      properties:
        username:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=200
    ClanCaptainInput:
      type: object
      required:
        - playerId
      properties:
        playerId:
          type: string
          format: uuid
    ClanChallengeStatus:
      type: string
      enum:
        - pending
        - expired
        - declined
        - accepted
        - reported
        - unanswered
        - disputed
        - finished
        - cancelled
    ClanChallenge:
      type: object
      required:
        - id
        - teamA
        - teamB
        - startsAt
        - bestOf
        - roundsPerHalf
        - status
        - revision
      properties:
        id:
          type: string
          format: uuid
        teamA:
          allOf:
            - $ref: '#/components/schemas/Team'
          description: The challenger.
        teamB:
          $ref: '#/components/schemas/Team'
        startsAt:
          type: string
          format: date-time
        bestOf:
          type: integer
          format: int32
        roundsPerHalf:
          type: integer
          format: int32
        status:
          $ref: '#/components/schemas/ClanChallengeStatus'
        captainSide:
          allOf:
            - $ref: '#/components/schemas/MatchSide'
          description: The side that the viewer captains.
        match:
          $ref: '#/components/schemas/Match'
        report:
          $ref: '#/components/schemas/ClanReport'
        revision:
          type: integer
          format: int32
          description: Incremented by each report.
    ClanChallengePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ClanChallenge'
        nextCursor:
          type: string
          nullable: true
    ClanChallengeInput:
      type: object
      required:
        - challengerId
        - opponentId
        - startsAt
        - bestOf
        - roundsPerHalf
      properties:
        challengerId:
          type: string
          format: uuid
        opponentId:
          type: string
          format: uuid
        startsAt:
          type: string
          format: date-time
        bestOf:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: oneof=1 2 3 5
        roundsPerHalf:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=1,max=30
    ClanReport:
      type: object
      required:
        - side
        - result
        - scoreA
        - scoreB
        - answerDueAt
        - disputeNote
      properties:
        side:
          $ref: '#/components/schemas/MatchSide'
        result:
          $ref: '#/components/schemas/MatchResultInput'
        scoreA:
          type: integer
          format: int32
        scoreB:
          type: integer
          format: int32
        screenshot:
          $ref: '#/components/schemas/Image'
        answerDueAt:
          type: string
          format: date-time
        disputeNote:
          type: string
    ClanReportInput:
      type: object
      required:
        - result
      properties:
        result:
          $ref: '#/components/schemas/MatchResultInput'
        screenshotId:
          type: string
          format: uuid
          description: Required unless the match was forfeited or not played.
    ClanDisputeInput:
      type: object
      required:
        - note
      properties:
        note:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=500
    Team:
      type: object
      required:
        - id
        - name
        - tag
        - game
        - color
        - revision
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        tag:
          type: string
        game:
          type: string
        color:
          $ref: '#/components/schemas/TeamColor'
        logoId:
          type: string
          format: uuid
        logoUrl:
          type: string
        revision:
          type: integer
          format: int32
    TeamRole:
      type: string
      enum:
        - captain
        - player
        - substitute
        - coach
    Player:
      type: object
      required:
        - id
        - nickname
        - country
        - revision
      properties:
        id:
          type: string
          format: uuid
        nickname:
          type: string
        country:
          type: string
        user:
          $ref: '#/components/schemas/UserSummary'
        team:
          $ref: '#/components/schemas/Team'
        revision:
          type: integer
          format: int32
    TeamMember:
      type: object
      required:
        - id
        - team
        - player
        - role
        - fromDate
      properties:
        id:
          type: string
          format: uuid
        team:
          $ref: '#/components/schemas/Team'
        player:
          $ref: '#/components/schemas/Player'
        role:
          $ref: '#/components/schemas/TeamRole'
        fromDate:
          type: string
          format: date
        toDate:
          type: string
          format: date
          description: Exclusive. Absent on the current roster.
    MatchSide:
      type: string
      enum:
        - a
        - b
    TournamentLabel:
      type: object
      required:
        - id
        - name
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
    Prediction:
      type: object
      required:
        - matchId
        - pickA
        - pickB
        - pointsAwarded
        - isVoid
      properties:
        matchId:
          type: string
          format: uuid
        pickA:
          type: integer
          format: int32
        pickB:
          type: integer
          format: int32
        pointsAwarded:
          type: integer
          format: int32
          nullable: true
          description: Null until the pick is scored.
        isVoid:
          type: boolean
          description: The match was cancelled, or its teams or format changed.
    MatchStatus:
      type: string
      enum:
        - scheduled
        - live
        - finished
        - postponed
        - cancelled
    MapSide:
      type: string
      enum:
        - ct
        - t
    MapOutcome:
      type: string
      enum:
        - a
        - b
        - tied
        - in_progress
    MatchMap:
      type: object
      required:
        - mapName
        - roundsPerHalf
        - overtimeRoundsPerHalf
        - h1A
        - h1B
        - h2A
        - h2B
        - overtimeA
        - overtimeB
      properties:
        mapName:
          type: string
          description: Empty until the map is chosen.
          x-oapi-codegen-extra-tags:
            validate: max=40
        startingSideA:
          allOf:
            - $ref: '#/components/schemas/MapSide'
          x-oapi-codegen-extra-tags:
            validate: omitnil,enum
        roundsPerHalf:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=1,max=30
        overtimeRoundsPerHalf:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=1,max=15
        h1A:
          type: integer
          format: int32
        h1B:
          type: integer
          format: int32
        h2A:
          type: integer
          format: int32
        h2B:
          type: integer
          format: int32
        overtimeA:
          type: integer
          format: int32
          description: The total of all overtime periods.
        overtimeB:
          type: integer
          format: int32
        outcome:
          allOf:
            - $ref: '#/components/schemas/MapOutcome'
          readOnly: true
          x-go-type-skip-optional-pointer: true
    Match:
      type: object
      required:
        - id
        - teamA
        - teamB
        - stage
        - startsAt
        - bestOf
        - roundsPerHalf
        - overtimeRoundsPerHalf
        - allowsDraw
        - allowsAllRounds
        - isClanMatch
        - acceptsPicks
        - status
        - scoreA
        - scoreB
        - maps
        - completedMapCount
        - isDecided
        - canUndoRound
        - revision
      properties:
        id:
          type: string
          format: uuid
        teamA:
          $ref: '#/components/schemas/Team'
        teamB:
          $ref: '#/components/schemas/Team'
        tournament:
          $ref: '#/components/schemas/TournamentLabel'
        stage:
          type: string
        startsAt:
          type: string
          format: date-time
        bestOf:
          type: integer
          format: int32
        roundsPerHalf:
          type: integer
          format: int32
        overtimeRoundsPerHalf:
          type: integer
          format: int32
        allowsDraw:
          type: boolean
        allowsAllRounds:
          type: boolean
        isClanMatch:
          type: boolean
        winner:
          $ref: '#/components/schemas/MatchSide'
        forfeitedBy:
          $ref: '#/components/schemas/MatchSide'
        acceptsPicks:
          type: boolean
        ownPrediction:
          $ref: '#/components/schemas/Prediction'
        status:
          $ref: '#/components/schemas/MatchStatus'
        scoreA:
          type: integer
          format: int32
          description: Maps won, or rounds in a best of 1.
        scoreB:
          type: integer
          format: int32
        maps:
          type: array
          items:
            $ref: '#/components/schemas/MatchMap'
        completedMapCount:
          type: integer
          format: int32
        isDecided:
          type: boolean
          description: The map scores allow the match to finish.
        canUndoRound:
          type: boolean
        revision:
          type: integer
          format: int32
    MatchResultInput:
      type: object
      required:
        - status
        - maps
      properties:
        status:
          allOf:
            - $ref: '#/components/schemas/MatchStatus'
          x-oapi-codegen-extra-tags:
            validate: enum
        forfeitedBy:
          allOf:
            - $ref: '#/components/schemas/MatchSide'
          x-oapi-codegen-extra-tags:
            validate: omitnil,enum
        maps:
          type: array
          items:
            $ref: '#/components/schemas/MatchMap'
          x-oapi-codegen-extra-tags:
            validate: max=5,dive
    Comment:
      type: object
      required:
        - id
        - targetType
        - targetId
        - author
        - body
        - bodyNodes
        - plainText
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        targetType:
          type: string
        targetId:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/UserSummary'
        body:
          type: string
        bodyNodes:
          type: array
          items:
            $ref: '#/components/schemas/MarkupNode'
        plainText:
          type: string
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
    CommentPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Comment'
        nextCursor:
          type: string
          nullable: true
    CommentInput:
      type: object
      required:
        - targetType
        - targetId
        - body
      properties:
        targetType:
          type: string
        targetId:
          type: string
          format: uuid
        body:
          type: string
    CommentUpdateInput:
      type: object
      required:
        - body
      properties:
        body:
          type: string
    TeamPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Team'
        nextCursor:
          type: string
          nullable: true
    TeamInput:
      type: object
      required:
        - name
        - tag
        - game
        - color
      properties:
        name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=60
        tag:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=10
        game:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=40
        color:
          allOf:
            - $ref: '#/components/schemas/TeamColor'
          x-oapi-codegen-extra-tags:
            validate: enum
        logoId:
          type: string
          format: uuid
    TeamDetail:
      type: object
      required:
        - team
        - members
        - mapRecords
        - rankingHistory
        - recentForm
      properties:
        team:
          $ref: '#/components/schemas/Team'
        members:
          type: array
          items:
            $ref: '#/components/schemas/TeamMember'
          description: The lineup history, oldest first.
        mapRecords:
          type: array
          items:
            $ref: '#/components/schemas/TeamMapRecord'
        rankingHistory:
          type: array
          items:
            $ref: '#/components/schemas/RankingHistoryEntry'
          description: Up to 12 periods, oldest first.
        recentForm:
          type: array
          items:
            $ref: '#/components/schemas/FormResult'
    TeamMemberRoleInput:
      type: object
      required:
        - playerId
        - role
      properties:
        playerId:
          type: string
          format: uuid
        role:
          allOf:
            - $ref: '#/components/schemas/TeamRole'
          x-oapi-codegen-extra-tags:
            validate: enum
    TeamMapRecord:
      type: object
      required:
        - team
        - mapName
        - playedCount
        - winCount
      properties:
        team:
          $ref: '#/components/schemas/Team'
        mapName:
          type: string
        playedCount:
          type: integer
          format: int32
        winCount:
          type: integer
          format: int32
    FormResult:
      type: string
      enum:
        - win
        - draw
        - loss
    PlayerPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Player'
        nextCursor:
          type: string
          nullable: true
    PlayerInput:
      type: object
      required:
        - nickname
        - country
        - username
      properties:
        nickname:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=60
        country:
          type: string
          x-oapi-codegen-extra-tags:
            validate: max=60
        username:
          type: string
          description: The linked user. Empty for none.
          x-oapi-codegen-extra-tags:
            validate: max=200
    PlayerDetail:
      type: object
      required:
        - player
        - memberships
        - transfers
      properties:
        player:
          $ref: '#/components/schemas/Player'
        memberships:
          type: array
          items:
            $ref: '#/components/schemas/TeamMember'
        transfers:
          type: array
          items:
            $ref: '#/components/schemas/Transfer'
    Transfer:
      type: object
      required:
        - id
        - player
        - role
        - date
        - revision
      properties:
        id:
          type: string
          format: uuid
        player:
          $ref: '#/components/schemas/Player'
        fromTeam:
          $ref: '#/components/schemas/Team'
        toTeam:
          $ref: '#/components/schemas/Team'
        role:
          $ref: '#/components/schemas/TeamRole'
        date:
          type: string
          format: date
        revision:
          type: integer
          format: int32
    TransferPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Transfer'
        nextCursor:
          type: string
          nullable: true
    TransferInput:
      type: object
      required:
        - playerId
        - role
        - date
      properties:
        playerId:
          type: string
          format: uuid
        fromTeamId:
          type: string
          format: uuid
        toTeamId:
          type: string
          format: uuid
        role:
          allOf:
            - $ref: '#/components/schemas/TeamRole'
          x-oapi-codegen-extra-tags:
            validate: enum
        date:
          type: string
          format: date
    GameMap:
      type: object
      required:
        - id
        - name
        - revision
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        artworkId:
          type: string
          format: uuid
        artworkUrl:
          type: string
        revision:
          type: integer
          format: int32
    GameMapList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/GameMap'
        nextCursor:
          type: string
          nullable: true
          description: Always null.
    GameMapInput:
      type: object
      required:
        - name
      properties:
        name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=40
        artworkId:
          type: string
          format: uuid
    GameMapDetail:
      type: object
      required:
        - map
        - playedCount
        - overtimeCount
        - ctRoundCount
        - tRoundCount
        - topTeams
      properties:
        map:
          $ref: '#/components/schemas/GameMap'
        playedCount:
          type: integer
          format: int32
        overtimeCount:
          type: integer
          format: int32
        ctRoundCount:
          type: integer
          format: int32
          description: Regulation rounds won by the CT side.
        tRoundCount:
          type: integer
          format: int32
        topTeams:
          type: array
          items:
            $ref: '#/components/schemas/TeamMapRecord'
    Ranking:
      type: object
      required:
        - id
        - game
        - region
        - period
        - entries
        - revision
      properties:
        id:
          type: string
          format: uuid
        game:
          type: string
        region:
          type: string
        period:
          type: string
          description: A month as YYYY-MM.
        entries:
          type: array
          items:
            $ref: '#/components/schemas/RankingEntry'
        revision:
          type: integer
          format: int32
    RankingEntry:
      type: object
      required:
        - team
        - position
        - rating
        - recentForm
      properties:
        team:
          $ref: '#/components/schemas/Team'
        position:
          type: integer
          format: int32
        previousPosition:
          type: integer
          format: int32
          description: Absent when the previous period lacks the team.
        rating:
          type: integer
          format: int32
        recentForm:
          type: array
          items:
            $ref: '#/components/schemas/FormResult'
          description: The last five results up to the end of the period, oldest first.
    RankingHistoryEntry:
      type: object
      required:
        - region
        - period
        - position
        - rating
      properties:
        region:
          type: string
        period:
          type: string
        position:
          type: integer
          format: int32
        rating:
          type: integer
          format: int32
    RankingSelection:
      type: object
      description: Empty when no ranking exists.
      properties:
        ranking:
          $ref: '#/components/schemas/Ranking'
        games:
          type: array
          items:
            type: string
        regions:
          type: array
          items:
            type: string
        periods:
          type: array
          items:
            type: string
        leaderLineup:
          type: array
          items:
            $ref: '#/components/schemas/TeamMember'
        leaderHistory:
          type: array
          items:
            $ref: '#/components/schemas/RankingHistoryEntry'
    RankingInput:
      type: object
      required:
        - game
        - region
        - period
        - entries
      properties:
        game:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=40
        region:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=40
        period:
          type: string
          description: A month as YYYY-MM.
        entries:
          type: array
          items:
            $ref: '#/components/schemas/RankingEntryInput'
          description: Positions follow the ratings, and this order among equal ones.
          x-oapi-codegen-extra-tags:
            validate: max=50,dive
    RankingEntryInput:
      type: object
      required:
        - teamId
        - rating
      properties:
        teamId:
          type: string
          format: uuid
        rating:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=0,max=1000000
    TournamentStatus:
      type: string
      enum:
        - upcoming
        - live
        - finished
    Tournament:
      type: object
      required:
        - id
        - name
        - game
        - status
        - format
        - location
        - startsAt
        - teamCount
        - revision
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        game:
          type: string
        status:
          $ref: '#/components/schemas/TournamentStatus'
        format:
          type: string
        location:
          type: string
        startsAt:
          type: string
          format: date-time
        coverId:
          type: string
          format: uuid
        coverUrl:
          type: string
        teamCount:
          type: integer
          format: int32
          description: The number of signed-up teams.
        rules:
          allOf:
            - $ref: '#/components/schemas/TournamentRules'
          description: Present when the tournament has a sign-up and a bracket, which then decides its status.
        revision:
          type: integer
          format: int32
    BracketFormat:
      type: string
      enum:
        - single_elimination
        - double_elimination
        - round_robin
    TournamentRules:
      type: object
      required:
        - format
        - capacity
        - signUpEndsAt
        - bestOf
        - finalBestOf
        - roundsPerHalf
        - roundIntervalMinutes
        - championPoints
      properties:
        format:
          allOf:
            - $ref: '#/components/schemas/BracketFormat'
          x-oapi-codegen-extra-tags:
            validate: enum
        capacity:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=2,max=64
        signUpEndsAt:
          type: string
          format: date-time
        bestOf:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: oneof=1 3 5
        finalBestOf:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: oneof=1 3 5
        roundsPerHalf:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=1,max=30
        roundIntervalMinutes:
          type: integer
          format: int32
          description: The planned time between two rounds of the bracket.
          x-oapi-codegen-extra-tags:
            validate: min=15,max=20160
        championPoints:
          type: integer
          format: int32
          description: For each player of the champion. Rank 2 gets half, and rank 3 a quarter.
          x-oapi-codegen-extra-tags:
            validate: min=0,max=10000
    TournamentPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Tournament'
        nextCursor:
          type: string
          nullable: true
    TournamentInput:
      type: object
      required:
        - name
        - game
        - status
        - format
        - location
        - startsAt
      properties:
        name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
        game:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=40
        status:
          allOf:
            - $ref: '#/components/schemas/TournamentStatus'
          x-oapi-codegen-extra-tags:
            validate: enum
        format:
          type: string
          x-oapi-codegen-extra-tags:
            validate: max=60
        location:
          type: string
          x-oapi-codegen-extra-tags:
            validate: max=100
        startsAt:
          type: string
          format: date-time
        coverId:
          type: string
          format: uuid
    TournamentStatistics:
      type: object
      required:
        - matchCount
        - mapCount
        - roundCount
        - overtimeCount
        - maps
        - teams
      properties:
        matchCount:
          type: integer
          format: int32
        mapCount:
          type: integer
          format: int32
        roundCount:
          type: integer
          format: int32
        overtimeCount:
          type: integer
          format: int32
        maps:
          type: array
          items:
            $ref: '#/components/schemas/TournamentMapCount'
        teams:
          type: array
          items:
            $ref: '#/components/schemas/TournamentTeamRecord'
    TournamentMapCount:
      type: object
      required:
        - mapName
        - playedCount
      properties:
        mapName:
          type: string
        playedCount:
          type: integer
          format: int32
    TournamentTeamRecord:
      type: object
      required:
        - team
        - winCount
        - drawCount
        - lossCount
        - roundDifference
      properties:
        team:
          $ref: '#/components/schemas/Team'
        winCount:
          type: integer
          format: int32
        drawCount:
          type: integer
          format: int32
        lossCount:
          type: integer
          format: int32
        roundDifference:
          type: integer
          format: int32
    MatchScore:
      type: object
      description: The fields of a Match that a round changes.
      required:
        - id
        - status
        - scoreA
        - scoreB
        - maps
        - completedMapCount
        - isDecided
        - canUndoRound
        - revision
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/MatchStatus'
        scoreA:
          type: integer
          format: int32
          description: Maps won, or rounds in a best of 1.
        scoreB:
          type: integer
          format: int32
        maps:
          type: array
          items:
            $ref: '#/components/schemas/MatchMap'
        completedMapCount:
          type: integer
          format: int32
        isDecided:
          type: boolean
          description: The map scores allow the match to finish.
        canUndoRound:
          type: boolean
        revision:
          type: integer
          format: int32
    MatchUpdateEvent:
      type: object
      description: The data of the match:update event.
      required:
        - score
        - isScoreOnly
      properties:
        score:
          $ref: '#/components/schemas/MatchScore'
        isScoreOnly:
          type: boolean
          description: When false, other fields may have changed too.
    MatchPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Match'
        nextCursor:
          type: string
          nullable: true
    MatchDetail:
      type: object
      required:
        - match
        - lineupA
        - lineupB
        - headToHead
      properties:
        match:
          $ref: '#/components/schemas/Match'
        lineupA:
          type: array
          items:
            $ref: '#/components/schemas/TeamMember'
        lineupB:
          type: array
          items:
            $ref: '#/components/schemas/TeamMember'
        rankA:
          type: integer
          format: int32
          description: The position in the latest ranking up to the month of the match.
        rankB:
          type: integer
          format: int32
        headToHead:
          $ref: '#/components/schemas/HeadToHead'
    HeadToHead:
      type: object
      description: The two teams' earlier finished matches.
      required:
        - winCountA
        - winCountB
        - drawCount
        - recentMatches
      properties:
        winCountA:
          type: integer
          format: int32
        winCountB:
          type: integer
          format: int32
        drawCount:
          type: integer
          format: int32
        recentMatches:
          type: array
          items:
            $ref: '#/components/schemas/Match'
    MatchInput:
      type: object
      required:
        - teamAId
        - teamBId
        - stage
        - startsAt
        - bestOf
        - roundsPerHalf
        - overtimeRoundsPerHalf
        - allowsDraw
        - allowsAllRounds
        - isClanMatch
      properties:
        teamAId:
          type: string
          format: uuid
          x-go-name: TeamAID
        teamBId:
          type: string
          format: uuid
          x-go-name: TeamBID
        tournamentId:
          type: string
          format: uuid
        stage:
          type: string
          x-oapi-codegen-extra-tags:
            validate: max=60
        startsAt:
          type: string
          format: date-time
        bestOf:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: oneof=1 2 3 5
        roundsPerHalf:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=1,max=30
        overtimeRoundsPerHalf:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=1,max=15
        allowsDraw:
          type: boolean
          description: A level map is complete without overtime.
        allowsAllRounds:
          type: boolean
          description: A map may continue after its winning round.
        isClanMatch:
          type: boolean
          description: Reported by captains. It takes no picks and allows all rounds.
    MatchRoundInput:
      type: object
      required:
        - winner
      properties:
        winner:
          allOf:
            - $ref: '#/components/schemas/MatchSide'
          x-oapi-codegen-extra-tags:
            validate: enum
    SectionKind:
      type: string
      enum:
        - general
        - game
        - keys
        - team
    Section:
      type: object
      required:
        - id
        - title
        - description
        - kind
        - order
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        description:
          type: string
        kind:
          $ref: '#/components/schemas/SectionKind'
        order:
          type: integer
          format: int32
        latestTopic:
          $ref: '#/components/schemas/Topic'
    SectionInput:
      type: object
      required:
        - title
        - description
        - kind
        - order
      properties:
        title:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
        description:
          type: string
          x-oapi-codegen-extra-tags:
            validate: max=300
        kind:
          allOf:
            - $ref: '#/components/schemas/SectionKind'
          x-oapi-codegen-extra-tags:
            validate: enum
        order:
          type: integer
          format: int32
    SectionList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Section'
        nextCursor:
          type: string
          nullable: true
          description: Always null.
    TopicFilter:
      type: string
      enum:
        - all
        - unread
        - following
        - mine
        - pinned
    Topic:
      type: object
      required:
        - id
        - sectionId
        - sectionTitle
        - title
        - author
        - postCount
        - replyCount
        - lastPostNumber
        - lastPostAt
        - createdAt
        - locked
        - pinned
        - isNew
        - isFollowed
        - unreadCount
        - firstUnreadPostNumber
      properties:
        id:
          type: string
          format: uuid
        sectionId:
          type: string
          format: uuid
        sectionTitle:
          type: string
        title:
          type: string
        author:
          $ref: '#/components/schemas/UserSummary'
        postCount:
          type: integer
          format: int32
        replyCount:
          type: integer
          format: int32
        lastPostNumber:
          type: integer
          format: int32
        lastPostAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
        locked:
          type: boolean
        pinned:
          type: boolean
        isNew:
          type: boolean
          description: The viewer is signed in and has never opened the topic.
        isFollowed:
          type: boolean
        unreadCount:
          type: integer
          format: int32
          description: Posts after the read position, counted up to 100. It is 0 for an unopened topic.
        firstUnreadPostNumber:
          type: integer
          format: int32
          description: Where the thread opens. It is 1 for an unopened topic, and the last post when all are read.
    TopicPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Topic'
        nextCursor:
          type: string
          nullable: true
    TopicInput:
      type: object
      required:
        - sectionId
        - title
        - body
      properties:
        sectionId:
          type: string
          format: uuid
        title:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
        body:
          type: string
          maxLength: 20000
        imageIds:
          type: array
          maxItems: 5
          items:
            type: string
            format: uuid
    TopicSettingsInput:
      type: object
      required:
        - sectionId
        - title
        - pinned
        - locked
      properties:
        sectionId:
          type: string
          format: uuid
        title:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
        pinned:
          type: boolean
        locked:
          type: boolean
    ReadPositionInput:
      type: object
      required:
        - postNumber
      properties:
        postNumber:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=1
    Post:
      type: object
      required:
        - id
        - topicId
        - postNumber
        - author
        - body
        - bodyNodes
        - plainText
        - images
        - reactions
        - ownReaction
        - createdAt
        - isDeleted
      properties:
        id:
          type: string
          format: uuid
        topicId:
          type: string
          format: uuid
        postNumber:
          type: integer
          format: int32
        author:
          $ref: '#/components/schemas/UserSummary'
        body:
          type: string
        bodyNodes:
          type: array
          items:
            $ref: '#/components/schemas/MarkupNode'
        plainText:
          type: string
          description: The body without markup and without quoted text.
        images:
          type: array
          items:
            $ref: '#/components/schemas/Image'
        reactions:
          type: array
          items:
            $ref: '#/components/schemas/ReactionCount'
        ownReaction:
          type: string
          nullable: true
          description: The viewer's ReactionKind.
        quotedPostId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
        isDeleted:
          type: boolean
          description: True for the placeholder of a deleted first post.
    PostPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Post'
        nextCursor:
          type: string
          nullable: true
    PostInput:
      type: object
      required:
        - topicId
        - body
      properties:
        topicId:
          type: string
          format: uuid
        body:
          type: string
          maxLength: 20000
        imageIds:
          type: array
          maxItems: 5
          items:
            type: string
            format: uuid
        quotedPostId:
          type: string
          format: uuid
    PostUpdateInput:
      type: object
      required:
        - body
      properties:
        body:
          type: string
          maxLength: 20000
        imageIds:
          type: array
          maxItems: 5
          items:
            type: string
            format: uuid
    ReactionKind:
      type: string
      enum:
        - thumb
        - laugh
        - fire
        - heart
        - gg
        - wow
        - sad
    ReactionCount:
      type: object
      required:
        - kind
        - count
      properties:
        kind:
          $ref: '#/components/schemas/ReactionKind'
        count:
          type: integer
          format: int32
    ReactionInput:
      type: object
      required:
        - kind
      properties:
        kind:
          allOf:
            - $ref: '#/components/schemas/ReactionKind'
          x-oapi-codegen-extra-tags:
            validate: enum
    ReactionState:
      type: object
      required:
        - reactions
        - ownReaction
      properties:
        reactions:
          type: array
          items:
            $ref: '#/components/schemas/ReactionCount'
        ownReaction:
          type: string
          nullable: true
          description: The viewer's ReactionKind.
    Reaction:
      type: object
      required:
        - user
        - kind
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        kind:
          $ref: '#/components/schemas/ReactionKind'
    ReactionPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Reaction'
        nextCursor:
          type: string
          nullable: true
    MarkupInput:
      type: object
      required:
        - body
      properties:
        body:
          type: string
          maxLength: 20000
    MarkupPreview:
      type: object
      required:
        - bodyNodes
        - plainText
      properties:
        bodyNodes:
          type: array
          items:
            $ref: '#/components/schemas/MarkupNode'
        plainText:
          type: string
    RelationshipStatus:
      type: string
      description: A block by the other user is not disclosed, and reads as none.
      enum:
        - none
        - self
        - request_sent
        - request_received
        - friends
        - blocked
    UserRelationship:
      type: object
      required:
        - status
      properties:
        status:
          $ref: '#/components/schemas/RelationshipStatus'
    RelatedUser:
      type: object
      required:
        - id
        - user
        - status
      properties:
        id:
          type: string
          format: uuid
          description: The user's ID.
        user:
          $ref: '#/components/schemas/UserSummary'
        status:
          $ref: '#/components/schemas/RelationshipStatus'
        adId:
          type: string
          format: uuid
          description: The marketplace ad that a request is about.
    RelatedUserPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/RelatedUser'
        nextCursor:
          type: string
          nullable: true
    FriendPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/UserSummary'
        nextCursor:
          type: string
          nullable: true
    GalleryKind:
      type: string
      enum:
        - gallery
        - memories
        - memoriam
    Gallery:
      type: object
      description: An album. One of kind memoriam is a memorial page, whose cover is the portrait.
      required:
        - id
        - kind
        - title
        - subtitle
        - body
        - bodyNodes
        - previewUrls
        - photoCount
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/GalleryKind'
        title:
          type: string
        subtitle:
          type: string
        body:
          type: string
        bodyNodes:
          type: array
          items:
            $ref: '#/components/schemas/MarkupNode'
        coverId:
          type: string
          format: uuid
        coverUrl:
          type: string
        previewUrls:
          type: array
          items:
            type: string
          description: Thumbnails of the first three photos.
        photoCount:
          type: integer
          format: int32
        createdAt:
          type: string
          format: date-time
    GalleryPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Gallery'
        nextCursor:
          type: string
          nullable: true
    GalleryInput:
      type: object
      description: An update cannot change the gallery's kind.
      required:
        - kind
        - title
      properties:
        kind:
          allOf:
            - $ref: '#/components/schemas/GalleryKind'
          x-oapi-codegen-extra-tags:
            validate: enum
        title:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
        subtitle:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=150
        body:
          type: string
          x-go-type-skip-optional-pointer: true
        coverId:
          type: string
          format: uuid
    Photo:
      type: object
      required:
        - id
        - galleryId
        - image
        - year
        - caption
      properties:
        id:
          type: string
          format: uuid
        galleryId:
          type: string
          format: uuid
        image:
          $ref: '#/components/schemas/Image'
        year:
          type: integer
          format: int32
        caption:
          type: string
    PhotoPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Photo'
        nextCursor:
          type: string
          nullable: true
    PhotoDetail:
      type: object
      required:
        - photo
        - galleryTitle
        - galleryKind
      properties:
        photo:
          $ref: '#/components/schemas/Photo'
        galleryTitle:
          type: string
        galleryKind:
          $ref: '#/components/schemas/GalleryKind'
        previousId:
          type: string
          format: uuid
        nextId:
          type: string
          format: uuid
    PhotoInput:
      type: object
      required:
        - year
      properties:
        year:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=1990,max=2100
        caption:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=300
    PhotoBatchInput:
      type: object
      required:
        - imageIds
        - year
      properties:
        imageIds:
          type: array
          items:
            type: string
            format: uuid
          x-oapi-codegen-extra-tags:
            validate: min=1,max=20,unique
        year:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=1990,max=2100
        caption:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=300
    PictureOfDay:
      type: object
      required:
        - date
        - photo
        - galleryTitle
      properties:
        date:
          type: string
          format: date
        photo:
          $ref: '#/components/schemas/Photo'
        galleryTitle:
          type: string
    PictureOfDayPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PictureOfDay'
        nextCursor:
          type: string
          nullable: true
    CurrentPictureOfDay:
      type: object
      properties:
        picture:
          $ref: '#/components/schemas/PictureOfDay'
    PictureOfDayInput:
      type: object
      required:
        - photoId
      properties:
        photoId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
    MemoryCounts:
      type: object
      required:
        - photoCount
        - demoCount
      properties:
        photoCount:
          type: integer
          format: int32
        demoCount:
          type: integer
          format: int32
    MemoryVideo:
      type: object
      required:
        - id
        - title
        - year
        - file
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        year:
          type: integer
          format: int32
        file:
          $ref: '#/components/schemas/StoredFile'
        posterId:
          type: string
          format: uuid
        posterUrl:
          type: string
    MemoryVideoPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/MemoryVideo'
        nextCursor:
          type: string
          nullable: true
    MemoryVideoInput:
      type: object
      required:
        - title
        - year
        - fileId
      properties:
        title:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
        year:
          type: integer
          format: int32
        fileId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        posterId:
          type: string
          format: uuid
    DemoSort:
      type: string
      enum:
        - title
        - map
        - date
    Demo:
      type: object
      required:
        - id
        - title
        - event
        - map
        - players
        - year
        - file
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        event:
          type: string
        map:
          type: string
        players:
          type: string
        year:
          type: integer
          format: int32
        playedOn:
          type: string
          format: date
        file:
          $ref: '#/components/schemas/StoredFile'
    DemoPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Demo'
        nextCursor:
          type: string
          nullable: true
    DemoInput:
      type: object
      required:
        - title
        - year
        - fileId
      properties:
        title:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
        event:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=150
        map:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=40
        players:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=500
        year:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=1990,max=2100
        playedOn:
          type: string
          format: date
          description: A day of year.
        fileId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
    UserTagTargetType:
      type: string
      enum:
        - photo
        - demo
    UserTag:
      type: object
      required:
        - id
        - user
        - isConfirmed
      properties:
        id:
          type: string
          format: uuid
        user:
          $ref: '#/components/schemas/UserSummary'
        isConfirmed:
          type: boolean
    UserTagPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/UserTag'
        nextCursor:
          type: string
          nullable: true
    UserTagInput:
      type: object
      required:
        - targetType
        - targetId
        - userId
      properties:
        targetType:
          allOf:
            - $ref: '#/components/schemas/UserTagTargetType'
          x-oapi-codegen-extra-tags:
            validate: enum
        targetId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        userId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
    TagSuggestion:
      type: object
      required:
        - id
        - suggester
        - targetType
        - targetId
        - title
        - year
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        suggester:
          $ref: '#/components/schemas/UserSummary'
        targetType:
          $ref: '#/components/schemas/UserTagTargetType'
        targetId:
          type: string
          format: uuid
        title:
          type: string
        year:
          type: integer
          format: int32
        thumbnailUrl:
          type: string
        createdAt:
          type: string
          format: date-time
    TagSuggestionPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/TagSuggestion'
        nextCursor:
          type: string
          nullable: true
    GuestbookEntry:
      type: object
      required:
        - id
        - profileId
        - author
        - body
        - bodyNodes
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        profileId:
          type: string
          format: uuid
        author:
          $ref: '#/components/schemas/UserSummary'
        body:
          type: string
        bodyNodes:
          type: array
          items:
            $ref: '#/components/schemas/MarkupNode'
        createdAt:
          type: string
          format: date-time
        editedAt:
          type: string
          format: date-time
    GuestbookEntryPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/GuestbookEntry'
        nextCursor:
          type: string
          nullable: true
    GuestbookEntryInput:
      type: object
      required:
        - body
      properties:
        body:
          type: string
    GuestbookVisibilityInput:
      type: object
      required:
        - isHidden
      properties:
        isHidden:
          type: boolean
    Faq:
      type: object
      required:
        - id
        - title
        - body
        - bodyNodes
        - position
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          description: The question.
        body:
          type: string
          description: The answer's markup.
        bodyNodes:
          type: array
          items:
            $ref: '#/components/schemas/MarkupNode'
        position:
          type: integer
          format: int32
    FaqInput:
      type: object
      required:
        - title
        - body
      properties:
        title:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
        body:
          type: string
          maxLength: 20000
        position:
          type: integer
          format: int32
          description: The entry's number in the list. Without it, a new entry comes last and an existing one stays.
          x-oapi-codegen-extra-tags:
            validate: omitnil,min=1,max=1000
    FaqPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Faq'
        nextCursor:
          type: string
          nullable: true
    ContactMessageStatus:
      type: string
      enum:
        - open
        - resolved
    ContactMessage:
      type: object
      required:
        - id
        - email
        - subject
        - message
        - status
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        sender:
          $ref: '#/components/schemas/UserSummary'
        email:
          type: string
          description: The unverified address that the sender gave for the answer.
        subject:
          type: string
        message:
          type: string
          description: Plain text.
        status:
          $ref: '#/components/schemas/ContactMessageStatus'
        createdAt:
          type: string
          format: date-time
    ContactMessageInput:
      type: object
      required:
        - email
        - subject
        - message
      properties:
        email:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=254
        subject:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
        message:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=20000
    ContactMessageStatusInput:
      type: object
      required:
        - status
      properties:
        status:
          allOf:
            - $ref: '#/components/schemas/ContactMessageStatus'
          x-oapi-codegen-extra-tags:
            validate: enum
    ContactMessagePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ContactMessage'
        nextCursor:
          type: string
          nullable: true
    HomeFeed:
      type: object
      required:
        - liveMatches
        - topNews
        - activeTopics
        - upcomingTournaments
        - anniversaryTopics
      properties:
        pictureOfDay:
          $ref: '#/components/schemas/PictureOfDay'
        liveMatches:
          type: array
          items:
            $ref: '#/components/schemas/Match'
        topNews:
          type: array
          items:
            $ref: '#/components/schemas/ArticleSummary'
        activeTopics:
          type: array
          items:
            $ref: '#/components/schemas/Topic'
        upcomingTournaments:
          type: array
          items:
            $ref: '#/components/schemas/Tournament'
        anniversaryTopics:
          type: array
          description: The three busiest topics that were started on this UTC day in earlier years, oldest first.
          items:
            $ref: '#/components/schemas/AnniversaryTopic'
    AnniversaryTopic:
      type: object
      required:
        - id
        - title
        - year
        - replyCount
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
        year:
          type: integer
          format: int32
        replyCount:
          type: integer
          format: int32
    MenuCounts:
      type: object
      required:
        - liveMatchCount
        - openTournamentCount
        - activeClanCount
        - openLobbyCount
        - newAdCount
        - onlineServerCount
      properties:
        liveMatchCount:
          type: integer
          format: int64
        openTournamentCount:
          type: integer
          format: int64
          description: Tournaments that a team can still sign up for.
        activeClanCount:
          type: integer
          format: int64
        openLobbyCount:
          type: integer
          format: int64
        newAdCount:
          type: integer
          format: int64
          description: Active ads from the last seven days.
        onlineServerCount:
          type: integer
          format: int64
    LobbyKind:
      type: string
      enum:
        - five_v_five
        - cs16_night
    LobbyStatus:
      type: string
      enum:
        - open
        - finished
        - cancelled
    Lobby:
      type: object
      required:
        - id
        - kind
        - title
        - game
        - mapName
        - host
        - startsAt
        - status
        - slots
        - acceptsJoins
        - players
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/LobbyKind'
        title:
          type: string
        game:
          type: string
        mapName:
          type: string
        mapArtworkUrl:
          type: string
        host:
          $ref: '#/components/schemas/UserSummary'
        startsAt:
          type: string
          format: date-time
        status:
          $ref: '#/components/schemas/LobbyStatus'
        slots:
          type: integer
          format: int32
        acceptsJoins:
          type: boolean
          description: The lobby is open, and at most 15 minutes past its start.
        players:
          type: array
          items:
            $ref: '#/components/schemas/LobbyPlayer'
        ownSide:
          $ref: '#/components/schemas/MatchSide'
        server:
          allOf:
            - $ref: '#/components/schemas/LobbyServer'
          description: Present for the players of an open lobby only.
        score:
          $ref: '#/components/schemas/LobbyScore'
    LobbyPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Lobby'
        nextCursor:
          type: string
          nullable: true
    LobbyPlayer:
      type: object
      required:
        - user
        - side
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        side:
          $ref: '#/components/schemas/MatchSide'
    LobbyServer:
      type: object
      required:
        - address
        - password
      properties:
        address:
          type: string
        password:
          type: string
    LobbyScore:
      type: object
      required:
        - scoreA
        - scoreB
      properties:
        scoreA:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=0,max=99
        scoreB:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=0,max=99
    LobbyInput:
      type: object
      required:
        - kind
        - title
        - game
        - mapName
        - startsAt
        - serverAddress
        - serverPassword
      properties:
        kind:
          allOf:
            - $ref: '#/components/schemas/LobbyKind'
          x-oapi-codegen-extra-tags:
            validate: enum
        title:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
        game:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=40
        mapName:
          type: string
          x-oapi-codegen-extra-tags:
            validate: max=40
        startsAt:
          type: string
          format: date-time
        serverAddress:
          type: string
          x-oapi-codegen-extra-tags:
            validate: max=100
        serverPassword:
          type: string
          x-oapi-codegen-extra-tags:
            validate: max=100
    LobbySlotInput:
      type: object
      required:
        - side
      properties:
        side:
          allOf:
            - $ref: '#/components/schemas/MatchSide'
          x-oapi-codegen-extra-tags:
            validate: enum
    LobbyUpdateEvent:
      type: object
      required:
        - id
      properties:
        id:
          type: string
          format: uuid
          description: The lobby that changed.
    LobbyResult:
      type: object
      required:
        - id
        - title
        - game
        - mapName
        - playedAt
        - ownScore
        - opponentScore
      properties:
        id:
          type: string
          format: uuid
          description: The ID of the lobby.
        title:
          type: string
        game:
          type: string
        mapName:
          type: string
        playedAt:
          type: string
          format: date-time
        ownScore:
          type: integer
          format: int32
        opponentScore:
          type: integer
          format: int32
    LobbyResultPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/LobbyResult'
        nextCursor:
          type: string
          nullable: true
    LobbyLateLeave:
      type: object
      required:
        - id
        - user
        - lobbyId
        - lobbyTitle
        - startsAt
        - leftAt
      properties:
        id:
          type: string
          format: uuid
        user:
          $ref: '#/components/schemas/UserSummary'
        lobbyId:
          type: string
          format: uuid
        lobbyTitle:
          type: string
        startsAt:
          type: string
          format: date-time
        leftAt:
          type: string
          format: date-time
    LobbyLateLeavePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/LobbyLateLeave'
        nextCursor:
          type: string
          nullable: true
    LobbyPostKind:
      type: string
      enum:
        - free_game
        - looking_for_team
    LobbyPost:
      type: object
      required:
        - id
        - kind
        - author
        - title
        - game
        - body
        - bodyNodes
        - plainText
        - commentCount
        - isExpired
        - expiresAt
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/LobbyPostKind'
        author:
          $ref: '#/components/schemas/UserSummary'
        title:
          type: string
        game:
          type: string
        body:
          type: string
        bodyNodes:
          type: array
          items:
            $ref: '#/components/schemas/MarkupNode'
        plainText:
          type: string
        commentCount:
          type: integer
          format: int32
        isExpired:
          type: boolean
        expiresAt:
          type: string
          format: date-time
        createdAt:
          type: string
          format: date-time
    LobbyPostPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/LobbyPost'
        nextCursor:
          type: string
          nullable: true
    LobbyPostInput:
      type: object
      required:
        - kind
        - title
        - game
        - body
        - expiresAt
      properties:
        kind:
          allOf:
            - $ref: '#/components/schemas/LobbyPostKind'
          x-oapi-codegen-extra-tags:
            validate: enum
        title:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
        game:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=40
        body:
          type: string
        expiresAt:
          type: string
          format: date-time
          description: Within the next 90 days.
    LobbyPostGameList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            type: string
    AdStatus:
      type: string
      enum:
        - active
        - sold
    AdFilter:
      type: string
      description: The default is active. The filter mine selects the viewer's ads of either status.
      enum:
        - active
        - sold
        - mine
    Ad:
      type: object
      required:
        - id
        - seller
        - title
        - body
        - bodyNodes
        - price
        - currency
        - status
        - photos
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        seller:
          $ref: '#/components/schemas/UserSummary'
        title:
          type: string
        body:
          type: string
        bodyNodes:
          type: array
          items:
            $ref: '#/components/schemas/MarkupNode'
        price:
          type: string
          description: An exact decimal with two fraction digits.
          example: '49.90'
        currency:
          type: string
          description: An ISO 4217 code.
        status:
          $ref: '#/components/schemas/AdStatus'
        photos:
          type: array
          items:
            $ref: '#/components/schemas/Image'
        createdAt:
          type: string
          format: date-time
    AdInput:
      type: object
      required:
        - title
        - body
        - price
        - currency
      properties:
        title:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
        body:
          type: string
          maxLength: 20000
        price:
          type: string
          description: Up to nine digits, and up to two more after a point.
          example: '49.90'
        currency:
          type: string
          x-oapi-codegen-extra-tags:
            validate: iso4217
        photoIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 5
    AdStatusInput:
      type: object
      required:
        - status
      properties:
        status:
          allOf:
            - $ref: '#/components/schemas/AdStatus'
          x-oapi-codegen-extra-tags:
            validate: enum
    AdPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Ad'
        nextCursor:
          type: string
          nullable: true
    Medal:
      type: object
      required:
        - id
        - name
        - description
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        description:
          type: string
        iconId:
          type: string
          format: uuid
        iconUrl:
          type: string
    MedalList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Medal'
        nextCursor:
          type: string
          nullable: true
          description: Always null.
    MedalInput:
      type: object
      required:
        - name
      properties:
        name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=40
        description:
          type: string
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=150
        iconId:
          type: string
          format: uuid
    AwardedMedal:
      type: object
      required:
        - id
        - name
        - description
        - awardedAt
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        description:
          type: string
        iconUrl:
          type: string
        awardedAt:
          type: string
          format: date-time
    AwardedMedalList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/AwardedMedal'
        nextCursor:
          type: string
          nullable: true
          description: Always null.
    MedalAwardInput:
      type: object
      properties:
        awardedAt:
          type: string
          format: date-time
          description: The default is now.
    ConversationFilter:
      type: string
      enum:
        - inbox
        - unread
        - archived
    Conversation:
      type: object
      required:
        - user
        - canSend
        - isArchived
        - lastMessageNumber
        - lastReadMessageNumber
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        canSend:
          type: boolean
          description: True while the two users are friends.
        isArchived:
          type: boolean
        lastMessageNumber:
          type: integer
          format: int32
          description: 0 before the first message.
        lastReadMessageNumber:
          type: integer
          format: int32
    ConversationSummary:
      type: object
      required:
        - id
        - user
        - isArchived
        - unreadCount
        - lastMessage
      properties:
        id:
          type: string
          format: uuid
        user:
          $ref: '#/components/schemas/UserSummary'
        isArchived:
          type: boolean
        unreadCount:
          type: integer
          format: int32
        lastMessage:
          $ref: '#/components/schemas/MessagePreview'
    MessagePreview:
      type: object
      required:
        - isOwn
        - text
        - hasImage
        - createdAt
      properties:
        isOwn:
          type: boolean
        text:
          type: string
          description: The start of the message's plain text.
        hasImage:
          type: boolean
        createdAt:
          type: string
          format: date-time
    ConversationReadInput:
      type: object
      required:
        - messageNumber
      properties:
        messageNumber:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=1
    UnreadMessageCount:
      type: object
      required:
        - count
      properties:
        count:
          type: integer
          format: int64
    MessageInput:
      type: object
      required:
        - recipientId
        - body
      properties:
        recipientId:
          type: string
          format: uuid
        body:
          type: string
          description: Markup as in a post. May be empty when imageId is set.
        imageId:
          type: string
          format: uuid
        adId:
          type: string
          format: uuid
          description: The marketplace ad that the message is about.
    Message:
      type: object
      required:
        - id
        - messageNumber
        - isOwn
        - bodyNodes
        - plainText
        - images
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        messageNumber:
          type: integer
          format: int32
        isOwn:
          type: boolean
        bodyNodes:
          type: array
          items:
            $ref: '#/components/schemas/MarkupNode'
        plainText:
          type: string
        images:
          type: array
          maxItems: 1
          items:
            $ref: '#/components/schemas/Image'
        adId:
          type: string
          format: uuid
        idempotencyKey:
          type: string
          description: For the sender only, who matches it to a pending message.
        createdAt:
          type: string
          format: date-time
    SnippetPart:
      type: object
      description: A run of a search result's excerpt.
      x-go-type: tokenizer.SnippetPart
      x-go-type-import:
        path: homespawn/internal/tokenizer
      required:
        - text
        - isMatch
      properties:
        text:
          type: string
        isMatch:
          type: boolean
    MessageMatch:
      type: object
      required:
        - id
        - user
        - isOwn
        - snippet
        - createdAt
      properties:
        id:
          type: string
          format: uuid
          description: The message's ID.
        user:
          $ref: '#/components/schemas/UserSummary'
        isOwn:
          type: boolean
        snippet:
          type: array
          items:
            $ref: '#/components/schemas/SnippetPart'
        createdAt:
          type: string
          format: date-time
    MessageNewEvent:
      type: object
      required:
        - id
        - senderId
        - recipientId
        - messageNumber
      properties:
        id:
          type: string
          format: uuid
        senderId:
          type: string
          format: uuid
        recipientId:
          type: string
          format: uuid
        messageNumber:
          type: integer
          format: int32
    ConversationStateEvent:
      type: object
      description: The data of message:archived and message:read.
      required:
        - userId
      properties:
        userId:
          type: string
          format: uuid
          description: The conversation's other user.
    ConversationPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ConversationSummary'
        nextCursor:
          type: string
          nullable: true
    MessagePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Message'
        nextCursor:
          type: string
          nullable: true
    MessageMatchPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/MessageMatch'
        nextCursor:
          type: string
          nullable: true
    ReportInput:
      type: object
      required:
        - targetType
        - targetId
        - reason
      properties:
        targetType:
          type: string
          description: Such as post, comment or ad; see docs/features/moderation.md.
        targetId:
          type: string
          format: uuid
        reason:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=1000
    Report:
      type: object
      required:
        - id
        - reporter
        - targetType
        - targetId
        - reason
        - status
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        reporter:
          $ref: '#/components/schemas/UserSummary'
        targetType:
          type: string
        targetId:
          type: string
          format: uuid
        reason:
          type: string
        status:
          type: string
          enum:
            - open
            - resolved
            - rejected
        createdAt:
          type: string
          format: date-time
    ModerationCaseFilter:
      type: string
      enum:
        - open
        - hidden
        - closed
    ReportedContent:
      type: object
      required:
        - title
        - bodyNodes
        - images
        - hidden
        - contextType
        - contextId
      properties:
        author:
          $ref: '#/components/schemas/UserSummary'
        title:
          type: string
          description: The content's title, or that of its topic or profile.
        bodyNodes:
          type: array
          items:
            $ref: '#/components/schemas/MarkupNode'
        images:
          type: array
          items:
            $ref: '#/components/schemas/Image'
        hidden:
          type: boolean
        contextType:
          type: string
          description: The target type of the page that shows the content. It is empty for a message.
        contextId:
          type: string
          format: uuid
    ModerationCase:
      type: object
      required:
        - targetType
        - targetId
        - openReportCount
        - latestReports
      properties:
        targetType:
          type: string
        targetId:
          type: string
          format: uuid
        openReportCount:
          type: integer
          format: int64
        latestReports:
          type: array
          maxItems: 5
          items:
            $ref: '#/components/schemas/Report'
        content:
          $ref: '#/components/schemas/ReportedContent'
    ModerationCasePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ModerationCase'
        nextCursor:
          type: string
          nullable: true
    ModerationDecisionInput:
      type: object
      required:
        - targetType
        - targetId
        - decision
      properties:
        targetType:
          type: string
        targetId:
          type: string
          format: uuid
        decision:
          type: string
          enum:
            - hide
            - restore
            - resolve
            - reject
          x-oapi-codegen-extra-tags:
            validate: enum
    BanInput:
      type: object
      required:
        - reason
      properties:
        reason:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=500
        expiresAt:
          type: string
          format: date-time
          description: Absent for a permanent ban.
    Ban:
      type: object
      required:
        - user
        - reason
        - createdAt
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        reason:
          type: string
        createdAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
    BanPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Ban'
        nextCursor:
          type: string
          nullable: true
    BlockedTermList:
      type: object
      required:
        - terms
      properties:
        terms:
          type: array
          items:
            type: string
    BlockedTermChanges:
      type: object
      required:
        - addedTerms
        - removedTerms
      properties:
        addedTerms:
          type: array
          items:
            type: string
          x-oapi-codegen-extra-tags:
            validate: max=1000
        removedTerms:
          type: array
          items:
            type: string
          x-oapi-codegen-extra-tags:
            validate: max=1000
    AuditEntry:
      type: object
      required:
        - id
        - moderator
        - operationId
        - path
        - details
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        moderator:
          $ref: '#/components/schemas/UserSummary'
        operationId:
          type: string
        path:
          type: string
        details:
          type: object
          description: The request's fields, each shortened to 120 characters.
          additionalProperties:
            type: string
        createdAt:
          type: string
          format: date-time
    AuditEntryPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/AuditEntry'
        nextCursor:
          type: string
          nullable: true
    NotificationType:
      type: string
      enum:
        - reply
        - quote
        - mention
        - message
        - friend
        - friend_accepted
        - beer
        - tag
        - clan_invitation
        - clan_challenge
        - clan_result
        - clan_match
        - tournament_match
        - lobby_reminder
        - lobby_change
    NotificationReference:
      type: object
      description: The data of a notification:new event and of a push message.
      required:
        - id
        - type
        - targetType
        - targetId
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/NotificationType'
        targetType:
          type: string
        targetId:
          type: string
          format: uuid
    Notification:
      type: object
      required:
        - id
        - type
        - targetType
        - targetId
        - subject
        - isRead
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        type:
          $ref: '#/components/schemas/NotificationType'
        targetType:
          type: string
        targetId:
          type: string
          format: uuid
        actor:
          $ref: '#/components/schemas/UserSummary'
        subject:
          type: string
          description: The target's title when the notification was created. May be empty.
        isRead:
          type: boolean
        createdAt:
          type: string
          format: date-time
    NotificationPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Notification'
        nextCursor:
          type: string
          nullable: true
    UnreadNotificationCount:
      type: object
      required:
        - count
      properties:
        count:
          type: integer
          format: int64
    NotificationPreferences:
      type: object
      required:
        - disabledTypes
      properties:
        disabledTypes:
          type: array
          items:
            $ref: '#/components/schemas/NotificationType'
    NotificationPreferenceInput:
      type: object
      required:
        - type
        - isEnabled
      properties:
        type:
          allOf:
            - $ref: '#/components/schemas/NotificationType'
          x-oapi-codegen-extra-tags:
            validate: enum
        isEnabled:
          type: boolean
    PushRelayStatus:
      type: object
      required:
        - isConfigured
      properties:
        isConfigured:
          type: boolean
    PushPlatform:
      type: string
      enum:
        - ios
        - android
    PushTokenInput:
      type: object
      required:
        - platform
        - deviceToken
      properties:
        platform:
          allOf:
            - $ref: '#/components/schemas/PushPlatform'
          x-oapi-codegen-extra-tags:
            validate: enum
        deviceToken:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=512
    PointReason:
      type: string
      enum:
        - prediction
        - daily_post
        - tournament
        - grant
        - purchase
        - import
    PointEntry:
      type: object
      required:
        - id
        - amount
        - reason
        - description
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        amount:
          type: integer
          format: int32
        reason:
          $ref: '#/components/schemas/PointReason'
        description:
          type: string
        createdAt:
          type: string
          format: date-time
    PointEntryPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/PointEntry'
        nextCursor:
          type: string
          nullable: true
    PointGrantInput:
      type: object
      required:
        - amount
        - description
      properties:
        amount:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: required,min=-100000,max=100000
        description:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=150
    PredictionInput:
      type: object
      required:
        - matchId
        - pickA
        - pickB
      properties:
        matchId:
          type: string
          format: uuid
        pickA:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=0,max=999
        pickB:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=0,max=999
    PredictionSplit:
      type: object
      required:
        - countA
        - countB
        - drawCount
      properties:
        countA:
          type: integer
          format: int32
        countB:
          type: integer
          format: int32
        drawCount:
          type: integer
          format: int32
    LeaderboardScope:
      type: string
      enum:
        - month
        - all
        - friends
    LeaderboardEntry:
      type: object
      required:
        - user
        - rank
        - points
        - pickCount
        - exactCount
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        rank:
          type: integer
          format: int32
          description: Equal points share a rank.
        points:
          type: integer
          format: int32
        pickCount:
          type: integer
          format: int32
          description: Scored picks.
        exactCount:
          type: integer
          format: int32
    LeaderboardPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/LeaderboardEntry'
        nextCursor:
          type: string
          nullable: true
        ownEntry:
          $ref: '#/components/schemas/LeaderboardEntry'
    Profile:
      type: object
      required:
        - user
        - bio
        - joinedAt
        - isModerator
        - points
        - postCount
        - friendCount
        - lobbyCount
        - beerCount
        - medalCount
        - medals
        - hasBeerFromViewerToday
      properties:
        user:
          $ref: '#/components/schemas/UserSummary'
        avatarId:
          type: string
          format: uuid
        coverUrl:
          type: string
        bio:
          type: string
        joinedAt:
          type: string
          format: date-time
        isModerator:
          type: boolean
        points:
          type: integer
          format: int32
        postCount:
          type: integer
          format: int32
          description: Public posts that are neither hidden nor deleted.
        friendCount:
          type: integer
          format: int32
        lobbyCount:
          type: integer
          format: int32
          description: Finished lobbies.
        beerCount:
          type: integer
          format: int32
        medalCount:
          type: integer
          format: int32
        medals:
          type: array
          items:
            $ref: '#/components/schemas/AwardedMedal'
          description: The first four.
        hasBeerFromViewerToday:
          type: boolean
    GearKind:
      type: string
      enum:
        - mouse
        - keyboard
        - monitor
        - sensitivity
        - headset
        - mousepad
        - computer
    GearItem:
      type: object
      required:
        - kind
        - name
      properties:
        kind:
          allOf:
            - $ref: '#/components/schemas/GearKind'
          x-oapi-codegen-extra-tags:
            validate: enum
        name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=60
    FavouriteKind:
      type: string
      enum:
        - team
        - player
        - map
        - game
    Favourite:
      type: object
      required:
        - kind
        - name
      properties:
        kind:
          $ref: '#/components/schemas/FavouriteKind'
        refId:
          type: string
          format: uuid
          description: Absent for a game.
        name:
          type: string
        imageUrl:
          type: string
    FavouritePage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/Favourite'
        nextCursor:
          type: string
          nullable: true
    FavouriteInput:
      type: object
      required:
        - kind
      properties:
        kind:
          allOf:
            - $ref: '#/components/schemas/FavouriteKind'
          x-oapi-codegen-extra-tags:
            validate: enum
        refId:
          type: string
          format: uuid
        name:
          type: string
          description: Read for a game only.
          x-go-type-skip-optional-pointer: true
          x-oapi-codegen-extra-tags:
            validate: max=60
    ProfileDetails:
      type: object
      required:
        - gear
        - favourites
      properties:
        gear:
          type: array
          items:
            $ref: '#/components/schemas/GearItem'
        favourites:
          type: array
          items:
            $ref: '#/components/schemas/Favourite'
    ProfileInput:
      type: object
      required:
        - bio
        - gear
        - favourites
      properties:
        avatarId:
          type: string
          format: uuid
        bio:
          type: string
          x-oapi-codegen-extra-tags:
            validate: max=160
        gear:
          type: array
          items:
            $ref: '#/components/schemas/GearItem'
          x-oapi-codegen-extra-tags:
            validate: unique=Kind,dive
        favourites:
          type: array
          items:
            $ref: '#/components/schemas/FavouriteInput'
          x-oapi-codegen-extra-tags:
            validate: max=40,dive
    StoryEventKind:
      type: string
      enum:
        - joined
        - first_post
        - medal
        - team_joined
        - team_left
        - first_beer
        - placing
        - first_lobby
        - first_article
        - demo
        - photo
      description: A year has its first two demos and three photos. Their occurredAt gives the year only.
    StoryEvent:
      type: object
      required:
        - kind
        - occurredAt
        - refId
        - name
        - detail
      properties:
        kind:
          $ref: '#/components/schemas/StoryEventKind'
        occurredAt:
          type: string
          format: date-time
        refId:
          type: string
          format: uuid
          description: The row that the event is about.
        name:
          type: string
          description: The name or title of that row.
        detail:
          type: string
        imageUrl:
          type: string
    StoryCountKind:
      type: string
      enum:
        - posts
        - matches
        - tournaments
        - lobbies
        - demos
        - photos
        - articles
        - predictions
        - beers
    StoryCount:
      type: object
      required:
        - kind
        - count
      properties:
        kind:
          $ref: '#/components/schemas/StoryCountKind'
        count:
          type: integer
          format: int32
    StoryYear:
      type: object
      required:
        - year
        - counts
        - events
      properties:
        year:
          type: integer
          format: int32
        counts:
          type: array
          items:
            $ref: '#/components/schemas/StoryCount'
        events:
          type: array
          items:
            $ref: '#/components/schemas/StoryEvent'
    ProfileStory:
      type: object
      required:
        - years
      properties:
        years:
          type: array
          items:
            $ref: '#/components/schemas/StoryYear'
          description: The UTC years with any activity in ascending order.
    UserPost:
      type: object
      required:
        - id
        - topicId
        - topicTitle
        - postNumber
        - excerpt
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        topicId:
          type: string
          format: uuid
        topicTitle:
          type: string
        postNumber:
          type: integer
          format: int32
        excerpt:
          type: string
        createdAt:
          type: string
          format: date-time
    UserPostPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/UserPost'
        nextCursor:
          type: string
          nullable: true
    SharedTopic:
      type: object
      required:
        - title
        - postId
        - postedAt
      properties:
        title:
          type: string
        postId:
          type: string
          format: uuid
          description: The first post of the user who came second.
        postedAt:
          type: string
          format: date-time
    SharedTeamPeriod:
      type: object
      required:
        - teamId
        - name
        - fromDate
      properties:
        teamId:
          type: string
          format: uuid
        name:
          type: string
        logoUrl:
          type: string
        fromDate:
          type: string
          format: date
        toDate:
          type: string
          format: date
          description: Absent while both are on the roster.
    SharedMatchRecord:
      type: object
      required:
        - teammateCount
        - opponentCount
        - winCount
        - lossCount
      properties:
        teammateCount:
          type: integer
          format: int32
        opponentCount:
          type: integer
          format: int32
        winCount:
          type: integer
          format: int32
          description: The viewer's wins as an opponent.
        lossCount:
          type: integer
          format: int32
    SharedHistory:
      type: object
      required:
        - teamPeriods
        - teamMatches
        - lobbyMatches
        - photoCount
        - demoCount
      properties:
        firstTopic:
          $ref: '#/components/schemas/SharedTopic'
        teamPeriods:
          type: array
          items:
            $ref: '#/components/schemas/SharedTeamPeriod'
        teamMatches:
          $ref: '#/components/schemas/SharedMatchRecord'
        lobbyMatches:
          $ref: '#/components/schemas/SharedMatchRecord'
        photoCount:
          type: integer
          format: int32
        demoCount:
          type: integer
          format: int32
    RealtimeEventType:
      type: string
      enum:
        - message:new
        - message:archived
        - message:read
        - notification:new
        - match:update
        - lobby:update
        - pong
    RealtimeEvent:
      type: object
      required:
        - type
        - data
      properties:
        type:
          $ref: '#/components/schemas/RealtimeEventType'
        data:
          type: object
          additionalProperties: true
          description: docs/realtime.md lists each type's fields.
    SearchType:
      type: string
      enum:
        - topics
        - posts
        - users
        - news
        - ads
    SearchResult:
      type: object
      required:
        - id
        - title
        - snippet
        - titleParts
        - snippetParts
        - user
        - createdAt
      properties:
        id:
          type: string
          format: uuid
        title:
          type: string
          description: For a post its topic's title, and for a user the username.
        snippet:
          type: string
          description: A plain-text excerpt. A topic's is from its first post; a user's is empty.
        titleParts:
          type: array
          items:
            $ref: '#/components/schemas/SnippetPart'
        snippetParts:
          type: array
          items:
            $ref: '#/components/schemas/SnippetPart'
        user:
          $ref: '#/components/schemas/UserSummary'
        createdAt:
          type: string
          format: date-time
          description: For news the time of publication, and for a user that of joining.
        category:
          type: string
          description: The section title of a topic or post, or the category of news.
        topicId:
          type: string
          format: uuid
          description: Posts only.
        postNumber:
          type: integer
          format: int32
          description: Posts only.
        replyCount:
          type: integer
          format: int32
          description: Topics only.
        thumbnailUrl:
          type: string
          description: News and ads only.
        price:
          type: string
          description: Ads only.
        currency:
          type: string
          description: Ads only.
        isSold:
          type: boolean
          description: Ads only.
    SearchResultPage:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/SearchResult'
        nextCursor:
          type: string
          nullable: true
    ShopItemKind:
      type: string
      description: An item of kind other is a profile cover.
      enum:
        - hat
        - gold_nick
        - other
    ShopItem:
      type: object
      required:
        - id
        - kind
        - name
        - price
        - isOnSale
        - isOwned
        - isEquipped
      properties:
        id:
          type: string
          format: uuid
        kind:
          $ref: '#/components/schemas/ShopItemKind'
        name:
          type: string
        price:
          type: integer
          format: int32
        imageId:
          type: string
          format: uuid
        imageUrl:
          type: string
        isOnSale:
          type: boolean
        isOwned:
          type: boolean
        isEquipped:
          type: boolean
    ShopItemList:
      type: object
      required:
        - items
        - nextCursor
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/ShopItem'
        nextCursor:
          type: string
          nullable: true
          description: Always null.
    ShopItemInput:
      type: object
      required:
        - kind
        - name
        - price
        - isOnSale
      properties:
        kind:
          allOf:
            - $ref: '#/components/schemas/ShopItemKind'
          x-oapi-codegen-extra-tags:
            validate: enum
        name:
          type: string
          x-oapi-codegen-extra-tags:
            validate: notblank,max=40
        price:
          type: integer
          format: int32
          x-oapi-codegen-extra-tags:
            validate: min=0,max=1000000
        imageId:
          type: string
          format: uuid
        isOnSale:
          type: boolean
    PurchaseInput:
      type: object
      required:
        - itemId
      properties:
        itemId:
          type: string
          format: uuid
          x-oapi-codegen-extra-tags:
            validate: required
        expectedPrice:
          type: integer
          format: int32
          description: The price that the user confirmed. Another price refuses the purchase.
    PurchaseResult:
      type: object
      required:
        - points
      properties:
        points:
          type: integer
          format: int32
    TournamentEntry:
      type: object
      required:
        - team
        - seed
        - players
      properties:
        team:
          $ref: '#/components/schemas/Team'
        seed:
          type: integer
          format: int32
        finalRank:
          type: integer
          format: int32
          description: From 1 to 3, once the tournament has finished.
        players:
          type: array
          items:
            $ref: '#/components/schemas/Player'
          description: The roster at sign-up.
    TournamentEntryList:
      type: object
      required:
        - items
      properties:
        items:
          type: array
          items:
            $ref: '#/components/schemas/TournamentEntry'
    TournamentSeedsInput:
      type: object
      required:
        - teamIds
      properties:
        teamIds:
          type: array
          items:
            type: string
            format: uuid
          description: Every signed-up team, strongest first.
          x-oapi-codegen-extra-tags:
            validate: max=64
    Bracket:
      type: object
      required:
        - teams
        - nodes
        - standings
      properties:
        teams:
          type: array
          items:
            $ref: '#/components/schemas/Team'
          description: In the order of their seeds, which start at 1.
        nodes:
          type: array
          items:
            $ref: '#/components/schemas/BracketNode'
        standings:
          type: array
          items:
            $ref: '#/components/schemas/BracketStanding'
          description: The table of a round robin.
        championSeed:
          type: integer
          format: int32
    BracketSection:
      type: string
      description: Single elimination has only upper, and round robin only league.
      enum:
        - upper
        - lower
        - final
        - league
    BracketNode:
      type: object
      required:
        - section
        - round
        - position
        - stage
        - isBye
        - bestOf
        - startsAt
      properties:
        section:
          $ref: '#/components/schemas/BracketSection'
        round:
          type: integer
          format: int32
        position:
          type: integer
          format: int32
        stage:
          type: string
        seedA:
          type: integer
          format: int32
          description: Absent for a bye and while undecided.
        seedB:
          type: integer
          format: int32
        isBye:
          type: boolean
        bestOf:
          type: integer
          format: int32
        startsAt:
          type: string
          format: date-time
        match:
          $ref: '#/components/schemas/BracketMatch'
    BracketMatch:
      type: object
      required:
        - id
        - status
        - scoreA
        - scoreB
      properties:
        id:
          type: string
          format: uuid
        status:
          $ref: '#/components/schemas/MatchStatus'
        scoreA:
          type: integer
          format: int32
        scoreB:
          type: integer
          format: int32
        winner:
          $ref: '#/components/schemas/MatchSide'
        forfeitedBy:
          $ref: '#/components/schemas/MatchSide'
    BracketStanding:
      type: object
      required:
        - seed
        - winCount
        - lossCount
        - roundDifference
      properties:
        seed:
          type: integer
          format: int32
        winCount:
          type: integer
          format: int32
        lossCount:
          type: integer
          format: int32
        roundDifference:
          type: integer
          format: int32
