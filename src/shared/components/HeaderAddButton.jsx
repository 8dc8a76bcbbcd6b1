import Plus from "lucide-react-native/icons/plus";
import { useWindowDimensions } from "react-native";
import { useIsLargeText, useIsTablet } from "../hooks";
import { ActionButton } from "./ActionButton";
import { IconButton } from "./IconButton";

const MIN_LABELED_WINDOW_WIDTH = 360;

/** The create action of a ScreenHeader. It is an icon alone where the title needs the width. */
export function HeaderAddButton(buttonProps) {
  const isLargeText = useIsLargeText();
  const isTablet = useIsTablet();
  const isNarrow = useWindowDimensions().width < MIN_LABELED_WINDOW_WIDTH;
  return isLargeText || isTablet || isNarrow ? (
    <IconButton icon={Plus} surface="accent" tone="onAccent" {...buttonProps} />
  ) : (
    <ActionButton isCompact icon={Plus} variant="confirm" className="mr-2" {...buttonProps} />
  );
}
