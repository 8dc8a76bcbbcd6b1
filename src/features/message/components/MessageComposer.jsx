import ImagePlus from "lucide-react-native/icons/image-plus";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { AdAttachment } from "@features/marketplace";
import { IconButton, SendField } from "@shared/components";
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
      <SendField
        label="Your message"
        placeholder="Message…"
        sendLabel="Send message"
        className="pl-1.5 pr-3"
        value={body}
        isSendDisabled={!canSend || isEmpty || attachments.hasPendingUploads}
        onChangeText={(newBody) => saveDraft(draftKey, { body: newBody })}
        onSend={sendDraft}
      >
        <IconButton
          isWrite
          icon={ImagePlus}
          label="Add a photo"
          tone="textSecondary"
          disabled={hasAttachment}
          onPress={attachments.pickImages}
        />
      </SendField>
    </View>
  );
}
