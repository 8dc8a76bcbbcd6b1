const { executeSql } = require("../../realServer/client");

const buildUserPath =
  (suffix = "") =>
  () =>
    `users/${executeSql("SELECT id FROM users WHERE username = 'Brokkr'")}${suffix}`;

const tabScenes = ["Story", "Guestbook", "Friends", "Demos", "Photos", "5v5", "Posts"].map(
  (name) => ({
    name: `${name.toLowerCase()}-tab`,
    routeName: "UserDetail",
    path: buildUserPath(),
    interact: (page) => page.getByRole("tab", { name }).last().click(),
  }),
);

const staffScenes = [
  {
    name: "medal-award",
    routeName: "MedalAward",
    path: buildUserPath("/award-medal?username=Brokkr"),
  },
  { name: "medal-list", routeName: "MedalList", path: "medals" },
  { name: "medal-editor", routeName: "MedalEditor", path: "medals/edit" },
].map((scene) => ({ ...scene, username: "nadequeen" }));

module.exports = [
  { name: "own", routeName: "OwnProfile", path: "profile" },
  { name: "user", routeName: "UserDetail", path: buildUserPath() },
  { name: "by-name", routeName: "UserByName", path: "user?username=rusher" },
  { name: "story", routeName: "UserStory", path: buildUserPath("/story") },
  {
    name: "story-2004",
    routeName: "UserStory",
    path: buildUserPath("/story"),
    interact: (page) => page.getByRole("button", { name: "2004", exact: true }).click(),
  },
  { name: "history", routeName: "SharedHistory", path: buildUserPath("/history") },
  { name: "medals", routeName: "UserMedals", path: buildUserPath("/medals") },
  { name: "editor", routeName: "ProfileEditor", path: "profile/edit" },
  {
    name: "editor-favourites",
    routeName: "ProfileEditor",
    path: "profile/edit",
    interact: (page) => page.getByRole("button", { name: "Remove CS2" }).scrollIntoViewIfNeeded(),
  },
  {
    name: "guestbook-editor",
    routeName: "GuestbookEditor",
    path: buildUserPath("/sign?username=Brokkr"),
  },
  ...tabScenes,
  ...staffScenes,
];
