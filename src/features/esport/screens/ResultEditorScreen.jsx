import { buildOptions } from "@shared/options";
import { MatchResultFields } from "../components/MatchResultFields";
import { RecordEditor } from "../components/RecordEditor";
import { buildResultInput, buildResultValues, resultSchema } from "../services/resultForm";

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
  selectRecord: ({ match }) => match,
  schema: resultSchema.transform(buildResultInput),
  buildDefaultValues: buildResultValues,
};

export function ResultEditorScreen({ route }) {
  return (
    <RecordEditor type={RESULT_TYPE} recordId={route.params.matchId}>
      {(match) => <MatchResultFields match={match} statusOptions={STATUS_OPTIONS} />}
    </RecordEditor>
  );
}
