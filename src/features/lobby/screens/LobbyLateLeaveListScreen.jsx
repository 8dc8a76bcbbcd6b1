import { differenceInMinutes } from "date-fns/differenceInMinutes";
import ClockAlert from "lucide-react-native/icons/clock-alert";
import {
  ListRow,
  PaginatedList,
  QueryBoundary,
  RowCard,
  Screen,
  ScreenHeader,
  UserIdentity,
} from "@shared/components";
import { formatDateTime } from "@shared/format";
import { openScreen } from "@shared/navigation";
import { useLateLeaveList } from "../hooks/useLobbyQueries";

export function LobbyLateLeaveListScreen() {
  const lateLeavesQuery = useLateLeaveList();
  return (
    <Screen
      glow="violet"
      header={
        <ScreenHeader title="Late leaves" subtitle="From 15 minutes before a lobby’s start" />
      }
    >
      <QueryBoundary query={lateLeavesQuery}>
        <PaginatedList
          query={lateLeavesQuery}
          emptyState={{
            icon: ClockAlert,
            title: "Nobody left late",
            message: "Players who drop out at the last minute appear here.",
          }}
          renderItem={({ item }) => <LateLeaveCard {...item} />}
        />
      </QueryBoundary>
    </Screen>
  );
}

function LateLeaveCard({ user, lobbyId, lobbyTitle, startsAt, leftAt }) {
  const minuteCount = differenceInMinutes(startsAt, leftAt, { roundingMethod: "ceil" });
  return (
    <RowCard className="mx-4 mt-2.5">
      <UserIdentity
        user={user}
        className="px-4 pb-2 pt-4"
        detail={
          minuteCount > 0 ? `Left ${minuteCount} min before the start` : "Left after the start"
        }
      />
      <ListRow
        hasChevron
        label={lobbyTitle}
        description={formatDateTime(startsAt)}
        onPress={() => openScreen("Lobby", { lobbyId })}
      />
    </RowCard>
  );
}
