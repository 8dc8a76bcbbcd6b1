import { useIsFocused } from "@react-navigation/native";
import { focusManager, useMutation } from "@tanstack/react-query";
import { useEffect, useSyncExternalStore } from "react";
import { useIsOffline } from "@shared/http";
import { refetchConversation } from "../services/messageCache";
import { setConversationReadPosition } from "../services/messageRequests";

const getIsAppActive = () => focusManager.isFocused();

/** Saves seenMessageNumber as the read position, but only while the user can see the screen. */
export function useMessageReadTracking(conversation, seenMessageNumber) {
  const userId = conversation.user.id;
  const isAppActive = useSyncExternalStore(focusManager.subscribe, getIsAppActive);
  const isFocused = useIsFocused();
  const isOffline = useIsOffline();
  const shouldSave =
    isAppActive &&
    isFocused &&
    !isOffline &&
    seenMessageNumber > conversation.lastReadMessageNumber;

  const { mutate: saveReadPosition } = useMutation({
    mutationFn: (messageNumber) => setConversationReadPosition(userId, messageNumber),
    onSuccess: () => refetchConversation(userId),
    // After a failure the messages stay unread, and the next reconnection or message saves again.
    meta: { isErrorShownInline: true },
  });

  useEffect(() => {
    if (shouldSave) {
      saveReadPosition(seenMessageNumber);
    }
  }, [saveReadPosition, seenMessageNumber, shouldSave]);
}
