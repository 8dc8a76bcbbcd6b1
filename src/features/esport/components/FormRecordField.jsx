import { useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { PickerField } from "@shared/forms";
import { getRecordName } from "../services/recordText";
import { RecordSearch } from "./RecordSearch";

/** A field whose value is a team, clan, player or tournament, or null. `noneLabel` makes it optional. */
export function FormRecordField({ name, label, collectionPath, noneLabel, excludedIds, onSelect }) {
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);

  function selectRecord(record) {
    field.onChange(record);
    onSelect?.(record);
    setIsOpen(false);
  }

  return (
    <View className="gap-1">
      <PickerField
        label={label}
        valueText={field.value ? getRecordName(field.value) : noneLabel}
        error={fieldState.error?.message}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <RecordSearch
          collectionPath={collectionPath}
          noneLabel={noneLabel}
          excludedIds={excludedIds}
          onSelect={selectRecord}
        />
      )}
    </View>
  );
}
