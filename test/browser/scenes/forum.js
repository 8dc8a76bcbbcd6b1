const { executeSql } = require("../../realServer/client");
const { buildPath } = require("../scenePaths");

const SECTION_ROWS = "forum_sections WHERE title = 'Counter-Strike'";

const getTopicId = () => executeSql("SELECT id FROM topics WHERE title = 'Your best LAN memory'");

/** Earlier scenes advance the read position, so this moves it back to post 30. */
function prepareThreadPath() {
  const topicId = getTopicId();
  executeSql("UPDATE topic_reads SET last_read_post_number = 30 WHERE topic_id = :'topicId'", {
    topicId,
  });
  return `topics/${topicId}?postNumber=31`;
}

const clickButton = (page, name) => page.getByRole("button", { name }).last().click();
const openPostMenu = (page) => clickButton(page, "Reactions and actions for post 31");

module.exports = [
  { name: "sections", routeName: "SectionList", path: "forum" },
  { name: "topics", routeName: "TopicList", path: buildPath("topics?sectionId=:id", SECTION_ROWS) },
  {
    name: "selected-topic",
    routeName: "TopicList",
    path: buildPath("topics?sectionId=:id", SECTION_ROWS),
    interact: (page) => clickButton(page, "Your best LAN memory"),
  },
  { name: "thread", routeName: "Thread", path: prepareThreadPath },
  { name: "post-menu", routeName: "Thread", path: prepareThreadPath, interact: openPostMenu },
  {
    name: "quote",
    routeName: "Thread",
    path: prepareThreadPath,
    async interact(page) {
      await openPostMenu(page);
      await clickButton(page, "Quote a part");
    },
  },
  {
    name: "post",
    routeName: "Post",
    path: buildPath("posts/:id", "posts WHERE body LIKE 'All six land%'"),
  },
  {
    name: "reactions",
    routeName: "ReactionList",
    path: buildPath("posts/:id/reactions", "posts WHERE body LIKE 'That fuse%'"),
  },
  { name: "drafts", routeName: "DraftList", path: "drafts" },
  {
    name: "saved-draft",
    routeName: "DraftList",
    path: "drafts",
    async interact(page) {
      await clickButton(page, "Start a topic");
      await page.getByLabel("Title").fill("Who still has the Sugar Mill server?");
      await page.getByLabel("Post text").fill("I remember a beige tower under the third table.");
      await clickButton(page, "Close");
    },
  },
  { name: "composer", routeName: "Composer", path: "compose" },
  {
    name: "composer-smileys",
    routeName: "Composer",
    path: buildPath("compose?sectionId=:id", SECTION_ROWS),
    async interact(page) {
      await page.getByLabel("Title").fill("New desk, same sensitivity since 2003");
      await page
        .getByLabel("Post text")
        .fill("Finally retired the ball mouse. Still on [b]400 DPI[/b].");
      const fileChooser = page.waitForEvent("filechooser");
      await clickButton(page, "Add images");
      await (
        await fileChooser
      ).setFiles(["dev/seed/media/scene-keyboard-mouse.jpg", "dev/seed/media/scene-lan-hall.jpg"]);
      await page.getByText("2 of 5 images").waitFor();
      await clickButton(page, "Smiley picker");
    },
  },
  {
    name: "section-admin",
    routeName: "SectionAdmin",
    path: "staff/sections",
    username: "nadequeen",
  },
  {
    name: "section-editor",
    routeName: "SectionEditor",
    path: "staff/sections/edit",
    username: "nadequeen",
  },
  {
    name: "topic-settings",
    routeName: "TopicSettings",
    path: buildPath("topics/:id/settings", "topics WHERE locked"),
    username: "nadequeen",
  },
];
