import { ScrollView } from "react-native";
import { requireSession } from "../session";
import { EmptyPlaceholder } from "./EmptyPlaceholder";

/** The content of a screen that has nothing to show to a guest. */
export function SignInPlaceholder({
  title = "For members only",
  message = "Sign in to open this screen.",
}) {
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyPlaceholder
        title={title}
        message={message}
        action={{ label: "Sign in", onPress: requireSession }}
      />
    </ScrollView>
  );
}
