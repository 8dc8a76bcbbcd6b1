import { useMutation } from "@tanstack/react-query";
import { deleteSentDraft, getDraft } from "@shared/drafts";
import { playHaptic } from "@shared/feedback";
import { getPageNumber, queryClient } from "@shared/query";
import {
  invalidateTopic,
  seedTopic,
  updateCachedPost,
  updateCachedTopic,
} from "../services/forumCache";
import { buildDraftKey, getComposerMode } from "../services/forumDrafts";
import { buildPostPageKey } from "../services/forumQueryKeys";
import { createPost, createTopic, updatePost } from "../services/forumRequests";
import { useSentReplyStore } from "../store/useSentReplyStore";

async function sendTopic(target, { sectionId, title, body, imageIds }, idempotencyKey) {
  const topic = await createTopic({ sectionId, title, body, imageIds }, idempotencyKey);
  seedTopic(topic);
  invalidateTopic(topic.id);
  return topic;
}

async function sendReply({ topicId }, { body, imageIds }, idempotencyKey) {
  const post = await createPost({ topicId, body, imageIds }, idempotencyKey);
  queryClient.setQueryData(
    buildPostPageKey(topicId, getPageNumber(post.postNumber)),
    (posts) => posts && [...posts.filter(({ postNumber }) => postNumber < post.postNumber), post],
  );
  updateCachedTopic(topicId, { lastPostNumber: post.postNumber });
  invalidateTopic(topicId);
  useSentReplyStore.setState({ topicId, postNumber: post.postNumber });
  return post;
}

async function sendEdit({ postId }, { body, imageIds }) {
  const post = await updatePost(postId, { body, imageIds });
  updateCachedPost(post, post);
  return post;
}

const SENDERS = { topic: sendTopic, reply: sendReply, edit: sendEdit };

/** Sends the values of the draft of target, and deletes the draft once the server has them. */
export function useSendDraft(target) {
  const draftKey = buildDraftKey(target);

  async function sendDraft({ images = [], ...values }) {
    const idempotencyKey = getDraft(draftKey)?.idempotencyKey;
    const sendContent = SENDERS[getComposerMode(target)];
    const result = await sendContent(
      target,
      { ...values, imageIds: images.map(({ id }) => id) },
      idempotencyKey,
    );
    deleteSentDraft(draftKey, idempotencyKey);
    playHaptic("success");
    return result;
  }

  return useMutation({ mutationFn: sendDraft, meta: { isErrorShownInline: true } });
}
