import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { Card, Glow, Icon, PressableArea, Typography } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { glowColors } from "@shared/theme/tokens";
import { SECTION_KINDS } from "../services/sectionKinds";
import { CompactTopicRow } from "./CompactTopicRow";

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
