import { useIsFocused } from "@react-navigation/native";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Smile from "lucide-react-native/icons/smile";
import { useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard, ScrollView, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { FieldError, IconButton, PlainTextInput, Typography } from "@shared/components";
import { countCharacters, formatNumber } from "@shared/format";
import { useAndroidBack } from "@shared/hooks";
import { AttachmentStrip, ImageGrid } from "@shared/images";
import { FormatBar, MarkupPreview, SmileyGrid, useMarkupEditor } from "@shared/markup";

export const MAX_IMAGE_COUNT = 5;
const MAX_BODY_LENGTH = 20000;

/** The input fills the space above its tools and scrolls by itself, so the keyboard never covers the caret. */
export function BodyEditor({ attachments, isPreviewShown, autoFocus }) {
  const { field, fieldState } = useController({ name: "body" });
  const editor = useMarkupEditor(field);
  const [areSmileysShown, setAreSmileysShown] = useState(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isStripShown =
    attachments.hasPendingUploads || (attachments.images.length > 0 && !isKeyboardVisible);
  useAndroidBack(useIsFocused() && areSmileysShown, () => setAreSmileysShown(false));

  function toggleSmileys() {
    Keyboard.dismiss();
    setAreSmileysShown(!areSmileysShown);
  }

  if (isPreviewShown) {
    return (
      <ScrollView contentContainerClassName="gap-2 p-4">
        <MarkupPreview body={field.value} />
        <ImageGrid images={attachments.images} />
      </ScrollView>
    );
  }
  return (
    <>
      <PlainTextInput
        multiline
        aria-label="Post text"
        placeholder="Write something…"
        className="flex-1 px-4 py-3"
        autoFocus={autoFocus}
        onFocus={() => setAreSmileysShown(false)}
        {...editor.inputProps}
      />
      <View className="gap-2 border-b border-borderSubtle px-4 pb-2">
        <FieldError message={fieldState.error?.message} />
        {isStripShown && <AttachmentStrip attachments={attachments} addLabel="Add more images" />}
        <LimitCounters
          imageCount={attachments.images.length}
          characterCount={countCharacters(field.value)}
        />
      </View>
      <FormatBar editor={editor}>
        <IconButton
          isWrite
          icon={ImagePlus}
          label="Add images"
          size={20}
          onPress={attachments.pickImages}
        />
        <IconButton
          icon={Smile}
          label="Smiley picker"
          size={20}
          aria-expanded={areSmileysShown}
          surface={areSmileysShown ? "selected" : "none"}
          tone={areSmileysShown ? "textAccent" : "text"}
          onPress={toggleSmileys}
        />
      </FormatBar>
      {areSmileysShown && <SmileyGrid onSelect={editor.insertText} />}
    </>
  );
}

function LimitCounters({ imageCount, characterCount }) {
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Typography variant="metadata" tone="textMuted">
        {imageCount} of {MAX_IMAGE_COUNT} images
      </Typography>
      <Typography
        variant="metadata"
        tone={characterCount > MAX_BODY_LENGTH ? "danger" : "textMuted"}
      >
        {formatNumber(characterCount)} / {formatNumber(MAX_BODY_LENGTH)}
      </Typography>
    </View>
  );
}
