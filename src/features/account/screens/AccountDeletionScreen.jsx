import { z } from "zod";
import { CurrentPasswordField } from "@features/auth";
import { Typography } from "@shared/components";
import { showToast } from "@shared/feedback";
import { FormRadioField, FormScreen, useSchemaForm } from "@shared/forms";
import { useDeleteAccount } from "../hooks/useAccountMutations";

const deletionSchema = z.object({
  contentPolicy: z.enum(["anonymize", "erase"], "Choose what happens to your posts"),
  password: z.string().min(1, "Enter your current password"),
});

const CONTENT_POLICIES = [
  {
    value: "anonymize",
    label: "Keep my posts, without my name",
    description: "They show as written by a former member, so old threads still make sense.",
  },
  {
    value: "erase",
    label: "Erase my posts",
    description:
      "Comments and guestbook entries go too. Quotes in other members’ posts, and the titles of topics they answered, stay.",
  },
];

const CONFIRMATION = {
  title: "Delete your account for good?",
  message: "Nobody can bring it back, not even the staff.",
  confirmLabel: "Delete forever",
};

export function AccountDeletionScreen() {
  const form = useSchemaForm(deletionSchema, { contentPolicy: null, password: "" });
  const { mutateAsync: submitDeletion } = useDeleteAccount();
  return (
    <FormScreen
      form={form}
      title="Delete account"
      glow="red"
      submitLabel="Continue"
      confirmation={CONFIRMATION}
      onSubmit={submitDeletion}
      onSuccess={() => showToast("Your account has been deleted")}
    >
      <Typography tone="textSecondary" className="px-1">
        Your profile, email address, friends, sent messages, points, items and medals are erased,
        and your username becomes free. To keep a copy, export your data first.
      </Typography>
      <FormRadioField name="contentPolicy" label="Your posts" options={CONTENT_POLICIES} />
      <CurrentPasswordField />
    </FormScreen>
  );
}
