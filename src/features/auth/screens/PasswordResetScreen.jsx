import { useState } from "react";
import { z } from "zod";
import { ActionButton, Typography } from "@shared/components";
import { FormScreen, useSchemaForm } from "@shared/forms";
import { CodeForm } from "../components/CodeForm";
import { UsernameField } from "../components/CredentialFields";
import {
  useConfirmPasswordReset,
  useIsMailAvailable,
  useRequestPasswordReset,
} from "../hooks/useMailedCodes";
import { closeAuthScreens } from "../services/authNavigation";

const usernameSchema = z.object({ username: z.string().trim().min(1, "Enter your username") });

export function PasswordResetScreen({ navigation }) {
  const form = useSchemaForm(usernameSchema, { username: "" });
  const [codeSource, setCodeSource] = useState(null);
  const isMailAvailable = useIsMailAvailable();
  const { mutateAsync: requestCode } = useRequestPasswordReset();
  const { mutateAsync: submitCode } = useConfirmPasswordReset();

  if (codeSource) {
    const username = form.getValues("username").trim();
    const isMailed = codeSource === "mail";
    return (
      <CodeForm
        hasNewPassword
        isSessionRequired={false}
        message={
          isMailed
            ? `If ${username} has a verified email address, a code is on its way. If none arrives, ask the staff for one.`
            : `Enter the code that you got for ${username}.`
        }
        backLabel="Change the username"
        onBack={() => setCodeSource(null)}
        onResend={isMailed ? () => requestCode(username) : undefined}
        onSubmit={(values) => submitCode({ username, ...values })}
        onSuccess={() => closeAuthScreens(navigation)}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      title="Forgot password"
      submitLabel={isMailAvailable ? "Send code" : "Continue"}
      isSessionRequired={false}
      onSubmit={({ username }) => isMailAvailable && requestCode(username)}
      onSuccess={() => setCodeSource(isMailAvailable ? "mail" : "staff")}
    >
      <Typography tone="textSecondary" className="px-1 pb-1">
        {isMailAvailable
          ? "We’ll send a code to your account’s verified email address. An address from the old site isn’t verified, so ask the staff for a code instead."
          : "Reset by email is unavailable, because this community doesn’t send email yet. Ask the staff for a code."}
      </Typography>
      <UsernameField />
      <ActionButton
        variant="secondary"
        label="I have a code"
        onPress={form.handleSubmit(() => setCodeSource("staff"))}
      />
    </FormScreen>
  );
}
