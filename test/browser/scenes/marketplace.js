const { buildPath } = require("../scenePaths");

const OWN_AD_ROWS = "ads WHERE title LIKE 'Northwave%'";

module.exports = [
  { name: "ads", routeName: "AdList", path: "ads" },
  {
    name: "ads-selected",
    routeName: "AdList",
    path: "ads",
    interact: (page) => page.getByRole("button", { name: "60% keyboard" }).click(),
  },
  { name: "own-ad", routeName: "Ad", path: buildPath("ads/:id", OWN_AD_ROWS) },
  {
    name: "message-seller",
    routeName: "Ad",
    path: buildPath("ads/:id", "ads WHERE title LIKE 'Graphics card%'"),
    async interact(page) {
      await page.getByRole("button", { name: "Message seller" }).click();
      await page.getByLabel("Your message").waitFor();
    },
  },
  { name: "editor", routeName: "AdEditor", path: buildPath("ad-editor?adId=:id", OWN_AD_ROWS) },
];
