import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { startOfHour } from "date-fns/startOfHour";
import Calendar from "lucide-react-native/icons/calendar";
import { useController } from "react-hook-form";
import { Platform, View } from "react-native";
import { ActionButton, BottomSheet } from "../components";
import { formatDate, formatDateTime } from "../format";
import { useDisclosure } from "../hooks";
import { PickerField } from "./PickerField";

/**
 * The platform's picker, for a field whose value is a Date or null. Without a value it opens at `initialDate`.
 *
 * @param {{ name: string, label: string, mode?: "date" | "datetime", initialDate?: Date }} props
 */
export function FormDateTimeField({ name, label, mode = "datetime", initialDate }) {
  const { field, fieldState } = useController({ name });
  const sheet = useDisclosure();
  const pickerValue = field.value ?? initialDate ?? startOfHour(new Date());
  const formatValue = mode === "date" ? formatDate : formatDateTime;

  // Android has separate dialogs for the date and the time.
  function openAndroidDialog(dialogMode, value) {
    DateTimePickerAndroid.open({
      mode: dialogMode,
      value,
      onValueChange: (event, date) =>
        mode === "datetime" && dialogMode === "date"
          ? openAndroidDialog("time", date)
          : field.onChange(date),
    });
  }

  function confirmValue() {
    field.onChange(pickerValue);
    sheet.onClose();
  }

  return (
    <>
      <PickerField
        icon={Calendar}
        label={label}
        valueText={field.value ? formatValue(field.value) : undefined}
        error={fieldState.error?.message}
        onPress={
          Platform.OS === "android" ? () => openAndroidDialog("date", pickerValue) : sheet.onOpen
        }
      />
      <BottomSheet {...sheet} title={label} isContentDraggable={false}>
        <View className="items-center">
          <DateTimePicker
            display="spinner"
            mode={mode}
            themeVariant="dark"
            value={pickerValue}
            onValueChange={(event, date) => field.onChange(date)}
          />
        </View>
        <ActionButton label="Done" onPress={confirmValue} />
      </BottomSheet>
    </>
  );
}
