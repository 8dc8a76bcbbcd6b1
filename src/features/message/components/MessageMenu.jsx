import { ActionSheet } from "@shared/components";
import { formatDateTime } from "@shared/format";
import { buildCopyAction, buildReportAction } from "@shared/menuActions";

export function MessageMenu({ message, ...sheetProps }) {
  const actions = [
    buildCopyAction(message.plainText),
    !message.isOwn && buildReportAction("message", message.id),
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
