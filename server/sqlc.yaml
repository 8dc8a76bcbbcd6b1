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
