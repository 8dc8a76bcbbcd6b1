CREATE TABLE shop_items (
    id uuid PRIMARY KEY,
    kind text NOT NULL CHECK (kind IN ('hat', 'gold_nick', 'other')),
    name text NOT NULL,
    price integer NOT NULL CHECK (price >= 0),
    image_id uuid REFERENCES uploads ON DELETE SET NULL
);

CREATE FUNCTION visible_shop_items(viewer_id uuid) RETURNS SETOF shop_items
LANGUAGE sql STABLE AS $$
    SELECT * FROM shop_items
$$;
INSERT INTO target_types VALUES ('shop_item', 'visible_shop_items');

ALTER TABLE users ADD COLUMN active_hat_id uuid REFERENCES shop_items;
