import { z } from "zod";
import { FormScreen, FormTextField, useSchemaForm } from "@shared/forms";
import { useSendContactMessage } from "../hooks/useContactMessages";

const contactSchema = z.object({
  email: z.string().trim().min(1, "Enter your email, so that we can answer"),
  subject: z.string().trim().min(1, "Enter a subject"),
  message: z.string().trim().min(1, "Write your message"),
});

export function ContactScreen() {
  const form = useSchemaForm(contactSchema, { email: "", subject: "", message: "" });
  const { mutateAsync: sendMessage } = useSendContactMessage();
  return (
    <FormScreen
      form={form}
      title="Contact us"
      glow="blue"
      submitLabel="Send"
      isSessionRequired={false}
      onSubmit={sendMessage}
    >
      <FormTextField
        name="email"
        label="Your email"
        hint="Only moderators see it"
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
      />
      <FormTextField name="subject" label="Subject" />
      <FormTextField
        multiline
        name="message"
        label="Message"
        scrollEnabled={false}
        hint="About an old account? Tell us its nickname, but never a password"
      />
    </FormScreen>
  );
}
