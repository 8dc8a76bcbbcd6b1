import { z } from "zod";
import { FormQueryBoundary, FormScreen, FormTextField, useSchemaForm } from "@shared/forms";
import { useClanFormSubmit } from "../hooks/useClanMutations";
import { useChallenge } from "../hooks/useClanQueries";
import { disputeResult } from "../services/challengeRequests";

const TITLE = "Dispute the result";

const disputeSchema = z.object({ note: z.string().trim().min(1, "Say what is wrong") });

export function ClanDisputeScreen({ route }) {
  const challengeQuery = useChallenge(route.params.challengeId);
  const form = useSchemaForm(disputeSchema, { note: "" });
  const submitDispute = useClanFormSubmit(
    (input) => disputeResult(challengeQuery.data, input),
    "Sent to the moderators",
  );
  return (
    <FormQueryBoundary query={challengeQuery} title={TITLE} glow="violet">
      {({ teamA, teamB }) => (
        <FormScreen
          form={form}
          title={TITLE}
          subtitle={`${teamA.name} vs ${teamB.name}`}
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
      )}
    </FormQueryBoundary>
  );
}
