import { useState } from "react";
import { z } from "zod";
import { formatPairing } from "@features/esport";
import { FormQueryBoundary, FormScreen, FormTextField, useSchemaForm } from "@shared/forms";
import { useClanFormSubmit } from "../hooks/useClanMutations";
import { useChallenge } from "../hooks/useClanQueries";
import { disputeResult } from "../services/challengeRequests";

const TITLE = "Dispute the result";

const disputeSchema = z.object({ note: z.string().trim().min(1, "Say what is wrong") });

export function ClanDisputeScreen({ route }) {
  return (
    <FormQueryBoundary query={useChallenge(route.params.challengeId)} title={TITLE} glow="violet">
      {(challenge) => <DisputeForm initialChallenge={challenge} />}
    </FormQueryBoundary>
  );
}

function DisputeForm({ initialChallenge }) {
  // The form keeps its revision, so that a report that is corrected meanwhile is not disputed unseen.
  const [challenge] = useState(initialChallenge);
  const form = useSchemaForm(disputeSchema, { note: "" });
  const submitDispute = useClanFormSubmit(
    (input) => disputeResult(challenge, input),
    "Sent to the moderators",
  );
  return (
    <FormScreen
      form={form}
      title={TITLE}
      subtitle={formatPairing(challenge)}
      glow="violet"
      submitLabel="Send"
      onSubmit={submitDispute}
    >
      <FormTextField
        multiline
        name="note"
        label="What is wrong?"
        hint="Give the right score if you can. The moderators and both rosters read this."
      />
    </FormScreen>
  );
}
