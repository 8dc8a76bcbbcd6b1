module.exports = [
  { name: "feed", routeName: "HomeFeed", path: "home" },
  { name: "menu", routeName: "Menu", path: "menu" },
];
