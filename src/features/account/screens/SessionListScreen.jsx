import LogOut from "lucide-react-native/icons/log-out";
import Smartphone from "lucide-react-native/icons/smartphone";
import { View } from "react-native";
import {
  ActionButton,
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
        className="mx-4 my-2"
        onPress={() => revokeMutation.mutate()}
      />
    ) : null;
  return (
    <Screen header={<ScreenHeader title="Signed-in devices" />}>
      <QueryBoundary query={sessionsQuery}>
        <PaginatedList
          query={sessionsQuery}
          ListHeaderComponent={signOutOthersButton}
          renderItem={({ item }) => (
            <SessionRow session={item} onRevoke={() => revokeMutation.mutate(item.id)} />
          )}
        />
      </QueryBoundary>
    </Screen>
  );
}

function SessionRow({ session, onRevoke }) {
  const deviceName = session.deviceName || "Unnamed device";
  return (
    <View className="border-b border-borderSubtle py-1">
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
    </View>
  );
}
