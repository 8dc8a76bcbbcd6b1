import { useWatch } from "react-hook-form";
import { z } from "zod";
import { FormSelectField } from "@shared/forms";
import { MapScoreFields } from "../components/MapScoreFields";
import { RecordEditor } from "../components/RecordEditor";
import { buildMapScoreValues, mapScoresSchema } from "../services/formValues";
import { buildOptions } from "../services/options";

const STATUS_OPTIONS = buildOptions({
  scheduled: "Scheduled",
  live: "Live",
  finished: "Finished",
  postponed: "Postponed",
  cancelled: "Cancelled",
});

const RESULT_TYPE = {
  noun: "result",
  collectionPath: "/matches",
  editPathSuffix: "/result",
  responseField: "match",
  schema: z
    .object({ status: z.string(), forfeitedBy: z.string(), maps: mapScoresSchema })
    .transform(({ forfeitedBy, ...result }) =>
      result.status === "finished" && forfeitedBy ? { ...result, forfeitedBy } : result,
    ),
  buildValues: ({ status, forfeitedBy = "", maps }) => ({
    status,
    forfeitedBy,
    maps: maps.map(buildMapScoreValues),
  }),
};

export function ResultEditorScreen({ route }) {
  return (
    <RecordEditor type={RESULT_TYPE} recordId={route.params.matchId}>
      {(match) => <ResultFields match={match} />}
    </RecordEditor>
  );
}

function ResultFields({ match }) {
  const isFinished = useWatch({ name: "status" }) === "finished";
  return (
    <>
      <FormSelectField name="status" label="Status" options={STATUS_OPTIONS} />
      {isFinished && (
        <FormSelectField
          name="forfeitedBy"
          label="Forfeited by"
          options={buildOptions({ "": "Nobody", a: match.teamA.name, b: match.teamB.name })}
        />
      )}
      <MapScoreFields match={match} />
    </>
  );
}
