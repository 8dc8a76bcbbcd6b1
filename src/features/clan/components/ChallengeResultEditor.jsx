import { useState } from "react";
import {
  buildResultInput,
  buildResultValues,
  MatchResultFields,
  resultSchema,
} from "@features/esport";
import { FormQueryBoundary, FormScreen, imageIdSchema, useSchemaForm } from "@shared/forms";
import { buildOptions } from "@shared/options";
import { useClanFormSubmit } from "../hooks/useClanMutations";
import { useChallenge } from "../hooks/useClanQueries";

const STATUS_OPTIONS = buildOptions({ finished: "Played or forfeited", cancelled: "Not played" });

const reportSchema = resultSchema
  .extend({ screenshotId: imageIdSchema })
  .transform((values) => ({ result: buildResultInput(values), screenshotId: values.screenshotId }));

/** The form of a result. `sendRequest` receives the challenge and the API's ClanReportInput. */
export function ChallengeResultEditor({ challengeId, ...formProps }) {
  return (
    <FormQueryBoundary query={useChallenge(challengeId)} title={formProps.title} glow="violet">
      {(challenge) => <ResultForm initialChallenge={challenge} {...formProps} />}
    </FormQueryBoundary>
  );
}

function ResultForm({ initialChallenge, sendRequest, successMessage, children, ...screenProps }) {
  // The form keeps the revision that it was filled from, so that a refetch cannot hide a newer report.
  const [challenge] = useState(initialChallenge);
  const { report, roundsPerHalf } = challenge;
  const form = useSchemaForm(reportSchema, {
    ...buildResultValues(report?.result ?? { status: "finished", maps: [{ roundsPerHalf }] }),
    screenshotId: report?.screenshot ? [report.screenshot] : [],
  });
  const submitResult = useClanFormSubmit((input) => sendRequest(challenge, input), successMessage);
  return (
    <FormScreen form={form} glow="violet" onSubmit={submitResult} {...screenProps}>
      {children}
      <MatchResultFields match={challenge} statusOptions={STATUS_OPTIONS} />
    </FormScreen>
  );
}
