import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { Icon, PressableArea, Typography } from "@shared/components";

const TRANSITION_STYLE = {
  transitionProperty: ["height", "opacity", "transform"],
  transitionDuration: 220,
  transitionTimingFunction: "ease-out",
};

export function AccordionItem({ title, isExpanded, onToggle, children }) {
  const [contentHeight, setContentHeight] = useState(0);
  const transitionStyle = useReducedMotion() ? undefined : TRANSITION_STYLE;
  const panelStyle = isExpanded ? { height: contentHeight, opacity: 1 } : { height: 0, opacity: 0 };
  return (
    <View>
      <PressableArea
        aria-expanded={isExpanded}
        className="min-h-[52px] flex-row items-center gap-3 px-4 py-3"
        onPress={onToggle}
      >
        <Typography variant="bodyBold" className="flex-1">
          {title}
        </Typography>
        <Animated.View
          style={[transitionStyle, { transform: [{ rotate: isExpanded ? "180deg" : "0deg" }] }]}
        >
          <Icon icon={ChevronDown} size={18} tone={isExpanded ? "textAccent" : "textMuted"} />
        </Animated.View>
      </PressableArea>
      <Animated.View
        aria-hidden={!isExpanded}
        style={[transitionStyle, panelStyle, { overflow: "hidden" }]}
      >
        {/* Absolute, so that it is measured at its full height while its parent is collapsed. */}
        <View
          className="absolute inset-x-0 top-0 gap-2 px-4 pb-4"
          onLayout={({ nativeEvent }) => setContentHeight(nativeEvent.layout.height)}
        >
          {children}
        </View>
      </Animated.View>
    </View>
  );
}
