import ArrowUp from "lucide-react-native/icons/arrow-up";
import { View } from "react-native";
import { ActionButton, FieldError, IconButton, PlainTextInput } from "@shared/components";
import { formatRequestError } from "@shared/http";
import { requireSession, useCurrentUser } from "@shared/session";
import { useCommentDraft } from "../hooks/useCommentDraft";

export function CommentBar({ target, onSent }) {
  const isSignedIn = useCurrentUser() !== null;
  const { body, error, isPending, changeBody, sendDraft } = useCommentDraft(target, onSent);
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
      <View className="flex-row items-end gap-1.5">
        <PlainTextInput
          multiline
          aria-label="Your comment"
          placeholder="Write a comment…"
          className="max-h-32 min-h-11 flex-1 rounded-[22px] bg-controlBackground px-4 py-[11px]"
          rows={body === "" ? 1 : undefined}
          value={body}
          onChangeText={changeBody}
        />
        <IconButton
          isWrite
          icon={ArrowUp}
          label="Send comment"
          surface="accent"
          tone="onAccent"
          disabled={isPending || body === ""}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}
