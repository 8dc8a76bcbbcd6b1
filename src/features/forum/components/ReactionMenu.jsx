import { View } from "react-native";
import Animated, { ZoomIn } from "react-native-reanimated";
import { PressableArea } from "@shared/components";
import { REACTIONS } from "../services/reactions";
import { ReactionSymbol } from "./ReactionSymbol";

const STAGGER_MS = 25;

export function ReactionMenu({ selectedKind, onSelect }) {
  return (
    <View className="-mx-2.5 h-[62px] flex-row items-center justify-evenly rounded-full border border-borderSubtle bg-sheetBackground min-[360px]:mx-0">
      {Object.entries(REACTIONS).map(([kind, { label }], index) => (
        <Animated.View
          key={kind}
          entering={ZoomIn.delay(index * STAGGER_MS)
            .springify()
            .mass(1)
            .damping(16)
            .stiffness(260)}
        >
          <PressableArea
            aria-label={`React with ${label}`}
            aria-selected={kind === selectedKind}
            className={`size-11 items-center justify-center rounded-full border ${kind === selectedKind ? "border-accent bg-accentTint" : "border-transparent bg-transparent"}`}
            onPress={() => onSelect(kind)}
          >
            <ReactionSymbol isLarge kind={kind} />
          </PressableArea>
        </Animated.View>
      ))}
    </View>
  );
}
