const SEARCH_SCENE = { routeName: "GlobalSearch", path: "search" };

async function searchFor(page, segmentName, query) {
  await page.getByRole("tab", { name: segmentName }).click();
  const response = page.waitForResponse(/\/search\?/);
  await page.getByLabel("Search Homespawn").fill(query);
  await response;
}

const QUERIES_BY_SEGMENT = {
  Topics: "cs",
  Posts: "lan",
  Users: "rush",
  News: "lan",
  Marketplace: "pick",
};

module.exports = [
  { ...SEARCH_SCENE, name: "start" },
  ...Object.entries(QUERIES_BY_SEGMENT).map(([segmentName, query]) => ({
    ...SEARCH_SCENE,
    name: segmentName.toLowerCase(),
    interact: (page) => searchFor(page, segmentName, query),
  })),
  {
    ...SEARCH_SCENE,
    name: "author",
    async interact(page) {
      await searchFor(page, "Posts", "lan");
      await page.getByRole("button", { name: "Author", exact: true }).click();
    },
  },
  {
    ...SEARCH_SCENE,
    name: "recent",
    async interact(page) {
      for (const query of ["dockyard smokes", "sugar mill", "144 hz"]) {
        await page.getByLabel("Search Homespawn").fill(query);
        await page.getByLabel("Search Homespawn").press("Enter");
      }
      await page.getByRole("button", { name: "Clear search" }).click();
    },
  },
];
