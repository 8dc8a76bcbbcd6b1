import { useState } from "react";
import {
  buildResultInput,
  buildResultValues,
  MatchResultFields,
  resultSchema,
} from "@features/esport";
import {
  FormImageField,
  FormQueryBoundary,
  FormScreen,
  imageIdSchema,
  useSchemaForm,
} from "@shared/forms";
import { buildOptions } from "@shared/options";
import { useClanFormSubmit } from "../hooks/useClanMutations";
import { useChallenge } from "../hooks/useClanQueries";
import { reportResult, settleResult } from "../services/challengeRequests";

const STATUS_OPTIONS = buildOptions({ finished: "Played or forfeited", cancelled: "Not played" });

const reportSchema = resultSchema
  .extend({ screenshotId: imageIdSchema })
  .transform((values) => ({ result: buildResultInput(values), screenshotId: values.screenshotId }));

export function ResultReportScreen({ route }) {
  return (
    <ResultFormBoundary
      challengeId={route.params.challengeId}
      title="Report result"
      submitLabel="Send"
      successMessage="Sent to the other captain"
      sendRequest={reportResult}
    >
      <FormImageField name="screenshotId" label="Screenshot" />
    </ResultFormBoundary>
  );
}

export function RulingScreen({ route }) {
  return (
    <ResultFormBoundary
      challengeId={route.params.challengeId}
      title="Decide the result"
      submitLabel="Record"
      successMessage="Result recorded"
      sendRequest={(challenge, { result }) => settleResult(challenge, result)}
    />
  );
}

function ResultFormBoundary({ challengeId, ...formProps }) {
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
