import Circle from "lucide-react-native/icons/circle";
import CircleCheck from "lucide-react-native/icons/circle-check";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { FieldError, GroupLabel, Icon, ListRow, RowCard } from "../components";

/** A choice whose `options`, each `{ value, label, description }`, are all on screen. */
export function FormRadioField({ name, label, options }) {
  const { field, fieldState } = useController({ name });
  return (
    <View role="radiogroup" aria-label={label}>
      <GroupLabel title={label} className="px-1" />
      <RowCard>
        {options.map(({ value, ...rowProps }) => {
          const isSelected = value === field.value;
          return (
            <ListRow
              key={value}
              role="radio"
              aria-checked={isSelected}
              leading={
                <Icon
                  icon={isSelected ? CircleCheck : Circle}
                  tone={isSelected ? "textAccent" : "textMuted"}
                />
              }
              onPress={() => field.onChange(value)}
              {...rowProps}
            />
          );
        })}
      </RowCard>
      <FieldError message={fieldState.error?.message} className="px-1 pt-1" />
    </View>
  );
}
