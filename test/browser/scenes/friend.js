module.exports = [
  { name: "friends", routeName: "FriendList", path: "friends" },
  { name: "requests", routeName: "FriendList", path: "friends?filter=requests" },
  {
    name: "search",
    routeName: "FriendList",
    path: "friends",
    async interact(page) {
      await page.getByLabel("Find a member by name").fill("rush");
      await page.getByText("rusher").waitFor();
    },
  },
  { name: "blocked", routeName: "BlockedUsers", path: "blocked-users", username: "tapfire" },
];
