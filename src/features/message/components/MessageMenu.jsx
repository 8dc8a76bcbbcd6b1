import { ActionSheet } from "@shared/components";
import { formatDateTime } from "@shared/format";
import { buildCopyAction } from "@shared/menuActions";
import { buildReportAction } from "@shared/reportAction";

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
