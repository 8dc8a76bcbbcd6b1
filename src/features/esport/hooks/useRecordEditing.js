import { useQuery } from "@tanstack/react-query";
import { showToast } from "@shared/feedback";
import { FORM_QUERY_OPTIONS } from "@shared/forms";
import { fetchJson } from "@shared/http";
import { useIdempotentMutation } from "@shared/query";
import { invalidateEsportQueries } from "../services/esportCache";
import { buildEditedRecordKey } from "../services/esportQueryKeys";
import { createRecord, sendEdit } from "../services/esportRequests";

// `type` is the RecordType of a RecordEditor.

export function useEditedRecord(type, recordId) {
  const path = `${type.collectionPath}/${recordId}`;
  return useQuery({
    queryKey: buildEditedRecordKey(path),
    queryFn: () => fetchJson(path),
    select: type.selectRecord,
    ...FORM_QUERY_OPTIONS,
  });
}

/** Updates record, or creates one without it. */
export function useSaveRecord(type, record) {
  const { collectionPath, editPathSuffix = "" } = type;
  return useIdempotentMutation({
    mutationFn: (input, idempotencyKey) =>
      record
        ? sendEdit("PUT", `${collectionPath}/${record.id}${editPathSuffix}`, record.revision, input)
        : createRecord(collectionPath, input, idempotencyKey),
    onSuccess() {
      invalidateEsportQueries();
      showToast("Saved");
    },
    meta: { isErrorShownInline: true },
  });
}
