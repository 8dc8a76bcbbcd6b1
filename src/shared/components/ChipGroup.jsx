import ChevronDown from "lucide-react-native/icons/chevron-down";
import { ScrollView, View } from "react-native";
import { playHaptic } from "../feedback";
import { useDisclosure } from "../hooks";
import { OptionSheet } from "./ActionSheet";
import { Icon } from "./Icon";
import { PressableArea } from "./PressableArea";
import { SelectionFill } from "./SelectionFill";
import { Typography } from "./Typography";

export function Chip({ label, trailingIcon, isSelected = false, ...pressableProps }) {
  const tone = isSelected ? "onInverse" : "textSecondary";
  const border = isSelected ? "border-inverse" : "border-borderStrong";
  return (
    <PressableArea
      aria-selected={isSelected}
      className="min-h-11 min-w-11 max-w-full justify-center"
      {...pressableProps}
    >
      <View
        className={`min-h-[34px] flex-row items-center justify-center gap-1 overflow-hidden rounded-full border px-3.5 ${border}`}
      >
        <SelectionFill isSelected={isSelected} />
        <Typography variant="label" tone={tone} numberOfLines={1} className="shrink">
          {label}
        </Typography>
        {trailingIcon && <Icon icon={trailingIcon} size={14} tone={tone} />}
      </View>
    </PressableArea>
  );
}

/** A horizontally scrolling row of chips, with the screen's gutter. */
export function ChipRow({ children }) {
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  );
}

/**
 * A single choice. Children are further chips at its end.
 *
 * @param {{ options: { value: unknown, label: string }[], value: unknown, onChange(value: unknown): void }} props
 */
export function ChipGroup({ options, value, onChange, children }) {
  function selectOption(option) {
    playHaptic("selection");
    onChange(option.value);
  }

  return (
    <ChipRow>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => selectOption(option)}
        />
      ))}
      {children}
    </ChipRow>
  );
}

/**
 * A chip that shows the selected option, or `title` without one, and opens a sheet of all options.
 * With `anyLabel` it is a filter: that option removes the value, and a value highlights the chip.
 */
export function SelectChip({ title, anyLabel, options, value, onChange }) {
  const sheet = useDisclosure();
  const selectedLabel = options.find((option) => option.value === value)?.label;
  return (
    <>
      <Chip
        label={selectedLabel ?? title}
        aria-label={selectedLabel && `${title}: ${selectedLabel}`}
        isSelected={anyLabel !== undefined && value !== undefined}
        trailingIcon={ChevronDown}
        onPress={sheet.onOpen}
      />
      <OptionSheet
        {...sheet}
        title={title}
        options={anyLabel ? [{ value: undefined, label: anyLabel }, ...options] : options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
