const { expect, test } = require("@playwright/test");
const { openPreview } = require("../browser/preview");
const { createMember } = require("../realServer/client");

const TWO_PANE_SECTIONS = [
  { path: "articles", rowTitle: "Winter Cup final sells out", detailText: "Tickets went on sale" },
  { path: "ads", rowTitle: "60% keyboard", detailText: "Message seller" },
];

for (const { path, rowTitle, detailText } of TWO_PANE_SECTIONS) {
  test(`a tablet shows one of the ${path} beside their list`, async ({ page }) => {
    await openPreview(page, path, { device: "tablet" });
    const row = page.getByRole("button", { name: rowTitle });

    await row.click();

    await expect(page.getByText(detailText).last()).toBeInViewport();
    await expect(row).toBeInViewport();
  });
}

test("a question expands to its whole answer", async ({ page }) => {
  await openPreview(page, "help");

  await page.getByRole("button", { name: "How do I earn points?" }).click();

  await expect(page.getByText("Spend them in the shop")).toBeInViewport({ ratio: 1 });
});

test("the report sheet closes once an ad is reported", async ({ page }) => {
  await openPreview(page, "ads", { session: await createMember() });
  await page.getByRole("button", { name: "60% keyboard" }).click();
  await page.getByRole("button", { name: "Ad options" }).click();
  await page.getByRole("button", { name: "Report" }).click();

  await page.getByText("Spam or advertising").click();

  await expect(page.getByText("Spam or advertising")).toBeHidden();
});
