import { useEffect, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { playHaptic } from "../feedback";
import { PressableArea } from "./PressableArea";
import { SelectionFill } from "./SelectionFill";
import { Typography } from "./Typography";

/** @param {{ options: { value: unknown, label: string }[], value: unknown, onChange(value: unknown): void }} props */
export function SegmentTabs({ options, value, onChange }) {
  const scrollViewRef = useRef(null);
  const [barWidth, setBarWidth] = useState(0);
  const [centersByValue, setCentersByValue] = useState({});
  const selectedCenter = centersByValue[value] ?? 0;

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, selectedCenter - barWidth / 2) });
  }, [barWidth, selectedCenter]);

  function storeCenter(option, { x, width }) {
    setCentersByValue((centers) => ({ ...centers, [option.value]: x + width / 2 }));
  }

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
        onLayout={({ nativeEvent }) => setBarWidth(nativeEvent.layout.width)}
      >
        {options.map((option) => (
          <PressableArea
            key={option.value}
            role="tab"
            aria-selected={option.value === value}
            className="min-h-11 grow justify-center px-2.5 py-2"
            onLayout={({ nativeEvent }) => storeCenter(option, nativeEvent.layout)}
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
