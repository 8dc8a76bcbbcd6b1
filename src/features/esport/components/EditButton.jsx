import Pencil from "lucide-react-native/icons/pencil";
import { IconButton } from "@shared/components";
import { useIsModerator } from "@shared/session";

/** Renders nothing unless the user is a moderator. */
export function EditButton(buttonProps) {
  return useIsModerator() && <IconButton isWrite icon={Pencil} size={20} {...buttonProps} />;
}
