import { useMutation } from "@tanstack/react-query";
import { useCallback } from "react";
import { showToast } from "@shared/feedback";
import { refetchConversation, removeListedConversation } from "../services/messageCache";
import { setConversationArchived } from "../services/messageRequests";

/** Returns the function that archives or unarchives a conversation and offers Undo. It resolves to false on failure. */
export function useToggleArchive() {
  const { mutate, mutateAsync } = useMutation({
    mutationFn: ({ userId, isArchived }) => setConversationArchived(userId, isArchived),
    onSuccess: (response, { userId }) => {
      removeListedConversation(userId);
      refetchConversation(userId);
    },
  });

  return useCallback(
    async ({ user, isArchived }) => {
      try {
        await mutateAsync({ userId: user.id, isArchived: !isArchived });
      } catch {
        // The query client has shown the error.
        return false;
      }
      showToast(`${isArchived ? "Moved to inbox" : "Archived"}: ${user.username}`, {
        label: "Undo",
        onPress: () => mutate({ userId: user.id, isArchived }),
      });
      return true;
    },
    [mutate, mutateAsync],
  );
}
