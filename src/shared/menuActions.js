import Copy from "lucide-react-native/icons/copy";
import Flag from "lucide-react-native/icons/flag";
import Trash from "lucide-react-native/icons/trash";
import { confirmAction } from "./components";
import { copyText } from "./feedback";
import { openScreen } from "./navigation";

/** Returns an ActionSheet action, or false when there is no text to copy. */
export function buildCopyAction(text) {
  return text !== "" && { icon: Copy, label: "Copy text", onPress: () => copyText(text) };
}

/** Returns an ActionSheet action that calls onConfirm once the user has accepted `message`. */
export function buildDeleteAction({ noun, message, onConfirm }) {
  async function confirmDeletion() {
    if (await confirmAction({ title: `Delete this ${noun}?`, message, confirmLabel: "Delete" })) {
      onConfirm();
    }
  }
  return {
    icon: Trash,
    label: `Delete ${noun}`,
    tone: "danger",
    isWrite: true,
    onPress: confirmDeletion,
  };
}

/** Returns an ActionSheet action that opens the report sheet for a target. */
export function buildReportAction(targetType, targetId, label = "Report") {
  return {
    icon: Flag,
    label,
    tone: "danger",
    isWrite: true,
    onPress: () => openScreen("Report", { targetType, targetId }),
  };
}
