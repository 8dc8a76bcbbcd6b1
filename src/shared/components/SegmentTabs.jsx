import { useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { playHaptic } from "../feedback";
import { PressableArea } from "./PressableArea";
import { SelectionFill } from "./SelectionFill";
import { Typography } from "./Typography";

const SELECTED_TAB_INSET = 150;

/** @param {{ options: { value: unknown, label: string }[], value: unknown, onChange(value: unknown): void }} props */
export function SegmentTabs({ options, value, onChange }) {
  const scrollViewRef = useRef(null);
  const [offsetsByValue, setOffsetsByValue] = useState({});
  const selectedOffset = offsetsByValue[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_TAB_INSET) });
  }, [selectedOffset]);

  function selectOption(option) {
    playHaptic("selection");
    onChange(option.value);
  }

  return (
    <View role="tablist" className="border-b border-borderSubtle">
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="grow px-1.5"
      >
        {options.map((option) => (
          <PressableArea
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            className="min-h-11 grow justify-center px-2.5 py-2"
            onLayout={({ nativeEvent }) =>
              setOffsetsByValue((offsets) => ({ ...offsets, [option.value]: nativeEvent.layout.x }))
            }
            onPress={() => selectOption(option)}
          >
            <Typography
              variant="bodyBold"
              tone={option.value === value ? "text" : "textMuted"}
              className="text-center"
            >
              {option.label}
            </Typography>
            <View className="absolute inset-x-2.5 bottom-0 h-[3px] overflow-hidden rounded-full">
              <SelectionFill isSelected={option.value === value} />
            </View>
          </PressableArea>
        ))}
      </ScrollView>
    </View>
  );
}
