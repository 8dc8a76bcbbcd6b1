import { z } from "zod";
import { FormScreen, FormTextField, useSchemaForm } from "@shared/forms";
import { useClanFormSubmit } from "../hooks/useClanMutations";
import { createInvitation } from "../services/clanRequests";

const invitationSchema = z.object({ username: z.string().trim().min(1, "Enter a username") });

export function ClanInvitationScreen({ route }) {
  const form = useSchemaForm(invitationSchema, { username: "" });
  const submitInvitation = useClanFormSubmit(
    (input) => createInvitation(route.params.teamId, input),
    "Invitation sent",
  );
  return (
    <FormScreen
      form={form}
      title="Invite a member"
      glow="violet"
      submitLabel="Invite"
      onSubmit={submitInvitation}
    >
      <FormTextField
        autoFocus
        name="username"
        label="Username"
        hint="Once they accept, they can read the whole team forum"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
