import { useQuery } from "@tanstack/react-query";
import { useState } from "react";
import { confirmAction, QueryBoundary, Screen, ScreenHeader } from "@shared/components";
import { showToast } from "@shared/feedback";
import { FormScreen, useSchemaForm } from "@shared/forms";
import { fetchJson, getErrorBody } from "@shared/http";
import { useIdempotentMutation } from "@shared/query";
import { invalidateEsportQueries } from "../services/esportCache";
import { buildEditedRecordKey } from "../services/esportQueryKeys";
import { createRecord, sendEdit } from "../services/esportRequests";

/**
 * @typedef {object} RecordType
 * @property {string} noun Completes the titles "New …" and "Edit …".
 * @property {string} collectionPath
 * @property {string} [editPathSuffix] Follows the record's path in the PUT request.
 * @property {(response: object) => object} [selectRecord] For a GET response that is not the record itself.
 * @property {import("zod").ZodType} schema Converts the form's values to the API's input.
 * @property {(record: object) => object} buildValues Returns the form's values.
 */

/**
 * The form that edits the record recordId, or else creates one from initialRecord. With `isCopy`, it
 * creates one from the record recordId. children are the fields, or a function of the record that returns them.
 * `onSuccess(savedRecord)` replaces going back.
 *
 * @param {{ type: RecordType, recordId?: string, initialRecord?: object, isCopy?: boolean }} props
 */
export function RecordEditor({
  type,
  recordId,
  initialRecord = {},
  isCopy = false,
  onSuccess,
  children,
}) {
  const isNew = !recordId || isCopy;
  const title = `${isNew ? "New" : "Edit"} ${type.noun}`;
  const recordPath = `${type.collectionPath}/${recordId}`;

  async function fetchRecord() {
    const response = await fetchJson(recordPath);
    return type.selectRecord ? type.selectRecord(response) : response;
  }

  const recordQuery = useQuery({
    queryKey: buildEditedRecordKey(recordPath),
    queryFn: fetchRecord,
    enabled: Boolean(recordId),
    gcTime: 0,
    meta: { isPersisted: false },
  });
  // The form keeps the revision that it was filled from, so that a refetch cannot hide a conflict.
  const [record, setRecord] = useState(recordId ? undefined : initialRecord);
  if (!record && recordQuery.data) {
    setRecord(recordQuery.data);
  }

  if (!record) {
    return (
      <Screen glow="violet" header={<ScreenHeader isCompact title={title} leading="close" />}>
        <QueryBoundary query={recordQuery} />
      </Screen>
    );
  }
  return (
    <RecordForm
      key={record.revision}
      type={type}
      title={title}
      record={record}
      isNew={isNew}
      onSuccess={onSuccess}
      onReload={async () => setRecord(await fetchRecord())}
    >
      {typeof children === "function" ? children(record) : children}
    </RecordForm>
  );
}

function RecordForm({ type, title, record, isNew, onSuccess, onReload, children }) {
  const { collectionPath, editPathSuffix = "", schema, buildValues } = type;
  const [initialValues] = useState(() => buildValues(record));
  const form = useSchemaForm(schema, initialValues);
  const { mutateAsync: sendInput } = useIdempotentMutation({
    mutationFn: (input, idempotencyKey) =>
      isNew
        ? createRecord(collectionPath, input, idempotencyKey)
        : sendEdit(
            "PUT",
            `${collectionPath}/${record.id}${editPathSuffix}`,
            record.revision,
            input,
          ),
    onSuccess() {
      invalidateEsportQueries();
      showToast("Saved");
    },
    meta: { isErrorShownInline: true },
  });

  async function saveRecord(input) {
    try {
      return await sendInput(input);
    } catch (error) {
      if (getErrorBody(error)?.code === "edit_conflict" && (await confirmReload())) {
        await onReload();
      }
      throw error;
    }
  }

  return (
    <FormScreen form={form} title={title} glow="violet" onSubmit={saveRecord} onSuccess={onSuccess}>
      {children}
    </FormScreen>
  );
}

function confirmReload() {
  return confirmAction({
    title: "Someone else changed this",
    message:
      "Your changes weren’t saved. Loading the latest version replaces what you entered here.",
    confirmLabel: "Load latest",
    cancelLabel: "Not yet",
  });
}
