import { z } from "zod";
import { Typography } from "@shared/components";
import {
  buildIdSchema,
  FormDateTimeField,
  FormSelectField,
  FormSwitchField,
  FormTextField,
  optionalIdSchema,
} from "@shared/forms";
import { FormRecordField } from "../components/FormRecordField";
import { RecordEditor } from "../components/RecordEditor";
import { RoundFormatFields } from "../components/RoundFormatFields";
import { buildBestOfOptions } from "../services/options";
import { buildRoundFormatValues, roundFormatShape } from "../services/resultForm";

const BEST_OF_OPTIONS = buildBestOfOptions([1, 2, 3, 5]);

const MATCH_TYPE = {
  noun: "match",
  collectionPath: "/matches",
  selectRecord: ({ match }) => match,
  schema: z.object({
    teamAId: buildIdSchema("Choose a team"),
    teamBId: buildIdSchema("Choose a team"),
    tournamentId: optionalIdSchema,
    stage: z.string(),
    startsAt: z.date("Choose the start time"),
    bestOf: z.number(),
    ...roundFormatShape,
    allowsDraw: z.boolean(),
    allowsAllRounds: z.boolean(),
    isClanMatch: z.boolean(),
  }),
  buildDefaultValues: (match) => ({
    teamAId: match.teamA ?? null,
    teamBId: match.teamB ?? null,
    tournamentId: match.tournament ?? null,
    stage: match.stage ?? "",
    startsAt: match.startsAt ? new Date(match.startsAt) : null,
    bestOf: match.bestOf ?? 3,
    ...buildRoundFormatValues(match),
    allowsDraw: match.allowsDraw ?? false,
    allowsAllRounds: match.allowsAllRounds ?? false,
    isClanMatch: match.isClanMatch ?? false,
  }),
};

export function MatchEditorScreen({ route }) {
  const { matchId, tournament } = route.params ?? {};
  return (
    <RecordEditor type={MATCH_TYPE} recordId={matchId} initialRecord={{ tournament }}>
      {matchId && (
        <Typography variant="footnote" tone="textSecondary">
          Changing a team or the format voids existing picks.
        </Typography>
      )}
      <FormRecordField name="teamAId" label="First team" collectionPath="/teams" />
      <FormRecordField name="teamBId" label="Second team" collectionPath="/teams" />
      <FormDateTimeField name="startsAt" label="Start" />
      <FormRecordField
        name="tournamentId"
        label="Tournament"
        collectionPath="/tournaments"
        noneLabel="No tournament"
      />
      <FormTextField name="stage" label="Stage" placeholder="Such as Semi-final" />
      <FormSelectField name="bestOf" label="Format" options={BEST_OF_OPTIONS} />
      <RoundFormatFields />
      <FormSwitchField
        name="allowsDraw"
        label="Draws"
        description="A level map ends without overtime"
      />
      <FormSwitchField
        name="allowsAllRounds"
        label="All rounds played"
        description="For old results such as 20:10"
      />
      <FormSwitchField name="isClanMatch" label="Clan match" description="Takes no picks" />
    </RecordEditor>
  );
}
