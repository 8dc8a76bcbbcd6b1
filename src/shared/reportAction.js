import Flag from "lucide-react-native/icons/flag";
import { openScreen } from "./navigation";

/** Returns the entry of an ActionSheet that opens the report sheet for a target. */
export function buildReportAction(targetType, targetId, label = "Report") {
  return {
    icon: Flag,
    label,
    tone: "danger",
    isWrite: true,
    onPress: () => openScreen("Report", { targetType, targetId }),
  };
}
