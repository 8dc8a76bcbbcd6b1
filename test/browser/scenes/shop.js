const { executeSql } = require("../../realServer/client");

const getItemId = () => executeSql("SELECT id FROM shop_items WHERE name = 'Wizard'");
const getUserId = () => executeSql("SELECT id FROM users WHERE username = 'Brokkr'");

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
    path: () => `shop/edit-item?itemId=${getItemId()}`,
    username: "nadequeen",
  },
  {
    name: "grant",
    routeName: "PointGrant",
    path: () => `users/${getUserId()}/grant-points?username=Brokkr`,
    username: "nadequeen",
  },
];
