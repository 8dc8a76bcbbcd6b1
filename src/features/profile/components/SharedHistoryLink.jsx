import Handshake from "lucide-react-native/icons/handshake";
import { Card, ListRow } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useCurrentUser } from "@shared/session";

/** Shown to a signed-in user on another user's profile. */
export function SharedHistoryLink({ user }) {
  const currentUser = useCurrentUser();
  if (!currentUser || currentUser.id === user.id) {
    return null;
  }
  return (
    <Card className="mt-2">
      <ListRow
        hasChevron
        icon={Handshake}
        label="Our history"
        onPress={() => openScreen("SharedHistory", { userId: user.id })}
      />
    </Card>
  );
}
