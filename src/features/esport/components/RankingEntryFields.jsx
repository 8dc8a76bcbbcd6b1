import Plus from "lucide-react-native/icons/plus";
import X from "lucide-react-native/icons/x";
import { useFieldArray, useFormState } from "react-hook-form";
import { View } from "react-native";
import { ActionButton, FieldError, GroupLabel, IconButton, RowCard } from "@shared/components";
import { useDisclosure } from "@shared/hooks";
import { FormNumberInput } from "./FormNumberInput";
import { RecordSearch } from "./RecordSearch";
import { TeamLabel } from "./TeamLabel";

export function RankingEntryFields() {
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
              <View className="flex-row flex-wrap items-center justify-end gap-2">
                <TeamLabel team={team} />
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
      <FieldError message={(errors.entries?.root ?? errors.entries)?.message} className="px-1" />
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
