const { randomUUID } = require("node:crypto");
const { callApi, createMember, executeSql } = require("./client");

/** Creates a topic with one post per body, by a new member in a new section, and returns it. */
async function createThread(bodies) {
  const sectionId = randomUUID();
  const uniqueSuffix = sectionId.slice(0, 8);
  executeSql(
    "INSERT INTO forum_sections (id, title, kind) VALUES (:'sectionId', :'title', 'general')",
    { sectionId, title: `Section ${uniqueSuffix}` },
  );
  const author = await createMember();
  const topic = await callApi(author, "POST", "/topics", {
    sectionId,
    title: `Topic ${uniqueSuffix}`,
    body: bodies[0],
  });
  for (const body of bodies.slice(1)) {
    await callApi(author, "POST", "/posts", { topicId: topic.id, body });
  }
  return topic;
}

/** Returns a new member's session and a topic of 45 posts, "Post 1" to "Post 45", read to readPostNumber. */
async function createPartlyReadThread(readPostNumber) {
  const topic = await createThread(Array.from({ length: 45 }, (_, index) => `Post ${index + 1}`));
  const session = await createMember();
  await callApi(session, "PUT", `/topics/${topic.id}/read`, { postNumber: readPostNumber });
  return { session, topic };
}

module.exports = { createPartlyReadThread, createThread };
