-- name: ListAdsByStatus :many
SELECT ad.id, ad.seller_id, ad.title, ad.body, ad.price::text AS price, ad.currency, ad.status, ad.created_at
FROM visible_ads(@viewer_id::uuid) ad
WHERE ad.status = @status::text AND (ad.created_at, ad.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY ad.created_at DESC, ad.id DESC LIMIT 21;

-- name: ListOwnAds :many
SELECT ad.id, ad.seller_id, ad.title, ad.body, ad.price::text AS price, ad.currency, ad.status, ad.created_at
FROM visible_ads(@viewer_id::uuid) ad
WHERE ad.seller_id = @viewer_id::uuid AND (ad.created_at, ad.id) < (@after_time::timestamptz, @after_id::uuid)
ORDER BY ad.created_at DESC, ad.id DESC LIMIT 21;

-- name: GetAd :one
SELECT ad.id, ad.seller_id, ad.title, ad.body, ad.price::text AS price, ad.currency, ad.status, ad.created_at
FROM visible_ads(@viewer_id::uuid) ad WHERE ad.id = @id::uuid;

-- name: LockAd :exec
SELECT FROM ads WHERE id = @id FOR NO KEY UPDATE;

-- name: SaveAd :exec
INSERT INTO ads (id, seller_id, title, body, price, currency, search_vector)
VALUES (@id, @seller_id, @title, @body, CAST(@price::text AS numeric), @currency, array_to_tsvector(@search_terms::text[]))
ON CONFLICT (id) DO UPDATE
SET title = excluded.title, body = excluded.body, price = excluded.price, currency = excluded.currency, search_vector = excluded.search_vector;

-- name: SetAdStatus :exec
UPDATE ads SET status = @status WHERE id = @id;

-- name: SetAdHidden :one
UPDATE ads SET hidden = @hidden WHERE id = @id RETURNING id;

-- name: DeleteAd :exec
DELETE FROM ads WHERE id = @id;
