import { useState } from "react";
import { confirmAction } from "@shared/components";
import { FormQueryBoundary, FormScreen, useSchemaForm } from "@shared/forms";
import { getErrorBody } from "@shared/http";
import { useEditedRecord, useSaveRecord } from "../hooks/useRecordEditing";

/**
 * @typedef {object} RecordType
 * @property {string} noun Completes the titles "New …" and "Edit …".
 * @property {string} collectionPath
 * @property {string} [editPathSuffix] Follows the record's path in the PUT request.
 * @property {(response: object) => object} [selectRecord] For a GET response that is not the record itself.
 * @property {import("zod").ZodType} schema Converts the form's values to the API's input.
 * @property {(record: object) => object} buildDefaultValues Returns the form's values.
 */

/**
 * The form that edits the record recordId, or else creates one from initialRecord. With `isCopy`, it
 * creates one from the record recordId. children are the fields, or a function of the record that returns them.
 * `onSuccess(savedRecord)` replaces going back.
 *
 * @param {{ type: RecordType, recordId?: string, initialRecord?: object, isCopy?: boolean }} props
 */
export function RecordEditor({ recordId, initialRecord = {}, isCopy = false, ...otherProps }) {
  const isNew = !recordId || isCopy;
  const formProps = {
    ...otherProps,
    isNew,
    title: `${isNew ? "New" : "Edit"} ${otherProps.type.noun}`,
  };
  return recordId ? (
    <StoredRecordForm recordId={recordId} {...formProps} />
  ) : (
    <RecordForm record={initialRecord} {...formProps} />
  );
}

function StoredRecordForm({ recordId, ...formProps }) {
  const recordQuery = useEditedRecord(formProps.type, recordId);
  const [reloadCount, setReloadCount] = useState(0);

  async function reloadRecord() {
    await recordQuery.refetch({ throwOnError: true });
    setReloadCount(reloadCount + 1);
  }

  return (
    <FormQueryBoundary query={recordQuery} title={formProps.title} glow="violet">
      {(record) => (
        <RecordForm key={reloadCount} record={record} onReload={reloadRecord} {...formProps} />
      )}
    </FormQueryBoundary>
  );
}

function RecordForm({ type, record: loadedRecord, isNew, onReload, children, ...screenProps }) {
  // The form keeps the revision that it was filled from, so that a refetch cannot hide a conflict.
  const [record] = useState(loadedRecord);
  const [defaultValues] = useState(() => type.buildDefaultValues(record));
  const form = useSchemaForm(type.schema, defaultValues);
  const { mutateAsync: saveRecord } = useSaveRecord(type, isNew ? undefined : record);

  async function submitInput(input) {
    try {
      return await saveRecord(input);
    } catch (error) {
      if (getErrorBody(error)?.code === "edit_conflict" && (await confirmReload())) {
        await onReload();
      }
      throw error;
    }
  }

  return (
    <FormScreen form={form} glow="violet" onSubmit={submitInput} {...screenProps}>
      {typeof children === "function" ? children(record) : children}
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
