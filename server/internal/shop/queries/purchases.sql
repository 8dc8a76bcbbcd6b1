-- name: CreatePurchase :execrows
INSERT INTO purchases (id, user_id, item_id, price)
SELECT @id::uuid, users.id, @item_id::uuid, @price::integer FROM users
WHERE users.id = @user_id::uuid AND NOT (users.gold_nick AND @kind::text = 'gold_nick')
ON CONFLICT (user_id, item_id) DO NOTHING;

-- name: EquipItem :execrows
UPDATE users
SET active_hat_id = CASE item.kind WHEN 'hat' THEN item.id ELSE active_hat_id END,
    active_cover_id = CASE item.kind WHEN 'other' THEN item.id ELSE active_cover_id END,
    gold_nick = gold_nick OR item.kind = 'gold_nick'
FROM purchases purchase
JOIN shop_items item ON item.id = purchase.item_id
WHERE users.id = purchase.user_id AND purchase.user_id = @user_id AND purchase.item_id = @item_id;

-- name: UnequipItem :exec
UPDATE users
SET active_hat_id = nullif(active_hat_id, @item_id::uuid), active_cover_id = nullif(active_cover_id, @item_id::uuid)
WHERE id = @user_id;
