import { useEffect, useMemo } from "react";
import { deleteDraft, useDraftsWithPrefix } from "@shared/drafts";
import { buildPendingKeyPrefix } from "../services/messageDrafts";

function isDelivered(pendingMessage, messages) {
  return messages.some(({ idempotencyKey }) => idempotencyKey === pendingMessage.idempotencyKey);
}

/** Returns the pending messages to userId, without those that a refetch has delivered before their response. */
export function usePendingMessages(userId, messages) {
  const storedMessages = useDraftsWithPrefix(buildPendingKeyPrefix(userId));

  useEffect(() => {
    storedMessages
      .filter((pendingMessage) => isDelivered(pendingMessage, messages))
      .forEach(({ draftKey }) => deleteDraft(draftKey));
  }, [messages, storedMessages]);

  return useMemo(
    () => storedMessages.filter((pendingMessage) => !isDelivered(pendingMessage, messages)),
    [messages, storedMessages],
  );
}
