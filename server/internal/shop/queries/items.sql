-- name: ListItems :many
-- A legacy user may have the gold nickname without a purchase.
SELECT sqlc.embed(item),
       (purchase.id IS NOT NULL OR (item.kind = 'gold_nick' AND users.gold_nick IS TRUE))::boolean AS is_owned,
       ((item.id IN (users.active_hat_id, users.active_cover_id) OR (item.kind = 'gold_nick' AND users.gold_nick)) IS TRUE)::boolean AS is_equipped
FROM shop_items item
LEFT JOIN users ON users.id = @viewer_id::uuid
LEFT JOIN purchases purchase ON purchase.item_id = item.id AND purchase.user_id = @viewer_id::uuid
ORDER BY item.price, item.id;

-- name: GetItem :one
SELECT * FROM shop_items WHERE id = @id;

-- name: SaveItem :one
INSERT INTO shop_items (id, kind, name, price, image_id, on_sale) VALUES (@id, @kind, @name, @price, @image_id, @on_sale)
ON CONFLICT (id) DO UPDATE SET name = excluded.name, price = excluded.price, image_id = excluded.image_id, on_sale = excluded.on_sale
RETURNING *;
