import ArrowUp from "lucide-react-native/icons/arrow-up";
import ImagePlus from "lucide-react-native/icons/image-plus";
import { View } from "react-native";
import { IconButton, PlainTextInput } from "@shared/components";
import { saveDraft, useDraft } from "@shared/drafts";
import { AttachmentStrip, useImageAttachments } from "@shared/images";
import { useSendMessage } from "../hooks/useSendMessage";
import { buildComposerKey, createPendingMessage } from "../services/messageDrafts";

export function MessageComposer({ userId, onSend }) {
  const draftKey = buildComposerKey(userId);
  const { body = "", images = [] } = useDraft(draftKey) ?? {};
  const sendMessage = useSendMessage(userId);
  const attachments = useImageAttachments({
    images,
    maxCount: 1,
    onChange: (newImages) => saveDraft(draftKey, { images: newImages }),
  });
  const hasAttachment = !attachments.canAddImages;

  function sendDraft() {
    sendMessage(createPendingMessage(userId));
    onSend();
  }

  return (
    <View className="gap-2 py-2">
      {hasAttachment && (
        <View className="px-4 pt-1">
          <AttachmentStrip attachments={attachments} />
        </View>
      )}
      <View className="flex-row items-end gap-1.5 pl-1.5 pr-3">
        <IconButton
          isWrite
          icon={ImagePlus}
          label="Add a photo"
          tone="textSecondary"
          disabled={hasAttachment}
          onPress={attachments.pickImages}
        />
        <PlainTextInput
          multiline
          aria-label="Your message"
          placeholder="Message…"
          className="max-h-32 min-h-11 flex-1 rounded-[22px] bg-controlBackground px-4 py-[11px]"
          rows={body === "" ? 1 : undefined}
          value={body}
          onChangeText={(newBody) => saveDraft(draftKey, { body: newBody })}
        />
        <IconButton
          isWrite
          icon={ArrowUp}
          label="Send message"
          surface="accent"
          tone="onAccent"
          disabled={attachments.hasPendingUploads || (body.trim() === "" && !hasAttachment)}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}
