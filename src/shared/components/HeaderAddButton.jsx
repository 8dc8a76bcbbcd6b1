import Plus from "lucide-react-native/icons/plus";
import { useIsLargeText, useIsSmallPhone, useIsTablet } from "../hooks";
import { ActionButton } from "./ActionButton";
import { IconButton } from "./IconButton";

/** The create action of a ScreenHeader. It is an icon alone where the title needs the width. */
export function HeaderAddButton(buttonProps) {
  const isLargeText = useIsLargeText();
  const isTablet = useIsTablet();
  const isSmallPhone = useIsSmallPhone();
  return isLargeText || isTablet || isSmallPhone ? (
    <IconButton icon={Plus} surface="accent" tone="onAccent" {...buttonProps} />
  ) : (
    <ActionButton isCompact icon={Plus} variant="confirm" className="mr-2" {...buttonProps} />
  );
}
