import { EmptyPlaceholder, Screen, ScreenHeader } from "@shared/components";

export function ConversationListScreen() {
  return (
    <Screen glow="teal" header={<ScreenHeader title="Messages" leading="none" />}>
      <EmptyPlaceholder title="No messages — add friends to chat" />
    </Screen>
  );
}
