import Ban from "lucide-react-native/icons/ban";
import { View } from "react-native";
import {
  ActionButton,
  Card,
  confirmAction,
  PaginatedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  Typography,
  UserIdentity,
} from "@shared/components";
import { formatDateTime } from "@shared/format";
import { useLiftBan } from "../hooks/useModerationMutations";
import { useBans } from "../hooks/useModerationQueries";

const EMPTY_STATE = {
  icon: Ban,
  title: "Nobody is banned",
  message: "Ban a member from their profile or from a report.",
};

export function BanListScreen() {
  const bansQuery = useBans();
  return (
    <Screen glow="red" header={<ScreenHeader title="Bans" />}>
      <QueryBoundary query={bansQuery}>
        <PaginatedList
          query={bansQuery}
          emptyState={EMPTY_STATE}
          keyExtractor={(ban) => ban.user.id}
          renderItem={({ item }) => <BanCard key={item.user.id} ban={item} />}
        />
      </QueryBoundary>
    </Screen>
  );
}

function BanCard({ ban }) {
  const { mutate: liftBan, isPending } = useLiftBan();

  async function confirmLift() {
    const isConfirmed = await confirmAction({
      title: `Let ${ban.user.username} back in?`,
      message: "They can sign in again at once.",
      confirmLabel: "Lift the ban",
      isDestructive: false,
    });
    if (isConfirmed) liftBan(ban.user.id);
  }

  return (
    <Card className="mx-4 mt-2 gap-2 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <UserIdentity
          user={ban.user}
          detail={ban.expiresAt ? `Ends ${formatDateTime(ban.expiresAt)}` : "Permanent"}
        />
        <ActionButton
          isCompact
          isWrite
          variant="secondary"
          label="Lift ban"
          isLoading={isPending}
          onPress={confirmLift}
        />
      </View>
      <Typography tone="textSecondary">{ban.reason}</Typography>
    </Card>
  );
}
