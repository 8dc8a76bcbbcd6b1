const { buildPath } = require("../scenePaths");

module.exports = [
  { name: "shop", routeName: "Shop", path: "shop" },
  {
    name: "purchase",
    routeName: "Shop",
    path: "shop",
    interact: (page) => page.getByRole("button", { name: "Wizard" }).click(),
  },
  { name: "history", routeName: "PointHistory", path: "points" },
  {
    name: "item-editor",
    routeName: "ShopItemEditor",
    path: buildPath("shop/edit-item?itemId=:id", "shop_items WHERE name = 'Wizard'"),
    username: "nadequeen",
  },
  {
    name: "grant",
    routeName: "PointGrant",
    path: buildPath("users/:id/grant-points?username=Brokkr", "users WHERE username = 'Brokkr'"),
    username: "nadequeen",
  },
];
