const { buildPath } = require("../scenePaths");

const buildConversationPath = (username) =>
  buildPath("messages/:id", `users WHERE username = '${username}'`);

async function searchMessages(page) {
  await page.getByLabel("Search all conversations").fill("monitor");
  await page.getByText("Halvar").waitFor();
}

module.exports = [
  { name: "inbox", routeName: "ConversationList", path: "messages" },
  {
    name: "swipe",
    routeName: "ConversationList",
    path: "messages",
    async interact(page) {
      const { x, y, width } = await page.getByRole("button", { name: "nadequeen" }).boundingBox();
      await page.mouse.move(x + width - 40, y + 30);
      await page.mouse.down();
      await page.mouse.move(x + width - 160, y + 30, { steps: 8 });
    },
  },
  { name: "search", routeName: "ConversationList", path: "messages", interact: searchMessages },
  {
    name: "search-match",
    routeName: "ConversationList",
    path: "messages",
    async interact(page) {
      await page.getByLabel("Search all conversations").fill("attic");
      await page.getByRole("button", { name: "attic" }).click();
    },
  },
  { name: "conversation", routeName: "Conversation", path: buildConversationPath("nadequeen") },
  { name: "read-only", routeName: "Conversation", path: buildConversationPath("zipline") },
  {
    name: "failed-message",
    routeName: "Conversation",
    path: buildConversationPath("lowping"),
    async interact(page) {
      await page.route(`${process.env.REAL_SERVER_URL}/messages`, (route) => route.abort());
      await page.getByLabel("Your message").fill("Does six o’clock work?");
      await page.getByRole("button", { name: "Send message" }).click();
      await page.getByText("Not sent").waitFor();
    },
  },
];
