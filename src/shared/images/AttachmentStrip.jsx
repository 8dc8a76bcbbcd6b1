import Plus from "lucide-react-native/icons/plus";
import RotateCw from "lucide-react-native/icons/rotate-cw";
import X from "lucide-react-native/icons/x";
import { ScrollView, View } from "react-native";
import {
  FieldError,
  Icon,
  PressableArea,
  ProgressBar,
  RemoteImage,
  Typography,
} from "../components";

/** @param {{ attachments: ReturnType<typeof import("./useImageAttachments").useImageAttachments> }} props */
export function AttachmentStrip({ attachments, addLabel = "Add images" }) {
  const { images, pendingUploads } = attachments;
  return (
    <View className="gap-1">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2"
      >
        {images.map((image, index) => (
          <AttachmentTile
            key={image.id}
            uri={image.thumbnailUrl}
            removeLabel={`Remove image ${index + 1}`}
            onRemove={() => attachments.removeImage(image.id)}
          />
        ))}
        {pendingUploads.map((upload) => (
          <AttachmentTile
            key={upload.id}
            uri={upload.file.uri}
            removeLabel="Cancel upload"
            onRemove={() => attachments.removeUpload(upload.id)}
          >
            <UploadStatus upload={upload} onRetry={() => attachments.retryUpload(upload.id)} />
          </AttachmentTile>
        ))}
        {attachments.canAddImages && (
          <PressableArea
            isWrite
            aria-label={addLabel}
            className="size-[84px] items-center justify-center gap-1 rounded-thumbnail border border-dashed border-borderStrong"
            onPress={attachments.pickImages}
          >
            <Icon icon={Plus} tone="textMuted" />
            <Typography variant="metadata" tone="textMuted">
              Add
            </Typography>
          </PressableArea>
        )}
      </ScrollView>
      <FieldError message={pendingUploads.find((upload) => upload.error)?.error} />
    </View>
  );
}

function AttachmentTile({ uri, removeLabel, onRemove, children }) {
  return (
    <RemoteImage uri={uri} className="size-[84px] rounded-thumbnail bg-controlBackground">
      {children}
      <PressableArea
        aria-label={removeLabel}
        className="absolute right-0 top-0 size-11 items-end p-1"
        onPress={onRemove}
      >
        <View className="size-6 items-center justify-center rounded-full bg-backdrop">
          <Icon icon={X} size={14} />
        </View>
      </PressableArea>
    </RemoteImage>
  );
}

function UploadStatus({ upload, onRetry }) {
  if (upload.error) {
    return (
      <PressableArea
        aria-label="Retry upload"
        className="flex-1 justify-end bg-backdrop p-3"
        onPress={onRetry}
      >
        <Icon icon={RotateCw} tone="danger" />
      </PressableArea>
    );
  }
  return (
    <View className="flex-1 justify-end bg-scrim p-2">
      <ProgressBar label="Uploading" fraction={upload.progress} />
    </View>
  );
}
