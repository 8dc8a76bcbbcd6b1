import { addDays } from "date-fns/addDays";
import { z } from "zod";
import { FormRadioField, FormScreen, FormTextField, useSchemaForm } from "@shared/forms";
import { useBanUser } from "../hooks/useModerationMutations";

const DURATION_OPTIONS = [
  { value: 1, label: "A day" },
  { value: 7, label: "A week" },
  { value: 30, label: "30 days" },
  { value: 365, label: "A year" },
  { value: null, label: "Permanent" },
];

const banSchema = z
  .object({ reason: z.string().trim().min(1, "Give a reason"), dayCount: z.number().nullable() })
  .transform(({ reason, dayCount }) => ({
    reason,
    expiresAt: dayCount ? addDays(new Date(), dayCount) : undefined,
  }));

export function BanEditorScreen({ route }) {
  const { userId, username } = route.params;
  const form = useSchemaForm(banSchema, { reason: "", dayCount: 7 });
  const { mutateAsync: banUser } = useBanUser(userId);
  return (
    <FormScreen
      form={form}
      title="Ban member"
      subtitle={username}
      glow="red"
      submitLabel="Ban"
      onSubmit={banUser}
    >
      <FormTextField
        multiline
        name="reason"
        label="Reason"
        hint="They are signed out everywhere, and see this when they try to sign in"
      />
      <FormRadioField name="dayCount" label="Length" options={DURATION_OPTIONS} />
    </FormScreen>
  );
}
