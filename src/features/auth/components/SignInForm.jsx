import { FormProvider } from "react-hook-form";
import { z } from "zod";
import { ActionButton, FieldError } from "@shared/components";
import { setRequestErrors, useSchemaForm } from "@shared/forms";
import { useSignIn } from "../hooks/useSignIn";
import { CurrentPasswordField, UsernameField } from "./CredentialFields";

const credentialsSchema = z.object({
  username: z.string().trim().min(1, "Enter your username"),
  password: z.string().min(1, "Enter your password"),
});

export function SignInForm({ onSignedIn }) {
  const form = useSchemaForm(credentialsSchema, { username: "", password: "" });
  const { submitCredentials, lockSeconds } = useSignIn();
  const { errors, isSubmitting } = form.formState;

  const submitForm = form.handleSubmit((credentials) =>
    submitCredentials(credentials).then(onSignedIn, (error) => setRequestErrors(form, error)),
  );

  return (
    <FormProvider {...form}>
      <UsernameField
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus("password")}
      />
      <CurrentPasswordField
        label="Password"
        enterKeyHint="go"
        onSubmitEditing={lockSeconds > 0 || isSubmitting ? undefined : submitForm}
      />
      <FieldError message={errors.root?.message} className="px-1" />
      <ActionButton
        label={lockSeconds > 0 ? `Try again in ${lockSeconds} s` : "Sign in"}
        className="mt-1"
        disabled={lockSeconds > 0}
        isLoading={isSubmitting}
        onPress={submitForm}
      />
    </FormProvider>
  );
}
