const { executeSql } = require("../../realServer/client");

const getAdId = (titleStart) =>
  executeSql("SELECT id FROM ads WHERE starts_with(title, :'titleStart')", { titleStart });

module.exports = [
  { name: "ads", routeName: "AdList", path: "ads" },
  {
    name: "ads-selected",
    routeName: "AdList",
    path: "ads",
    interact: (page) => page.getByRole("button", { name: "60% keyboard" }).click(),
  },
  { name: "own-ad", routeName: "Ad", path: () => `ads/${getAdId("Northwave")}` },
  {
    name: "message-seller",
    routeName: "Ad",
    path: () => `ads/${getAdId("Graphics card")}`,
    async interact(page) {
      await page.getByRole("button", { name: "Message seller" }).click();
      await page.getByLabel("Your message").waitFor();
    },
  },
  { name: "editor", routeName: "AdEditor", path: () => `ad-editor?adId=${getAdId("Northwave")}` },
];
