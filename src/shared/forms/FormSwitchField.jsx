import { useController } from "react-hook-form";
import { Card, SwitchRow } from "../components";

export function FormSwitchField({ name, ...rowProps }) {
  const { field } = useController({ name });
  return (
    <Card>
      <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />
    </Card>
  );
}
