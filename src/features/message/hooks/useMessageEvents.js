import { useRealtimeEvent } from "@shared/realtime";
import { getCurrentUser } from "@shared/session";
import { refetchConversation, refetchMessage } from "../services/messageCache";

/** Keeps conversations, their lists and the tab badge current. Mount it once. */
export function useMessageEvents() {
  useRealtimeEvent("message:new", ({ senderId, recipientId, messageNumber }) =>
    refetchMessage(senderId === getCurrentUser()?.id ? recipientId : senderId, messageNumber),
  );
  useRealtimeEvent("message:archived", ({ userId }) => refetchConversation(userId));
  useRealtimeEvent("message:read", ({ userId }) => refetchConversation(userId));
  useRealtimeEvent("notification:new", ({ type, targetId }) => {
    if (type === "friend_accepted") {
      refetchConversation(targetId);
    }
  });
}
