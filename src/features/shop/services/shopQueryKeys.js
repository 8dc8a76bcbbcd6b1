const SHOP_KEY = ["shop"];

export const SHOP_ITEMS_KEY = [...SHOP_KEY, "items"];
export const POINT_ENTRIES_KEY = [...SHOP_KEY, "pointEntries"];
