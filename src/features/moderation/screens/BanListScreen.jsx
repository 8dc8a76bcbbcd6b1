import Ban from "lucide-react-native/icons/ban";
import { View } from "react-native";
import {
  ActionButton,
  Card,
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
          renderItem={({ item }) => <BanCard ban={item} />}
        />
      </QueryBoundary>
    </Screen>
  );
}

function BanCard({ ban }) {
  const { mutate: liftBan, isPending } = useLiftBan();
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
          onPress={() => liftBan(ban.user.id)}
        />
      </View>
      <Typography tone="textSecondary">{ban.reason}</Typography>
    </Card>
  );
}
