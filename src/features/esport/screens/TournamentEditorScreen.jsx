import { z } from "zod";
import { FormDateTimeField, FormImageField, FormSelectField, FormTextField } from "@shared/forms";
import { RecordEditor } from "../components/RecordEditor";
import { buildImageValue, imageSchema } from "../services/formValues";
import { buildOptions, TOURNAMENT_STATUS_LABELS } from "../services/options";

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
    coverId: imageSchema,
  }),
  buildValues: ({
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
    coverId: buildImageValue(coverId, coverUrl),
  }),
};

export function TournamentEditorScreen({ route }) {
  return (
    <RecordEditor type={TOURNAMENT_TYPE} recordId={route.params?.tournamentId}>
      <FormTextField name="name" label="Name" autoCapitalize="words" />
      <FormTextField name="game" label="Game" placeholder="Such as CS2" autoCorrect={false} />
      <FormDateTimeField name="startsAt" label="Start" />
      <FormSelectField
        name="status"
        label="Status"
        options={buildOptions(TOURNAMENT_STATUS_LABELS)}
      />
      <FormTextField name="format" label="Format" placeholder="Such as Single elimination" />
      <FormTextField name="location" label="Location" placeholder="A venue, or Online" />
      <FormImageField name="coverId" label="Cover" />
    </RecordEditor>
  );
}
