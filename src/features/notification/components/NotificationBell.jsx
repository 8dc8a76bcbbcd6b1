import Bell from "lucide-react-native/icons/bell";
import { View } from "react-native";
import { formatUnreadCount, IconButton } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useUnreadNotificationCount } from "../hooks/useNotificationQueries";

export function NotificationBell({ tone }) {
  const unreadCount = useUnreadNotificationCount();
  return (
    <IconButton
      icon={Bell}
      tone={tone}
      label={
        unreadCount ? `Notifications, ${formatUnreadCount(unreadCount)} unread` : "Notifications"
      }
      onPress={() => openScreen("NotificationList")}
    >
      {unreadCount > 0 && (
        <View className="absolute right-2 top-2 size-3 rounded-full border-2 border-screenBackground bg-live" />
      )}
    </IconButton>
  );
}
