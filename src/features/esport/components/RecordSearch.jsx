import { useState } from "react";
import { Card, ListRow, ListSkeleton, QueryBoundary, SearchField } from "@shared/components";
import { useSearchQuery } from "@shared/hooks";
import { useRecordSearch } from "../hooks/useEsportQueries";
import { getRecordName } from "../services/recordText";

const MAX_RESULT_COUNT = 8;

const getRecordDetail = (record) =>
  record.nickname ? record.team?.name : (record.game ?? record.team.game);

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
        {records.length === 0 && (
          <ListRow
            label={searchText ? "Nothing found" : "None to choose from yet"}
            tone="textMuted"
          />
        )}
        {records.length > MAX_RESULT_COUNT && (
          <ListRow label="Search to find the others" tone="textMuted" />
        )}
      </QueryBoundary>
    </Card>
  );
}
