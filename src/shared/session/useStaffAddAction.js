import Plus from "lucide-react-native/icons/plus";
import { useIsModerator } from "./sessionStore";

/** Returns the button props of a moderator's create action, and false for other users. */
export function useStaffAddAction(label, onPress) {
  return useIsModerator() && { icon: Plus, label, isWrite: true, onPress };
}
