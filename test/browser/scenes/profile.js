const { buildPath, buildTabScenes } = require("../scenePaths");

const USER = "users WHERE username = 'Brokkr'";
const TABS = ["gear", "story", "guestbook", "friends", "demos", "photos", "lobbies", "posts"];

const scrollToTabs = (page) =>
  page
    .getByRole("tab", { name: "Gear" })
    .last()
    .evaluate((tab) => tab.closest("[role=tablist]").scrollIntoView());

const tabScenes = buildTabScenes("UserDetail", "users/:id", USER, TABS).map((scene) => ({
  ...scene,
  interact: scrollToTabs,
}));

const staffScenes = [
  {
    name: "medal-award",
    routeName: "MedalAward",
    path: buildPath("users/:id/award-medal?username=Brokkr", USER),
  },
  { name: "medal-list", routeName: "MedalList", path: "medals" },
  { name: "medal-editor", routeName: "MedalEditor", path: "medals/edit" },
].map((scene) => ({ ...scene, username: "nadequeen" }));

module.exports = [
  { name: "own", routeName: "OwnProfile", path: "profile" },
  { name: "user", routeName: "UserDetail", path: buildPath("users/:id", USER) },
  { name: "by-name", routeName: "UserByName", path: "user?username=rusher" },
  { name: "story", routeName: "UserStory", path: buildPath("users/:id/story", USER) },
  {
    name: "story-2004",
    routeName: "UserStory",
    path: buildPath("users/:id/story", USER),
    interact: (page) => page.getByRole("button", { name: "2004", exact: true }).click(),
  },
  { name: "history", routeName: "SharedHistory", path: buildPath("users/:id/history", USER) },
  { name: "medals", routeName: "UserMedals", path: buildPath("users/:id/medals", USER) },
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
    path: buildPath("users/:id/sign?username=Brokkr", USER),
  },
  ...tabScenes,
  ...staffScenes,
];
