import { useNavigation } from "@react-navigation/native";
import Eye from "lucide-react-native/icons/eye";
import Pencil from "lucide-react-native/icons/pencil";
import { useState } from "react";
import { FormProvider, useController } from "react-hook-form";
import { ActionButton, FieldError, IconButton, Screen, ScreenHeader } from "@shared/components";
import { useDraft } from "@shared/drafts";
import { joinDetails } from "@shared/format";
import { setRequestErrors } from "@shared/forms";
import { useImageAttachments } from "@shared/images";
import { useComposerForm } from "../hooks/useComposerForm";
import { useSendDraft } from "../hooks/useSendDraft";
import { buildDraftKey, COMPOSER_TITLES, getComposerMode } from "../services/forumDrafts";
import { BodyEditor, MAX_IMAGE_COUNT } from "./BodyEditor";
import { TopicFields } from "./TopicFields";

export function ComposerForm({ target, editedPost }) {
  const navigation = useNavigation();
  const mode = getComposerMode(target);
  const form = useComposerForm(target, editedPost);
  const hasDraft = useDraft(buildDraftKey(target)) !== undefined;
  const { mutateAsync: sendDraft } = useSendDraft(target);
  const [isPreviewShown, setIsPreviewShown] = useState(false);
  const { field: imagesField } = useController({ control: form.control, name: "images" });
  const attachments = useImageAttachments({
    images: imagesField.value,
    maxCount: MAX_IMAGE_COUNT,
    onChange: imagesField.onChange,
  });

  const leaveComposer = (result) =>
    mode === "topic" ? navigation.replace("Thread", { topicId: result.id }) : navigation.goBack();
  const submitForm = form.handleSubmit((values) =>
    sendDraft(values).then(leaveComposer, (error) => setRequestErrors(form, error)),
  );

  const header = (
    <ScreenHeader
      isCompact
      title={COMPOSER_TITLES[mode]}
      subtitle={joinDetails(hasDraft && "Draft saved", target.topicTitle)}
      leading="close"
    >
      <IconButton
        icon={isPreviewShown ? Pencil : Eye}
        label={isPreviewShown ? "Continue writing" : "Preview"}
        tone="textSecondary"
        onPress={() => setIsPreviewShown(!isPreviewShown)}
      />
      <ActionButton
        isCompact
        isWrite
        label={mode === "edit" ? "Save" : "Post"}
        className="ml-1 mr-2 min-w-16"
        disabled={attachments.hasPendingUploads}
        isLoading={form.formState.isSubmitting}
        onPress={submitForm}
      />
    </ScreenHeader>
  );
  return (
    <Screen isKeyboardAvoiding header={header}>
      <FormProvider {...form}>
        <FieldError message={form.formState.errors.root?.message} className="px-4 py-1" />
        <BodyEditor
          attachments={attachments}
          isPreviewShown={isPreviewShown}
          autoFocus={mode !== "topic"}
        >
          {mode === "topic" && <TopicFields />}
        </BodyEditor>
      </FormProvider>
    </Screen>
  );
}
