import { View } from "react-native";
import { ActionButton, FieldError, SendField } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { formatRequestError } from "@shared/http";
import { requireSession, useCurrentUser } from "@shared/session";
import { useCommentDraft } from "../hooks/useCommentDraft";

export function CommentBar({ target, onSent }) {
  const isSignedIn = useCurrentUser() !== null;
  const { body, error, isPending, changeBody, sendDraft } = useCommentDraft(target, onSent);
  const isLargeText = useIsLargeText();
  if (!isSignedIn) {
    return (
      <ActionButton
        variant="secondary"
        label="Sign in to comment"
        className="mx-4 my-2"
        onPress={requireSession}
      />
    );
  }
  return (
    <View className="gap-1 px-4 py-2">
      <FieldError message={error && formatRequestError(error)} />
      <SendField
        label="Your comment"
        placeholder={isLargeText ? "Comment…" : "Write a comment…"}
        sendLabel="Send comment"
        value={body}
        isSendDisabled={isPending || body === ""}
        onChangeText={changeBody}
        onSend={sendDraft}
      />
    </View>
  );
}
