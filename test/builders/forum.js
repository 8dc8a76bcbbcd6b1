import { buildPage, buildParagraph, buildUserSummary, fakeServer, generateId } from "@test";

const CREATION_TIME = "2004-10-31T12:00:00Z";

export function buildTopic(fields) {
  return {
    id: generateId(),
    sectionId: generateId(),
    sectionTitle: "Counter-Strike",
    title: "Your best LAN memory",
    author: buildUserSummary(),
    postCount: 1,
    replyCount: 0,
    lastPostNumber: 1,
    lastPostAt: CREATION_TIME,
    createdAt: CREATION_TIME,
    locked: false,
    pinned: false,
    isNew: false,
    isFollowed: false,
    unreadCount: 0,
    firstUnreadPostNumber: 1,
    ...fields,
  };
}

export function buildPost({ postNumber = 1, body = `Post ${postNumber}`, ...fields } = {}) {
  return {
    id: generateId(),
    postNumber,
    author: buildUserSummary(),
    body,
    bodyNodes: [buildParagraph(body)],
    plainText: body,
    images: [],
    reactions: [],
    ownReaction: null,
    createdAt: CREATION_TIME,
    isDeleted: false,
    ...fields,
  };
}

/** Makes the fake server answer with a topic of posts, and returns that topic. */
export function serveThread(posts, topicFields) {
  const topic = buildTopic({
    postCount: posts.length,
    lastPostNumber: posts.at(-1).postNumber,
    ...topicFields,
  });
  const topicPosts = posts.map((post) => ({ ...post, topicId: topic.id }));
  fakeServer.setResponse(`GET /topics/${topic.id}`, topic);
  fakeServer.setResponse(`PUT /topics/${topic.id}/read`);
  fakeServer.setResponse(`GET /topics/${topic.id}/posts`, ({ params }) =>
    buildPage(topicPosts.filter((post) => post.postNumber > params.after).slice(0, 20)),
  );
  return topic;
}
