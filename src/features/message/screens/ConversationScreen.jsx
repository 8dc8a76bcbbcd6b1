import { useEffect } from "react";
import { Screen, ScreenHeader, SignInPlaceholder } from "@shared/components";
import { useCurrentUser } from "@shared/session";
import { ConversationView } from "../components/ConversationView";
import { attachAdToDraft } from "../services/messageDrafts";

export function ConversationScreen({ navigation, route }) {
  const { userId, messageId, adId } = route.params;
  useEffect(() => {
    if (adId) attachAdToDraft(userId, adId);
  }, [adId, userId]);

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
