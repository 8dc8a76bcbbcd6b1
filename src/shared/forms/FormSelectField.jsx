import { useController } from "react-hook-form";
import { OptionSheet } from "../components";
import { useDisclosure } from "../hooks";
import { PickerField } from "./PickerField";

/** @param {{ name: string, label: string, options: { value: unknown, label: string }[] }} props */
export function FormSelectField({ name, label, options }) {
  const { field, fieldState } = useController({ name });
  const sheet = useDisclosure();
  const valueText = options.find((option) => option.value === field.value)?.label;
  return (
    <>
      <PickerField
        label={label}
        valueText={valueText}
        error={fieldState.error?.message}
        onPress={sheet.onOpen}
      />
      <OptionSheet
        {...sheet}
        title={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}
