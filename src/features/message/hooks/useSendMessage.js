import { useMutation } from "@tanstack/react-query";
import { deleteDraft, getDraft } from "@shared/drafts";
import { playHaptic } from "@shared/feedback";
import { formatRequestError } from "@shared/http";
import { addSentMessage, refetchConversation } from "../services/messageCache";
import { createMessage } from "../services/messageRequests";
import { useSendStateStore } from "../store/useSendStateStore";

/** Returns the function that sends a PendingMessage to userId, for the first time or as a retry. */
export function useSendMessage(userId) {
  const { mutate } = useMutation({
    mutationFn: ({ body, images, adId, idempotencyKey }) =>
      createMessage({ recipientId: userId, body, imageId: images[0]?.id, adId }, idempotencyKey),
    // One request at a time keeps the messages in the order in which they were written.
    scope: { id: `sendMessage:${userId}` },
    onSuccess: (message, { draftKey }) => {
      // The draft is absent when a refetch has delivered the message, or its sender has signed out.
      if (getDraft(draftKey)) {
        addSentMessage(userId, message);
        deleteDraft(draftKey);
      }
    },
    onError: (error, { draftKey }) => {
      playHaptic("error");
      useSendStateStore.setState({ [draftKey]: { errorMessage: formatRequestError(error) } });
      refetchConversation(userId);
    },
    meta: { isErrorShownInline: true },
  });

  return (pendingMessage) => {
    useSendStateStore.setState({ [pendingMessage.draftKey]: { isSending: true } });
    mutate(pendingMessage);
  };
}
