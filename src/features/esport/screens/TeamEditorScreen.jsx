import { RecordEditor } from "../components/RecordEditor";
import { TeamFields } from "../components/TeamFields";
import { buildTeamValues, teamSchema } from "../services/formValues";

const TEAM_TYPE = {
  noun: "team",
  collectionPath: "/teams",
  selectRecord: ({ team }) => team,
  schema: teamSchema,
  buildValues: buildTeamValues,
};

export function TeamEditorScreen({ route }) {
  return (
    <RecordEditor type={TEAM_TYPE} recordId={route.params?.teamId}>
      <TeamFields />
    </RecordEditor>
  );
}
