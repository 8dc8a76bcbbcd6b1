import { View } from "react-native";
import { FriendActionButton, useRelationshipStatus } from "@features/friend";
import { Typography } from "@shared/components";
import { MessageComposer } from "./MessageComposer";

/** The composer for a friend. While a friend request is unanswered, it edits the draft and cannot send. */
export function ConversationFooter({ conversation, onSend }) {
  const { canSend, user } = conversation;
  if (canSend) {
    return <MessageComposer userId={user.id} onSend={onSend} />;
  }
  return user.isDeleted ? (
    <Notice text="This member has left Homespawn" />
  ) : (
    <NonFriendFooter user={user} />
  );
}

function NonFriendFooter({ user }) {
  if (useRelationshipStatus(user.id) === "request_sent") {
    return (
      <>
        <Notice text="Friend request sent. Your draft waits here." />
        <MessageComposer userId={user.id} canSend={false} />
      </>
    );
  }
  return (
    <View className="pb-3">
      <Notice text="Only friends can message each other" />
      <FriendActionButton user={user} className="mx-4" />
    </View>
  );
}

function Notice({ text }) {
  return (
    <Typography variant="footnote" tone="textMuted" className="px-4 py-2.5 text-center">
      {text}
    </Typography>
  );
}
