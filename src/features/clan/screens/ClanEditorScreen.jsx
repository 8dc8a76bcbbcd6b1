import { z } from "zod";
import { buildTeamValues, RecordEditor, TeamFields, teamSchema } from "@features/esport";
import { FormTextField } from "@shared/forms";
import { invalidateRosterQueries } from "../services/clanCache";

const CLAN_TYPE = {
  noun: "clan",
  collectionPath: "/clans",
  selectRecord: ({ clan }) => ({ ...clan.team, description: clan.description }),
  schema: teamSchema.extend({ description: z.string() }),
  buildDefaultValues: (record) => ({
    ...buildTeamValues(record),
    description: record.description ?? "",
  }),
};

export function ClanEditorScreen({ navigation, route }) {
  const teamId = route.params?.teamId;

  function showSavedClan(team) {
    invalidateRosterQueries();
    return teamId ? navigation.goBack() : navigation.replace("Clan", { teamId: team.id });
  }

  return (
    <RecordEditor type={CLAN_TYPE} recordId={teamId} onSuccess={showSavedClan}>
      <TeamFields />
      <FormTextField multiline name="description" label="About the clan" />
    </RecordEditor>
  );
}
