import Plus from "lucide-react-native/icons/plus";
import { useIsLargeText, useIsTablet } from "../hooks";
import { ActionButton } from "./ActionButton";
import { IconButton } from "./IconButton";

/** The create action of a ScreenHeader. It is an icon alone with large text and in a tablet's list pane. */
export function HeaderAddButton(buttonProps) {
  const isLargeText = useIsLargeText();
  const isTablet = useIsTablet();
  return isLargeText || isTablet ? (
    <IconButton icon={Plus} surface="accent" tone="onAccent" {...buttonProps} />
  ) : (
    <ActionButton isCompact icon={Plus} variant="confirm" className="mr-2" {...buttonProps} />
  );
}
