import { useState } from "react";
import { z } from "zod";
import { CodeForm, CurrentPasswordField, EmailField } from "@features/auth";
import { Typography } from "@shared/components";
import { FormScreen, useSchemaForm } from "@shared/forms";
import { useConfirmEmailChange, useRequestEmailChange } from "../hooks/useAccountMutations";
import { useOwnEmail } from "../hooks/useAccountQueries";

const emailSchema = z.object({
  email: z.string().trim().min(1, "Enter your email address"),
  password: z.string().min(1, "Enter your current password"),
});

export function EmailChangeScreen() {
  const { data: ownEmail } = useOwnEmail();
  const unverifiedEmail = ownEmail?.isVerified ? undefined : ownEmail?.email;
  const form = useSchemaForm(emailSchema, { email: unverifiedEmail ?? "", password: "" });
  const [isCodeSent, setIsCodeSent] = useState(false);
  const { mutateAsync: requestCode } = useRequestEmailChange();
  const { mutateAsync: submitCode } = useConfirmEmailChange();

  if (isCodeSent) {
    return (
      <CodeForm
        message={`We’ve sent a code to ${form.getValues("email").trim()}. Nothing changes until you enter it.`}
        backLabel="Change the address"
        onBack={() => setIsCodeSent(false)}
        onResend={() => requestCode(form.getValues())}
        onSubmit={submitCode}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      title="Email address"
      submitLabel="Send code"
      onSubmit={requestCode}
      onSuccess={() => setIsCodeSent(true)}
    >
      <Typography tone="textSecondary" className="px-1 pb-1">
        {ownEmail?.isVerified
          ? `Password reset codes go to ${ownEmail.email}. Enter another address to change that.`
          : "Verify an address, so that you can reset your password if you forget it."}
      </Typography>
      <EmailField />
      <CurrentPasswordField />
    </FormScreen>
  );
}
