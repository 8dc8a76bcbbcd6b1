import { useController } from "react-hook-form";
import { View } from "react-native";
import { FieldError, Typography } from "../components";
import { AttachmentStrip, useImageAttachments } from "../images";
import { usePendingUploadCount } from "./pendingUploads";

/** Returns the value of a FormImageField for a row's optional image. */
export function buildImageFieldValue(id, thumbnailUrl) {
  return id ? [{ id, thumbnailUrl }] : [];
}

/** A field whose value is an array of up to maxCount uploaded images, each with `id` and `thumbnailUrl`. */
export function FormImageField({ name, label, maxCount = 1 }) {
  const { field, fieldState } = useController({ name });
  const attachments = useImageAttachments({
    images: field.value,
    maxCount,
    onChange: field.onChange,
  });
  usePendingUploadCount(attachments.pendingUploads.length);

  return (
    <View className="gap-1.5">
      <Typography variant="metadata" tone="textMuted" className="px-1">
        {label}
      </Typography>
      <AttachmentStrip attachments={attachments} addLabel={`Add ${label.toLowerCase()}`} />
      <FieldError message={fieldState.error?.message} className="px-1" />
    </View>
  );
}
