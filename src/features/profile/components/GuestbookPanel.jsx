import PenLine from "lucide-react-native/icons/pen-line";
import { ActionButton } from "@shared/components";
import { openScreen } from "@shared/navigation";

export function GuestbookPanel({ user }) {
  return (
    <ActionButton
      isWrite
      variant="outline"
      icon={PenLine}
      label="Sign the guestbook"
      className="mx-4 mb-1 mt-3.5"
      onPress={() => openScreen("GuestbookEditor", { userId: user.id, username: user.username })}
    />
  );
}
