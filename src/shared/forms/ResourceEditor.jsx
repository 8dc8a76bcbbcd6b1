import { useResourceRow, useSaveResourceRow } from "../query/resource";
import { FormQueryBoundary } from "./FormQueryBoundary";
import { FormScreen } from "./FormScreen";
import { useSchemaForm } from "./useSchemaForm";

/**
 * A FormScreen that edits `rowId` of `resource`, or creates a row without one. The output of `schema`
 * is the request body. `buildDefaultValues` receives the stored row, or undefined.
 */
export function ResourceEditor({ noun, ...formProps }) {
  return formProps.rowId ? (
    <StoredRowForm title={`Edit ${noun}`} {...formProps} />
  ) : (
    <RowForm title={`New ${noun}`} {...formProps} />
  );
}

function StoredRowForm(formProps) {
  const { resource, rowId, title, glow } = formProps;
  const rowQuery = useResourceRow(resource, rowId, { refetchOnMount: "always" });
  return (
    <FormQueryBoundary query={rowQuery} title={title} glow={glow}>
      {(row) => <RowForm row={row} {...formProps} />}
    </FormQueryBoundary>
  );
}

function RowForm({ resource, rowId, row, schema, buildDefaultValues, ...screenProps }) {
  const form = useSchemaForm(schema, buildDefaultValues(row));
  const { mutateAsync: saveRow } = useSaveResourceRow(resource, rowId);
  return <FormScreen form={form} onSubmit={saveRow} {...screenProps} />;
}
