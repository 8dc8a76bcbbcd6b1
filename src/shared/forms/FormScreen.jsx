import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useRef, useState } from "react";
import { FormProvider, useFormState } from "react-hook-form";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import {
  ActionButton,
  confirmAction,
  FieldError,
  Screen,
  ScreenHeader,
  SignInPlaceholder,
} from "../components";
import { useIsOffline } from "../http";
import { useCurrentUser } from "../session";
import { SetPendingUploadCountContext } from "./pendingUploads";
import { setRequestErrors } from "./useSchemaForm";

/**
 * A full-screen form of Form*Field children. It shows the errors of `onSubmit(values)`, asks before
 * changes are discarded, and then calls `onSuccess(result)`, which by default goes back.
 * `confirmation` is a confirmAction request that the user must accept first.
 * The mutation behind onSubmit sets `meta: { isErrorShownInline: true }`.
 */
export function FormScreen({
  form,
  title,
  subtitle,
  glow,
  submitLabel = "Save",
  isSessionRequired = true,
  confirmation,
  onSubmit,
  onSuccess,
  children,
}) {
  const navigation = useNavigation();
  const { errors, isDirty, isSubmitting } = useFormState({ control: form.control });
  const [pendingUploadCount, setPendingUploadCount] = useState(0);
  const isGuest = useCurrentUser() === null;
  const isOffline = useIsOffline();
  const isSavedRef = useRef(false);

  usePreventRemove(isDirty, async ({ data: { action } }) => {
    const isUserLeaving = !isSavedRef.current && ["GO_BACK", "POP"].includes(action.type);
    if (!isUserLeaving || (await confirmDiscard())) {
      navigation.dispatch(action);
    }
  });

  async function submitValues(values) {
    if (confirmation && !(await confirmAction(confirmation))) {
      return;
    }
    try {
      const result = await onSubmit(values);
      isSavedRef.current = true;
      return onSuccess ? onSuccess(result) : navigation.goBack();
    } catch (error) {
      setRequestErrors(form, error);
    }
  }

  if (isSessionRequired && isGuest) {
    return (
      <Screen glow={glow} header={<ScreenHeader isCompact title={title} leading="close" />}>
        <SignInPlaceholder />
      </Screen>
    );
  }
  const header = (
    <ScreenHeader isCompact title={title} subtitle={subtitle} leading="close">
      <ActionButton
        isCompact
        isWrite={isSessionRequired}
        label={submitLabel}
        className="mr-2"
        disabled={pendingUploadCount > 0 || (isOffline && !isSessionRequired)}
        isLoading={isSubmitting}
        onPress={() => form.handleSubmit(submitValues)()}
      />
    </ScreenHeader>
  );
  return (
    <Screen glow={glow} header={header}>
      <FieldError message={errors.root?.message} className="px-4 pb-2" />
      <KeyboardAwareScrollView bottomOffset={32} keyboardShouldPersistTaps="handled">
        <View className="gap-3 px-4 pb-8 pt-2">
          <SetPendingUploadCountContext value={setPendingUploadCount}>
            <FormProvider {...form}>{children}</FormProvider>
          </SetPendingUploadCountContext>
        </View>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

function confirmDiscard() {
  return confirmAction({
    title: "Discard your changes?",
    message: "What you entered here hasn’t been saved.",
    confirmLabel: "Discard",
    cancelLabel: "Keep editing",
  });
}
