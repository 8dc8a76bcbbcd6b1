import { getDraft } from "@shared/drafts";
import { openScreen } from "@shared/navigation";
import { getCurrentUser, requireSession } from "@shared/session";
import { buildDraftKey, saveForumDraft } from "./forumDrafts";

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

/** An empty draft starts with a mention of the post's author, who is then notified. */
export function openReplyComposer(post, topicTitle) {
  const { id: authorId, username, isDeleted } = post.author;
  const mention = /^\w+$/.test(username) ? `@${username} ` : `@"${username}" `;
  const hasRecipient = !isDeleted && authorId !== getCurrentUser().id;
  openReplyDraft(post, topicTitle, (body) => (body === "" && hasRecipient ? mention : body));
}

/** Adds a quote of text, which is all or a part of post, to the end of the draft. */
export function openQuoteComposer(post, topicTitle, text) {
  const escapedUsername = post.author.username.replace(/["“”„\\]/g, "\\$&");
  const quote = `[quote="${escapedUsername}" post_id=${post.id}]${text}[/quote]\n`;
  openReplyDraft(post, topicTitle, (body) =>
    body.trim() === "" ? quote : `${body.trimEnd()}\n\n${quote}`,
  );
}
