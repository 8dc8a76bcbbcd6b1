import ArrowUp from "lucide-react-native/icons/arrow-up";
import ImagePlus from "lucide-react-native/icons/image-plus";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { AdAttachment } from "@features/marketplace";
import { IconButton, PlainTextInput } from "@shared/components";
import { saveDraft, useDraft } from "@shared/drafts";
import { AttachmentStrip, useImageAttachments } from "@shared/images";
import { useSendMessage } from "../hooks/useSendMessage";
import { buildComposerKey, createPendingMessage } from "../services/messageDrafts";

export function MessageComposer({ userId, canSend = true, onSend }) {
  const draftKey = buildComposerKey(userId);
  const { body = "", images = [], adId } = useDraft(draftKey) ?? {};
  const sendMessage = useSendMessage(userId);
  const attachments = useImageAttachments({
    images,
    maxCount: 1,
    onChange: (newImages) => saveDraft(draftKey, { images: newImages }),
  });
  const hasAttachment = !attachments.canAddImages;
  const isEmpty = body.trim() === "" && !hasAttachment;

  function sendDraft() {
    sendMessage(createPendingMessage(userId));
    onSend();
  }

  return (
    <View className="gap-2 py-2">
      {adId && (
        <View className="flex-row items-center gap-1.5 pl-4 pr-3">
          <AdAttachment adId={adId} className="flex-1" />
          <IconButton
            icon={X}
            label="Remove the ad"
            tone="textMuted"
            onPress={() => saveDraft(draftKey, { adId: undefined })}
          />
        </View>
      )}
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
          disabled={!canSend || isEmpty || attachments.hasPendingUploads}
          onPress={sendDraft}
        />
      </View>
    </View>
  );
}
