import Eye from "lucide-react-native/icons/eye";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { BottomSheet, IconButton, TextField } from "../components";
import { useDisclosure } from "../hooks";
import { FormatBar, MarkupPreview, useMarkupEditor } from "../markup";

/** A BBCode body with format buttons and a preview. */
export function FormMarkupField({ name, label, ...fieldProps }) {
  const { field, fieldState } = useController({ name });
  const editor = useMarkupEditor(field);
  const previewSheet = useDisclosure();
  return (
    <View>
      <TextField
        multiline
        scrollEnabled={false}
        label={label}
        error={fieldState.error?.message}
        {...editor.inputProps}
        {...fieldProps}
      />
      <FormatBar editor={editor}>
        <IconButton
          icon={Eye}
          label={`Preview ${label}`}
          size={20}
          tone="textAccent"
          onPress={previewSheet.onOpen}
        />
      </FormatBar>
      <BottomSheet {...previewSheet} title="Preview">
        {previewSheet.isOpen && <MarkupPreview body={field.value} />}
      </BottomSheet>
    </View>
  );
}
