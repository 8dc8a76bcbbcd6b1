import { useIsFocused } from "@react-navigation/native";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ImagePlus from "lucide-react-native/icons/image-plus";
import Smile from "lucide-react-native/icons/smile";
import { useState } from "react";
import { useController } from "react-hook-form";
import { Keyboard, ScrollView, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { FieldError, IconButton, PlainTextInput, Typography } from "@shared/components";
import { countCharacters, formatNumber } from "@shared/format";
import { useAndroidBack, useIsShortWindow } from "@shared/hooks";
import { AttachmentStrip, ImageGrid } from "@shared/images";
import { FormatBar, MarkupPreview, SmileyGrid, useMarkupEditor } from "@shared/markup";

export const MAX_IMAGE_COUNT = 5;
const MAX_BODY_LENGTH = 20000;

/**
 * The input fills the space above its tools and scrolls by itself, so the keyboard never covers the caret.
 * Children are the fields above it. In a short window they are hidden while the body is edited.
 */
export function BodyEditor({ attachments, isPreviewShown, autoFocus, children }) {
  const { field, fieldState, formState } = useController({ name: "body" });
  const editor = useMarkupEditor(field);
  const [isInputFocused, setIsInputFocused] = useState(false);
  const [areSmileysShown, setAreSmileysShown] = useState(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const isEditing = areSmileysShown || (isInputFocused && isKeyboardVisible);
  const hasErrors = Object.keys(formState.errors).length > 0;
  const isMaximized = useIsShortWindow() && isEditing && !hasErrors;
  const isStripShown =
    attachments.hasPendingUploads ||
    (attachments.images.length > 0 && !isKeyboardVisible && !isMaximized);
  useAndroidBack(useIsFocused() && areSmileysShown, () => setAreSmileysShown(false));

  function handleFocus() {
    setIsInputFocused(true);
    setAreSmileysShown(false);
  }

  function stopEditing() {
    Keyboard.dismiss();
    setAreSmileysShown(false);
  }

  function toggleSmileys() {
    Keyboard.dismiss();
    setAreSmileysShown(!areSmileysShown);
  }

  if (isPreviewShown) {
    return (
      <>
        {children}
        <ScrollView contentContainerClassName="gap-2 p-4">
          <MarkupPreview body={field.value} />
          <ImageGrid images={attachments.images} />
        </ScrollView>
      </>
    );
  }
  return (
    <>
      {!isMaximized && children}
      <PlainTextInput
        multiline
        aria-label="Post text"
        placeholder="Write something…"
        className="flex-1 px-4 py-3"
        autoFocus={autoFocus}
        onFocus={handleFocus}
        onBlur={() => setIsInputFocused(false)}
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
        {isMaximized && (
          <IconButton icon={ChevronDown} label="Hide keyboard" onPress={stopEditing} />
        )}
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
