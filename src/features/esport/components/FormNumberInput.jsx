import { useController } from "react-hook-form";
import { PlainTextInput } from "@shared/components";

/** A cell of a table of numbers. The table's headings are its visible label, and the table shows its error. */
export function FormNumberInput({ name, label, className, ...inputProps }) {
  const {
    field: { ref, value, onBlur, onChange },
    fieldState,
  } = useController({ name });
  return (
    <PlainTextInput
      ref={ref}
      selectTextOnFocus
      aria-label={label}
      inputMode="numeric"
      fontClassName="font-condensed text-score"
      className={`min-h-11 rounded-thumbnail border bg-controlBackground p-0 text-center ${fieldState.error ? "border-danger" : "border-transparent"} ${className}`}
      value={value}
      onBlur={onBlur}
      onChangeText={onChange}
      {...inputProps}
    />
  );
}
