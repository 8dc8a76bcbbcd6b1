import { RecordEditor } from "../components/RecordEditor";
import { TeamFields } from "../components/TeamFields";
import { buildTeamValues, teamSchema } from "../services/teamForm";

const TEAM_TYPE = {
  noun: "team",
  collectionPath: "/teams",
  selectRecord: ({ team }) => team,
  schema: teamSchema,
  buildDefaultValues: buildTeamValues,
};

export function TeamEditorScreen({ route }) {
  return (
    <RecordEditor type={TEAM_TYPE} recordId={route.params?.teamId}>
      <TeamFields />
    </RecordEditor>
  );
}
