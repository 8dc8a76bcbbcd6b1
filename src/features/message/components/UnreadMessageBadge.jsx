import { UnreadCount } from "@shared/components";
import { useUnreadMessageCount } from "../hooks/useMessageQueries";

export function UnreadMessageBadge() {
  return <UnreadCount isSmall count={useUnreadMessageCount()} />;
}
