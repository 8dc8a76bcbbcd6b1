import { useMutation } from "@tanstack/react-query";
import KeyRound from "lucide-react-native/icons/key-round";
import { z } from "zod";
import { ActionButton, Typography } from "@shared/components";
import { showToast } from "@shared/feedback";
import { FormScreen, FormTextField, useSchemaForm } from "@shared/forms";
import { NewPasswordField } from "./CredentialFields";

const codeSchema = z.object({
  code: z.string().trim().min(1, "Enter the code"),
  newPassword: z.string().min(1, "Choose a new password").optional(),
});

/**
 * The step at which a user enters a code, and with `hasNewPassword` a new password.
 * `onResend` is absent when no code can be mailed. Other props go to FormScreen.
 */
export function CodeForm({
  message,
  hasNewPassword = false,
  backLabel,
  onBack,
  onResend,
  ...formScreenProps
}) {
  const form = useSchemaForm(codeSchema, { code: "", ...(hasNewPassword && { newPassword: "" }) });
  const resendMutation = useMutation({
    mutationFn: () => onResend(),
    onSuccess: () => {
      form.resetField("code");
      showToast("Code requested. Use the one in the newest email");
    },
  });

  return (
    <FormScreen form={form} title="Enter your code" submitLabel="Confirm" {...formScreenProps}>
      <Typography tone="textSecondary" className="px-1 pb-1">
        {message}
      </Typography>
      <FormTextField
        autoFocus
        name="code"
        label="8-digit code"
        icon={KeyRound}
        autoComplete="one-time-code"
        inputMode="numeric"
      />
      {hasNewPassword && <NewPasswordField />}
      {onResend && (
        <ActionButton
          variant="secondary"
          label="Send a new code"
          isLoading={resendMutation.isPending}
          onPress={resendMutation.mutate}
        />
      )}
      <ActionButton variant="outline" label={backLabel} onPress={onBack} />
    </FormScreen>
  );
}
