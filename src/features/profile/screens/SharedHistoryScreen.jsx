import { View } from "react-native";
import { PhotoTile } from "@features/gallery";
import {
  CardSkeleton,
  PaginatedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SignInPlaceholder,
  Typography,
  UserAvatar,
} from "@shared/components";
import { useCurrentUser } from "@shared/session";
import { SharedHistorySummary } from "../components/SharedHistorySummary";
import {
  useProfile,
  useProfileRefreshOnFocus,
  useSharedHistory,
  useUserList,
} from "../hooks/useProfileQueries";
import { invalidateProfileQueries } from "../services/profileCache";

export function SharedHistoryScreen({ route }) {
  const currentUser = useCurrentUser();
  return (
    <Screen glow="gold" header={<ScreenHeader isCompact title="Our history" />}>
      {currentUser ? (
        <SharedHistory currentUser={currentUser} userId={route.params.userId} />
      ) : (
        <SignInPlaceholder
          title="Where did you two meet?"
          message="Sign in to see what you share with this member."
        />
      )}
    </Screen>
  );
}

function SharedHistory({ currentUser, userId }) {
  const otherUser = useProfile(userId).data?.user;
  const photosQuery = useUserList(userId, "shared-photos");
  useProfileRefreshOnFocus(userId);
  return (
    <QueryBoundary query={useSharedHistory(userId)} skeleton={<CardSkeleton />}>
      {(history) => (
        <PaginatedList
          query={photosQuery}
          onRefresh={invalidateProfileQueries}
          numColumns={3}
          ListHeaderComponent={
            <>
              {otherUser && <UserPair currentUser={currentUser} otherUser={otherUser} />}
              <SharedHistorySummary history={history} />
            </>
          }
          ListEmptyComponent={
            history.photoCount > 0 ? <QueryBoundary query={photosQuery} skeleton={null} /> : null
          }
          renderItem={({ item }) => <PhotoTile item={item} />}
        />
      )}
    </QueryBoundary>
  );
}

function UserPair({ currentUser, otherUser }) {
  return (
    <View className="items-center gap-2 px-4 pb-4 pt-8">
      <View className="flex-row gap-3">
        <UserAvatar user={currentUser} size={80} />
        <UserAvatar user={otherUser} size={80} />
      </View>
      <Typography role="heading" variant="display" className="text-center">
        You and {otherUser.username}
      </Typography>
    </View>
  );
}
