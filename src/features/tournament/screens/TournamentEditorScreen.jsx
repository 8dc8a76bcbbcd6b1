import { z } from "zod";
import { RecordEditor, TOURNAMENT_STATUS_LABELS } from "@features/esport";
import {
  buildImageFieldValue,
  FormDateTimeField,
  FormImageField,
  FormSelectField,
  FormTextField,
  imageIdSchema,
} from "@shared/forms";
import { buildOptions } from "@shared/options";

const TOURNAMENT_TYPE = {
  noun: "tournament",
  collectionPath: "/tournaments",
  schema: z.object({
    name: z.string().trim().min(1, "Enter the tournament’s name"),
    game: z.string().trim().min(1, "Enter the game"),
    status: z.string(),
    format: z.string(),
    location: z.string(),
    startsAt: z.date("Choose the start time"),
    coverId: imageIdSchema,
  }),
  buildDefaultValues: ({
    name = "",
    game = "",
    status = "upcoming",
    format = "",
    location = "",
    startsAt,
    coverId,
    coverUrl,
  }) => ({
    name,
    game,
    status,
    format,
    location,
    startsAt: startsAt ? new Date(startsAt) : null,
    coverId: buildImageFieldValue(coverId, coverUrl),
  }),
};

export function TournamentEditorScreen({ navigation, route }) {
  const tournamentId = route.params?.tournamentId;
  const openTournament = ({ id }) => navigation.replace("Tournament", { tournamentId: id });
  return (
    <RecordEditor
      type={TOURNAMENT_TYPE}
      recordId={tournamentId}
      onSuccess={tournamentId ? undefined : openTournament}
    >
      {({ rules }) => <TournamentFields hasBracket={Boolean(rules)} />}
    </RecordEditor>
  );
}

function TournamentFields({ hasBracket }) {
  return (
    <>
      <FormTextField name="name" label="Name" autoCapitalize="words" />
      <FormTextField name="game" label="Game" placeholder="Such as CS2" autoCorrect={false} />
      <FormDateTimeField name="startsAt" label="Start" />
      {!hasBracket && (
        <>
          <FormSelectField
            name="status"
            label="Status"
            options={buildOptions(TOURNAMENT_STATUS_LABELS)}
          />
          <FormTextField
            name="format"
            label="Format"
            placeholder="Such as Swiss"
            hint="For a bracket, save and then choose Open sign-up"
          />
        </>
      )}
      <FormTextField name="location" label="Location" placeholder="A venue, or Online" />
      <FormImageField name="coverId" label="Cover" />
    </>
  );
}
