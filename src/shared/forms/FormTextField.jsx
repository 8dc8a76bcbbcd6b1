import { useController } from "react-hook-form";
import { TextField } from "../components";

export function FormTextField({ name, ...fieldProps }) {
  const {
    field: { ref, value, onBlur, onChange },
    fieldState,
  } = useController({ name });
  return (
    <TextField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={onChange}
      {...fieldProps}
    />
  );
}
