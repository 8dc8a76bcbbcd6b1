import { getDraft } from "@shared/drafts";
import { openScreen } from "@shared/navigation";
import { getCurrentUser, requireSession } from "@shared/session";
import { buildDraftKey, saveForumDraft } from "./forumDrafts";

const LONE_MENTION_PATTERN = /^@(\w+|"[^"]+") $/;

/** Needs a session but no connection, since a topic can be drafted offline. */
export function openTopicComposer(sectionId) {
  if (requireSession()) {
    openScreen("Composer", { sectionId });
  }
}

/** Opens the composer on the topic's reply draft, after replacing its body with `updateBody(body)`. */
function openReplyDraft(post, topicTitle, updateBody) {
  const target = { topicId: post.topicId, topicTitle };
  const body = getDraft(buildDraftKey(target))?.body ?? "";
  if (updateBody(body) !== body) {
    saveForumDraft(target, { body: updateBody(body) });
  }
  openScreen("Composer", target);
}

/** A draft in which nothing is written yet starts with a mention of the post's author, who is then notified. */
export function openReplyComposer(post, topicTitle) {
  const { id: authorId, username, isDeleted } = post.author;
  const mention = /^\w+$/.test(username) ? `@${username} ` : `@"${username}" `;
  const initialBody = isDeleted || authorId === getCurrentUser().id ? "" : mention;
  openReplyDraft(post, topicTitle, (body) =>
    body === "" || LONE_MENTION_PATTERN.test(body) ? initialBody : body,
  );
}

/** Adds a quote of text, which is all or a part of post, to the end of the draft. */
export function openQuoteComposer(post, topicTitle, text) {
  const escapedUsername = post.author.username.replace(/["“”„\\]/g, "\\$&");
  const quote = `[quote="${escapedUsername}" post_id=${post.id}]${text}[/quote]\n`;
  openReplyDraft(post, topicTitle, (body) =>
    body.trim() === "" ? quote : `${body.trimEnd()}\n\n${quote}`,
  );
}
