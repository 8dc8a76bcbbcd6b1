version: "2"
overrides:
  go:
    overrides:
      - { db_type: uuid, go_type: github.com/google/uuid.UUID }
      - { db_type: uuid, nullable: true, go_type: { import: github.com/google/uuid, type: UUID, pointer: true } }
      - { db_type: timestamptz, go_type: time.Time }
      - { db_type: timestamptz, nullable: true, go_type: { import: time, type: Time, pointer: true } }
      - { db_type: date, go_type: time.Time }
      - { db_type: date, nullable: true, go_type: { import: time, type: Time, pointer: true } }
# prettier-ignore
sql:
  - &feature
    engine: postgresql
    schema: migrations
    queries: internal/database/queries
    gen:
      go: &go
        out: internal/database/databasedb
        sql_package: pgx/v5
        omit_unused_structs: true
        emit_pointers_for_null_types: true
        emit_empty_slices: true
        initialisms: [id, url]
  - { <<: *feature, queries: internal/auth/queries, gen: { go: { <<: *go, out: internal/auth/authdb } } }
  - { <<: *feature, queries: internal/forum/queries, gen: { go: { <<: *go, out: internal/forum/forumdb } } }
  - { <<: *feature, queries: internal/media/queries, gen: { go: { <<: *go, out: internal/media/mediadb } } }
  - { <<: *feature, queries: internal/user/queries, gen: { go: { <<: *go, out: internal/user/userdb } } }
  - { <<: *feature, queries: internal/visibility/queries, gen: { go: { <<: *go, out: internal/visibility/visibilitydb } } }
  - { <<: *feature, queries: internal/notification/queries, gen: { go: { <<: *go, out: internal/notification/notificationdb } } }
  - { <<: *feature, queries: internal/friend/queries, gen: { go: { <<: *go, out: internal/friend/frienddb } } }
  - { <<: *feature, queries: internal/message/queries, gen: { go: { <<: *go, out: internal/message/messagedb } } }
  - { <<: *feature, queries: internal/points/queries, gen: { go: { <<: *go, out: internal/points/pointsdb } } }
  - { <<: *feature, queries: internal/medal/queries, gen: { go: { <<: *go, out: internal/medal/medaldb } } }
  - { <<: *feature, queries: internal/shop/queries, gen: { go: { <<: *go, out: internal/shop/shopdb } } }
  - { <<: *feature, queries: internal/guestbook/queries, gen: { go: { <<: *go, out: internal/guestbook/guestbookdb } } }
  - { <<: *feature, queries: internal/profile/queries, gen: { go: { <<: *go, out: internal/profile/profiledb } } }
  - { <<: *feature, queries: internal/account/queries, gen: { go: { <<: *go, out: internal/account/accountdb } } }
  - { <<: *feature, queries: internal/comment/queries, gen: { go: { <<: *go, out: internal/comment/commentdb } } }
  - { <<: *feature, queries: internal/esport/queries, gen: { go: { <<: *go, out: internal/esport/esportdb } } }
  - { <<: *feature, queries: internal/prediction/queries, gen: { go: { <<: *go, out: internal/prediction/predictiondb } } }
  - { <<: *feature, queries: internal/clan/queries, gen: { go: { <<: *go, out: internal/clan/clandb } } }
  - { <<: *feature, queries: internal/tournament/queries, gen: { go: { <<: *go, out: internal/tournament/tournamentdb } } }
  - { <<: *feature, queries: internal/lobby/queries, gen: { go: { <<: *go, out: internal/lobby/lobbydb } } }
  - { <<: *feature, queries: internal/gallery/queries, gen: { go: { <<: *go, out: internal/gallery/gallerydb } } }
  - { <<: *feature, queries: internal/catalog/queries, gen: { go: { <<: *go, out: internal/catalog/catalogdb } } }
  - { <<: *feature, queries: internal/article/queries, gen: { go: { <<: *go, out: internal/article/articledb } } }
  - { <<: *feature, queries: internal/marketplace/queries, gen: { go: { <<: *go, out: internal/marketplace/marketplacedb } } }
  - { <<: *feature, queries: internal/help/queries, gen: { go: { <<: *go, out: internal/help/helpdb } } }
  - { <<: *feature, queries: internal/search/queries, gen: { go: { <<: *go, out: internal/search/searchdb } } }
  - { <<: *feature, queries: internal/moderation/queries, gen: { go: { <<: *go, out: internal/moderation/moderationdb } } }
  - { <<: *feature, queries: internal/home/queries, gen: { go: { <<: *go, out: internal/home/homedb } } }
