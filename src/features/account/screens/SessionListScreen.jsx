import LogOut from "lucide-react-native/icons/log-out";
import Smartphone from "lucide-react-native/icons/smartphone";
import {
  ActionButton,
  Card,
  IconButton,
  ListRow,
  PaginatedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
} from "@shared/components";
import { formatDateTime, joinDetails } from "@shared/format";
import { useRevokeSessions } from "../hooks/useAccountMutations";
import { useSessionList } from "../hooks/useAccountQueries";

export function SessionListScreen() {
  const sessionsQuery = useSessionList();
  const revokeMutation = useRevokeSessions();
  const signOutOthersButton =
    sessionsQuery.data?.length > 1 ? (
      <ActionButton
        isWrite
        variant="destructive"
        label="Sign out all other devices"
        className="mx-4 my-3"
        onPress={() => revokeMutation.mutate()}
      />
    ) : null;
  return (
    <Screen header={<ScreenHeader title="Signed-in devices" />}>
      <QueryBoundary query={sessionsQuery}>
        <PaginatedList
          query={sessionsQuery}
          renderItem={({ item }) => (
            <SessionRow session={item} onRevoke={() => revokeMutation.mutate(item.id)} />
          )}
        />
        {signOutOthersButton}
      </QueryBoundary>
    </Screen>
  );
}

function SessionRow({ session, onRevoke }) {
  const deviceName = session.deviceName || "Unnamed device";
  return (
    <Card className="mx-4 mt-2 py-1.5">
      <ListRow
        icon={Smartphone}
        label={deviceName}
        description={joinDetails("Signed in", formatDateTime(session.createdAt))}
        detail={session.isCurrent && "This device"}
        detailTone="textAccent"
        trailing={
          !session.isCurrent && (
            <IconButton
              isWrite
              icon={LogOut}
              label={`Sign out ${deviceName}`}
              size={20}
              tone="danger"
              onPress={onRevoke}
            />
          )
        }
      />
    </Card>
  );
}
