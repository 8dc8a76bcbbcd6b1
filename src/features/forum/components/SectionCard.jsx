import ChevronRight from "lucide-react-native/icons/chevron-right";
import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import KeyRound from "lucide-react-native/icons/key-round";
import MessagesSquare from "lucide-react-native/icons/messages-square";
import Shield from "lucide-react-native/icons/shield";
import { View } from "react-native";
import { Card, Glow, Icon, PressableArea, Typography } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { glowColors } from "@shared/theme/tokens";
import { CompactTopicRow } from "./CompactTopicRow";

/** By SectionKind, in display order. */
export const SECTION_KINDS = {
  team: { title: "Team forums", icon: Shield, tone: "danger", glow: "red" },
  game: { title: "Games", icon: Gamepad2, tone: "sideCt", glow: "blue" },
  general: { title: "Community", icon: MessagesSquare, tone: "textAccent", glow: "green" },
  keys: { title: "Game keys", icon: KeyRound, tone: "gold", glow: "gold" },
};

export function SectionCard({ section }) {
  const { icon, tone, glow } = SECTION_KINDS[section.kind];
  return (
    <Card>
      <Glow color={glowColors[glow]} x={24} y={24} radius={130} opacity={0.32} />
      <PressableArea
        className="min-h-16 flex-row items-center gap-3 px-3.5 py-2"
        onPress={() => openScreen("TopicList", { sectionId: section.id })}
      >
        <Icon icon={icon} tone={tone} />
        <View className="flex-1">
          <Typography variant="title">{section.title}</Typography>
          {section.description !== "" && (
            <Typography variant="metadata" tone="textMuted">
              {section.description}
            </Typography>
          )}
        </View>
        <Icon icon={ChevronRight} size={16} tone="textMuted" />
      </PressableArea>
      {section.latestTopic && (
        <View className="border-t border-borderSubtle">
          <CompactTopicRow topic={section.latestTopic} />
        </View>
      )}
    </Card>
  );
}
