import Copy from "lucide-react-native/icons/copy";
import Flag from "lucide-react-native/icons/flag";
import { ActionSheet } from "@shared/components";
import { copyText } from "@shared/feedback";
import { formatDateTime } from "@shared/format";
import { openScreen } from "@shared/navigation";

export function MessageMenu({ message, ...sheetProps }) {
  const actions = [
    message.plainText !== "" && {
      icon: Copy,
      label: "Copy text",
      onPress: () => copyText(message.plainText),
    },
    !message.isOwn && {
      icon: Flag,
      label: "Report",
      tone: "danger",
      isWrite: true,
      onPress: () => openScreen("Report", { targetType: "message", targetId: message.id }),
    },
  ];
  return (
    <ActionSheet
      {...sheetProps}
      title="Message"
      subtitle={formatDateTime(message.createdAt)}
      actions={actions}
    />
  );
}
