import { z } from "zod";
import {
  buildIntegerSchema,
  FormScreen,
  FormSwitchField,
  FormTextField,
  useSchemaForm,
} from "@shared/forms";
import { useGrantPoints } from "../hooks/useShopMutations";

const grantSchema = z.object({
  amount: buildIntegerSchema("Enter a whole number of points"),
  description: z.string().trim().min(1, "Say what the points are for"),
  isDeduction: z.boolean(),
});

export function PointGrantScreen({ route }) {
  const { userId, username } = route.params;
  const form = useSchemaForm(grantSchema, { amount: "", description: "", isDeduction: false });
  const { mutateAsync: submitGrant } = useGrantPoints(userId);
  return (
    <FormScreen
      form={form}
      title="Award points"
      subtitle={username}
      glow="gold"
      onSubmit={({ amount, description, isDeduction }) =>
        submitGrant({ amount: isDeduction ? -amount : amount, description })
      }
    >
      <FormTextField name="amount" label="Points" inputMode="numeric" />
      <FormTextField
        name="description"
        label="Reason"
        hint="The member sees this in their history"
      />
      <FormSwitchField
        name="isDeduction"
        label="Deduct instead"
        description="To correct an earlier award"
      />
    </FormScreen>
  );
}
