-- name: ListGear :many
SELECT kind, name FROM gear
WHERE gear.user_id = @user_id AND NOT EXISTS (SELECT FROM profiles WHERE profiles.user_id = @user_id AND hidden)
ORDER BY kind;

-- name: ListFavourites :many
SELECT favourite.kind, favourite.ref_id, coalesce(favourite.name, option.name)::text AS name, option.image_id
FROM favourites favourite
LEFT JOIN favourite_options option ON option.kind = favourite.kind AND option.id = favourite.ref_id
WHERE favourite.user_id = @user_id AND coalesce(favourite.name, option.name) IS NOT NULL
  AND NOT EXISTS (SELECT FROM profiles WHERE profiles.user_id = @user_id AND hidden)
ORDER BY favourite.position;

-- name: ListFavouriteOptions :many
SELECT * FROM favourite_options
WHERE kind = @kind::text AND strpos(name_key, fold_name(@search_text::text)) > 0
  AND (name_key, id) > (@after_name_key::text, @after_id::uuid)
ORDER BY name_key, id LIMIT 21;

-- name: DeleteDetails :exec
WITH deleted_gear AS (DELETE FROM gear WHERE gear.user_id = @user_id)
DELETE FROM favourites WHERE favourites.user_id = @user_id;

-- name: CreateGear :exec
INSERT INTO gear (user_id, kind, name) SELECT @user_id::uuid, unnest(@kinds::text[]), unnest(@names::text[]);

-- name: CreateFavourites :one
-- Returns the number of ref_ids that name no option. A game has the nil UUID, and every other kind an empty name.
WITH favourite AS (
    SELECT unnest(@kinds::text[]) AS kind, unnest(@ref_ids::uuid[]) AS ref_id, unnest(@names::text[]) AS name,
           generate_subscripts(@kinds::text[], 1) AS position
), inserted AS (
    INSERT INTO favourites (user_id, kind, ref_id, name, position)
    SELECT @user_id::uuid, kind, CASE WHEN name = '' THEN ref_id END, nullif(name, ''), position FROM favourite
    ON CONFLICT DO NOTHING
    RETURNING kind, ref_id
)
SELECT count(*) FROM inserted
WHERE ref_id IS NOT NULL AND NOT EXISTS (SELECT FROM favourite_options option WHERE option.kind = inserted.kind AND option.id = inserted.ref_id);
