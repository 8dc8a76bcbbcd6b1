import { useIsModerator } from "../session";
import { IconButton } from "./IconButton";

/** An IconButton for a moderator's write. Other users see nothing. */
export function StaffButton(buttonProps) {
  return useIsModerator() && <IconButton isWrite {...buttonProps} />;
}
