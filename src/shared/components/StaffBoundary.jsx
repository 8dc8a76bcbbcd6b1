import ShieldCheck from "lucide-react-native/icons/shield-check";
import { ScrollView } from "react-native";
import { useIsModerator } from "../session";
import { EmptyPlaceholder } from "./EmptyPlaceholder";

/** Renders children for a moderator, and an explanation for other users. */
export function StaffBoundary({ children }) {
  if (useIsModerator()) {
    return children;
  }
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyPlaceholder
        icon={ShieldCheck}
        title="For moderators"
        message="These tools need a moderator’s account."
      />
    </ScrollView>
  );
}
