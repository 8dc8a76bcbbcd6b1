import Upload from "lucide-react-native/icons/upload";
import X from "lucide-react-native/icons/x";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { Card, FieldError, IconButton, ProgressBar, Typography } from "../components";
import { formatByteCount } from "../formatByteCount";
import { usePendingUploadCount } from "./pendingUploads";
import { PickerField } from "./PickerField";
import { useFileUpload } from "./useFileUpload";

/**
 * A field whose value is the API's StoredFile, or null.
 *
 * @param {{ name: string, label: string, kind?: "file" | "video" }} props
 */
export function FormFileField({ name, label, kind = "file" }) {
  const { field, fieldState } = useController({ name });
  const { pendingUpload, error, pickFile, cancelUpload } = useFileUpload(kind, field.onChange);
  usePendingUploadCount(pendingUpload ? 1 : 0);

  if (pendingUpload) {
    return (
      <FileCard
        label="Uploading"
        fileName={pendingUpload.name}
        removeLabel="Cancel upload"
        onRemove={cancelUpload}
      >
        <ProgressBar label="Uploading" fraction={pendingUpload.progress} className="mt-1" />
      </FileCard>
    );
  }
  if (field.value) {
    return (
      <FileCard
        label={`${label} · ${formatByteCount(field.value.byteCount)}`}
        fileName={field.value.name}
        removeLabel="Remove file"
        onRemove={() => field.onChange(null)}
      >
        <FieldError message={fieldState.error?.message} />
      </FileCard>
    );
  }
  return (
    <PickerField
      icon={Upload}
      label={label}
      error={error ?? fieldState.error?.message}
      onPress={pickFile}
    />
  );
}

function FileCard({ label, fileName, removeLabel, onRemove, children }) {
  return (
    <Card className="min-h-[58px] flex-row items-center gap-2 py-2 pl-4 pr-1">
      <View className="flex-1">
        <Typography variant="metadata" tone="textMuted">
          {label}
        </Typography>
        <Typography numberOfLines={2}>{fileName}</Typography>
        {children}
      </View>
      <IconButton icon={X} label={removeLabel} size={20} tone="textMuted" onPress={onRemove} />
    </Card>
  );
}
