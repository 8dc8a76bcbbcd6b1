import { addMonths } from "date-fns/addMonths";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";
import { buildIntegerSchema, FormDateTimeField, FormTextField } from "@shared/forms";
import { RankingEntryFields } from "../components/RankingEntryFields";
import { RecordEditor } from "../components/RecordEditor";

const entrySchema = z
  .object({ team: z.any(), rating: buildIntegerSchema("Enter the rating as a whole number") })
  .transform(({ team, rating }) => ({ teamId: team.id, rating }));

const RANKING_TYPE = {
  noun: "ranking",
  collectionPath: "/rankings",
  schema: z.object({
    game: z.string().trim().min(1, "Enter the game"),
    region: z.string().trim().min(1, "Enter the region"),
    period: z.date().transform((date) => lightFormat(date, "yyyy-MM")),
    entries: z.array(entrySchema).min(1, "Add at least one team"),
  }),
  buildDefaultValues: ({ game = "", region = "", period, entries = [] }) => ({
    game,
    region,
    period: period ? parseISO(period) : new Date(),
    entries: entries.map(({ team, rating }) => ({ team, rating: String(rating) })),
  }),
};

const NEXT_RANKING_TYPE = {
  ...RANKING_TYPE,
  buildDefaultValues: (ranking) => ({
    ...RANKING_TYPE.buildDefaultValues(ranking),
    period: addMonths(parseISO(ranking.period), 1),
  }),
};

/** With `isCopy`, it starts the month after rankingId from that ranking's teams and ratings. */
export function RankingEditorScreen({ route }) {
  const { rankingId, isCopy } = route.params ?? {};
  return (
    <RecordEditor
      type={rankingId && isCopy ? NEXT_RANKING_TYPE : RANKING_TYPE}
      recordId={rankingId}
      isCopy={isCopy}
    >
      <FormTextField name="game" label="Game" placeholder="Such as CS2" autoCorrect={false} />
      <FormTextField name="region" label="Region" placeholder="Such as National" />
      <FormDateTimeField name="period" label="Month (any day in it)" mode="date" />
      <RankingEntryFields />
    </RecordEditor>
  );
}
