import { Screen, ScreenHeader, SignInPlaceholder } from "@shared/components";
import { useCurrentUser } from "@shared/session";
import { ConversationView } from "../components/ConversationView";

export function ConversationScreen({ navigation, route }) {
  const { userId, messageId } = route.params;
  if (useCurrentUser() === null) {
    return (
      <Screen glow="teal" header={<ScreenHeader title="Messages" />}>
        <SignInPlaceholder
          title="Messages are private"
          message="Sign in to open this conversation."
        />
      </Screen>
    );
  }
  return (
    <ConversationView
      key={`${userId}:${messageId}`}
      userId={userId}
      messageId={messageId}
      onArchive={() => navigation.isFocused() && navigation.goBack()}
    />
  );
}
