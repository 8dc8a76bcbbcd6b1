import { addMonths } from "date-fns/addMonths";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useFieldArray, useFormState } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";
import {
  ActionButton,
  FieldError,
  GroupLabel,
  IconButton,
  RowCard,
  Typography,
} from "@shared/components";
import { buildIntegerSchema, FormDateTimeField, FormTextField } from "@shared/forms";
import { useDisclosure } from "@shared/hooks";
import { FormNumberInput } from "../components/FormNumberInput";
import { RecordSearch } from "../components/FormRecordField";
import { RecordEditor } from "../components/RecordEditor";
import { TeamCrest } from "../components/TeamCrest";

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
    entries: z.array(entrySchema),
  }),
  buildValues: ({ game = "", region = "", period, entries = [] }) => ({
    game,
    region,
    period: period ? parseISO(period) : new Date(),
    entries: entries.map(({ team, rating }) => ({ team, rating: String(rating) })),
  }),
};

const NEXT_RANKING_TYPE = {
  ...RANKING_TYPE,
  buildValues: (ranking) => ({
    ...RANKING_TYPE.buildValues(ranking),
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
      <EntryFields />
    </RecordEditor>
  );
}

function EntryFields() {
  const { fields, append, remove } = useFieldArray({ name: "entries" });
  const { errors } = useFormState();
  const teamSearch = useDisclosure();

  function addTeam(team) {
    append({ team, rating: "" });
    teamSearch.onClose();
  }

  return (
    <>
      <GroupLabel title="Ratings, which set the order" className="-my-2" />
      {fields.length > 0 && (
        <RowCard>
          {fields.map(({ id, team }, index) => (
            <View key={id} className="py-1.5 pl-3 pr-1">
              <View className="flex-row items-center gap-2">
                <TeamCrest team={team} />
                <Typography variant="bodyBold" numberOfLines={1} className="flex-1">
                  {team.name}
                </Typography>
                <FormNumberInput
                  name={`entries.${index}.rating`}
                  label={`Rating of ${team.name}`}
                  className="w-20"
                />
                <IconButton
                  icon={X}
                  label={`Remove ${team.name}`}
                  size={18}
                  tone="textMuted"
                  onPress={() => remove(index)}
                />
              </View>
              <FieldError message={errors.entries?.[index]?.rating?.message} />
            </View>
          ))}
        </RowCard>
      )}
      {teamSearch.isOpen ? (
        <RecordSearch
          collectionPath="/teams"
          excludedIds={fields.map(({ team }) => team.id)}
          onSelect={addTeam}
        />
      ) : (
        <ActionButton
          variant="secondary"
          icon={Plus}
          label="Add team"
          onPress={teamSearch.onOpen}
        />
      )}
    </>
  );
}
