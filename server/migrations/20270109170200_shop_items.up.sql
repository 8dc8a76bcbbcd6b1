CREATE TABLE shop_items (
    id uuid PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('hat', 'gold_nick', 'other')),
    name text NOT NULL,
    price integer NOT NULL CHECK (price >= 0),
    image_id uuid REFERENCES uploads ON DELETE SET NULL,
    on_sale boolean NOT NULL DEFAULT true -- An item is never deleted, because its owners keep it.
);
CREATE UNIQUE INDEX ON shop_items (kind) WHERE kind = 'gold_nick';

CREATE FUNCTION visible_shop_items(viewer_id uuid) RETURNS SETOF shop_items
LANGUAGE sql STABLE AS $$
    SELECT * FROM shop_items
$$;
INSERT INTO target_types VALUES ('shop_item', 'visible_shop_items');

ALTER TABLE users ADD COLUMN active_hat_id uuid REFERENCES shop_items;
ALTER TABLE users ADD COLUMN active_cover_id uuid REFERENCES shop_items;

CREATE TABLE purchases (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users,
    item_id uuid NOT NULL REFERENCES shop_items,
    price integer NOT NULL DEFAULT 0,
    created_at timestamptz NOT NULL DEFAULT now(),
    UNIQUE (user_id, item_id)
);
