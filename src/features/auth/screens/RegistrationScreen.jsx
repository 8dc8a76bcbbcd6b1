import FileText from "lucide-react-native/icons/file-text";
import MailX from "lucide-react-native/icons/mail-x";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import { z } from "zod";
import {
  ActionButton,
  EmptyPlaceholder,
  LogoMark,
  Screen,
  ScreenHeader,
  Typography,
} from "@shared/components";
import { FormScreen, FormSwitchField, useSchemaForm } from "@shared/forms";
import { openScreen } from "@shared/navigation";
import { CodeForm } from "../components/CodeForm";
import { EmailField, NewPasswordField, UsernameField } from "../components/CredentialFields";
import {
  useConfirmRegistration,
  useCreateRegistration,
  useIsMailAvailable,
} from "../hooks/useMailedCodes";
import { closeAuthScreens } from "../services/authNavigation";

const registrationSchema = z.object({
  username: z.string().trim().min(1, "Choose a username"),
  email: z.string().trim().min(1, "Enter your email address"),
  password: z.string().min(1, "Choose a password"),
  acceptsTerms: z.literal(true, "Accept the terms to create an account"),
});
const EMPTY_VALUES = { username: "", email: "", password: "", acceptsTerms: false };

export function RegistrationScreen({ navigation }) {
  const form = useSchemaForm(registrationSchema, EMPTY_VALUES);
  const [registration, setRegistration] = useState(null);
  const { mutateAsync: submitDetails } = useCreateRegistration();
  const { mutateAsync: submitCode } = useConfirmRegistration();

  if (!useIsMailAvailable()) {
    return <RegistrationUnavailable />;
  }
  if (registration) {
    return (
      <CodeForm
        isSessionRequired={false}
        message={`We’ve sent a code to ${form.getValues("email").trim()}. It can take a minute, and may land in spam.`}
        backLabel="Change my details"
        onBack={() => setRegistration(null)}
        onResend={() => submitDetails(form.getValues()).then(setRegistration)}
        onSubmit={({ code }) => submitCode({ registrationId: registration.id, code })}
        onSuccess={() => closeAuthScreens(navigation)}
      />
    );
  }
  return (
    <FormScreen
      form={form}
      title="Create account"
      submitLabel="Continue"
      isSessionRequired={false}
      onSubmit={submitDetails}
      onSuccess={setRegistration}
    >
      <View className="items-center gap-2 pb-3">
        <LogoMark size={56} />
        <Typography variant="display" className="text-center">
          There’s a slot free
        </Typography>
      </View>
      <UsernameField
        autoComplete="username-new"
        hint="Your nickname everywhere. It can’t be changed later."
      />
      <EmailField />
      <NewPasswordField name="password" label="Password" />
      <FormSwitchField name="acceptsTerms" label="I accept the terms" />
      <ActionButton
        variant="outline"
        icon={FileText}
        label="Read the terms and privacy notice"
        onPress={() => openScreen("Terms")}
      />
    </FormScreen>
  );
}

function RegistrationUnavailable() {
  return (
    <Screen header={<ScreenHeader isCompact title="Create account" leading="close" />}>
      <ScrollView contentContainerClassName="grow">
        <EmptyPlaceholder
          icon={MailX}
          title="Registration is unavailable"
          message="This community doesn’t send email yet. Ask the staff for an account."
        />
      </ScrollView>
    </Screen>
  );
}
