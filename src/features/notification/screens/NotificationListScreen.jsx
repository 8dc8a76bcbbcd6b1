import Bell from "lucide-react-native/icons/bell";
import CheckCheck from "lucide-react-native/icons/check-check";
import Settings from "lucide-react-native/icons/settings";
import {
  IconButton,
  PaginatedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SignInPlaceholder,
} from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useCurrentUser } from "@shared/session";
import { NotificationRow } from "../components/NotificationRow";
import {
  useMarkAllNotificationsRead,
  useOpenNotification,
} from "../hooks/useNotificationMutations";
import { useNotifications, useUnreadNotificationCount } from "../hooks/useNotificationQueries";

const EMPTY_STATE = {
  icon: Bell,
  title: "Nothing new",
  message: "Follow a topic, and its replies show up here.",
  action: { label: "Browse topics", onPress: () => openScreen("TopicList") },
};

export function NotificationListScreen() {
  const isSignedIn = useCurrentUser() !== null;
  const isLargeText = useIsLargeText();
  const header = (
    <ScreenHeader title="Notifications" isCompact={isLargeText}>
      {isSignedIn && <HeaderActions />}
    </ScreenHeader>
  );
  return (
    <Screen header={header}>
      {isSignedIn ? (
        <NotificationList />
      ) : (
        <SignInPlaceholder
          title="Never miss a reply"
          message="Sign in to see who answered, quoted or messaged you."
        />
      )}
    </Screen>
  );
}

function HeaderActions() {
  const unreadCount = useUnreadNotificationCount();
  const { mutate: markAllRead, isPending } = useMarkAllNotificationsRead();
  return (
    <>
      <IconButton
        isWrite
        icon={CheckCheck}
        label="Mark all read"
        disabled={unreadCount === 0 || isPending}
        onPress={markAllRead}
      />
      <IconButton
        icon={Settings}
        label="Notification settings"
        onPress={() => openScreen("NotificationPreferences")}
      />
    </>
  );
}

function NotificationList() {
  const query = useNotifications();
  const openNotification = useOpenNotification();
  return (
    <QueryBoundary query={query}>
      <PaginatedList
        query={query}
        emptyState={EMPTY_STATE}
        renderItem={({ item }) => <NotificationRow notification={item} onOpen={openNotification} />}
      />
    </QueryBoundary>
  );
}
