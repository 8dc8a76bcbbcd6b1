import { z } from "zod";
import { CurrentPasswordField, NewPasswordField } from "@features/auth";
import { Typography } from "@shared/components";
import { FormScreen, useSchemaForm } from "@shared/forms";
import { useChangePassword } from "../hooks/useAccountMutations";

const passwordsSchema = z.object({
  password: z.string().min(1, "Enter your current password"),
  newPassword: z.string().min(1, "Choose a new password"),
});

export function PasswordChangeScreen() {
  const form = useSchemaForm(passwordsSchema, { password: "", newPassword: "" });
  const { mutateAsync: submitPasswords } = useChangePassword();
  return (
    <FormScreen form={form} title="Change password" onSubmit={submitPasswords}>
      <Typography tone="textSecondary" className="px-1 pb-1">
        You stay signed in here. Your other devices are signed out.
      </Typography>
      <CurrentPasswordField />
      <NewPasswordField />
    </FormScreen>
  );
}
