import { useController } from "react-hook-form";
import { Card, FieldError, SwitchRow } from "../components";

export function FormSwitchField({ name, ...rowProps }) {
  const { field, fieldState } = useController({ name });
  return (
    <Card>
      <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />
      <FieldError message={fieldState.error?.message} className="px-4 pb-3" />
    </Card>
  );
}
