import ImagePlus from "lucide-react-native/icons/image-plus";
import Lock from "lucide-react-native/icons/lock";
import { Keyboard, View } from "react-native";
import {
  ActionButton,
  FieldError,
  IconButton,
  ListRow,
  SendField,
  Typography,
} from "@shared/components";
import { useDraft } from "@shared/drafts";
import { formatCount } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { formatRequestError } from "@shared/http";
import { openScreen } from "@shared/navigation";
import { requireSession, useCurrentUser } from "@shared/session";
import { useIsTopicWritable } from "../hooks/useIsTopicWritable";
import { useSendDraft } from "../hooks/useSendDraft";
import { buildDraftKey, saveForumDraft } from "../services/forumDrafts";

export function ReplyBar({ topic }) {
  const isSignedIn = useCurrentUser() !== null;
  if (!useIsTopicWritable(topic)) {
    return <ListRow icon={Lock} label="This topic is locked" tone="textMuted" />;
  }
  if (!isSignedIn) {
    return (
      <ActionButton
        variant="secondary"
        label="Sign in to reply"
        className="mx-4 my-2"
        onPress={requireSession}
      />
    );
  }
  return <ReplyField target={{ topicId: topic.id, topicTitle: topic.title }} />;
}

/** Edits the same draft as the composer. */
function ReplyField({ target }) {
  const { body = "", images = [] } = useDraft(buildDraftKey(target)) ?? {};
  const { mutate: sendDraft, error, isPending, reset: clearError } = useSendDraft(target);
  const isLargeText = useIsLargeText();

  function changeBody(newBody) {
    if (error) clearError();
    saveForumDraft(target, { body: newBody });
  }

  return (
    <View className="gap-1 py-2">
      <FieldError message={error && formatRequestError(error)} className="px-4" />
      {images.length > 0 && (
        <Typography variant="metadata" tone="textAccent" className="px-4">
          {formatCount(images.length, "image")} attached
        </Typography>
      )}
      <SendField
        label="Your reply"
        placeholder={isLargeText ? "Reply…" : "Write a reply…"}
        sendLabel="Send reply"
        className="pl-1.5 pr-3"
        value={body}
        isSendDisabled={isPending || body === ""}
        onChangeText={changeBody}
        onSend={() => sendDraft({ body, images }, { onSuccess: () => Keyboard.dismiss() })}
      >
        <IconButton
          icon={ImagePlus}
          label="Add images, smileys or formatting"
          tone="textSecondary"
          onPress={() => openScreen("Composer", target)}
        />
      </SendField>
    </View>
  );
}
