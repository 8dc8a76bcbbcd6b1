import { useState } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { Card, ListRow, ListSkeleton, QueryBoundary, SearchField } from "@shared/components";
import { PickerField } from "@shared/forms";
import { useSearchQuery } from "@shared/hooks";
import { useRecordSearch } from "../hooks/useEsportQueries";

const MAX_RESULT_COUNT = 8;

const getRecordName = (record) => record.name ?? record.nickname ?? record.team.name;
const getRecordDetail = (record) =>
  record.nickname ? record.team?.name : (record.game ?? record.team.game);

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

export function RecordSearch({ collectionPath, noneLabel, excludedIds = [], onSelect }) {
  const [searchText, setSearchText] = useState("");
  const recordsQuery = useRecordSearch(collectionPath, useSearchQuery(searchText));
  const records = (recordsQuery.data ?? []).filter(({ id }) => !excludedIds.includes(id));
  return (
    <Card>
      <SearchField
        className="m-2"
        placeholder="Search by name"
        value={searchText}
        onChangeText={setSearchText}
      />
      {noneLabel && (
        <ListRow label={noneLabel} tone="textSecondary" onPress={() => onSelect(null)} />
      )}
      <QueryBoundary query={recordsQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {records.slice(0, MAX_RESULT_COUNT).map((record) => (
          <ListRow
            key={record.id}
            label={getRecordName(record)}
            detail={getRecordDetail(record)}
            onPress={() => onSelect(record)}
          />
        ))}
        {records.length === 0 && <ListRow label="Nothing found" tone="textMuted" />}
        {records.length > MAX_RESULT_COUNT && (
          <ListRow label="Search to find the others" tone="textMuted" />
        )}
      </QueryBoundary>
    </Card>
  );
}
