import { View } from "react-native";
import { PressableArea, Typography } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useIsNarrowPane } from "../hooks/useIsNarrowPane";
import { TeamCrest } from "./TeamCrest";

/** Two teams on either side of children. With large text, the teams are above and below them. */
export function Scoreboard({ match, captions = [], isLinked = false, crestSize = 64, children }) {
  const isLargeText = useIsLargeText();
  // In a narrow pane a name may wrap, and centred teams would then have crests at different heights.
  const alignment = useIsNarrowPane() ? "items-start" : "items-center";
  const Container = isLinked ? PressableArea : View;
  const [teamA, teamB] = [match.teamA, match.teamB].map((team, index) => (
    <Container
      key={team.id}
      className={
        isLargeText ? "flex-row items-center justify-center gap-3" : "flex-1 items-center gap-1.5"
      }
      onPress={isLinked ? () => openScreen("Team", { teamId: team.id }) : undefined}
    >
      <TeamCrest team={team} size={isLargeText ? 44 : crestSize} />
      <View className="shrink items-center">
        <Typography variant="bodyBold" className="text-center" numberOfLines={2}>
          {team.name}
        </Typography>
        {Boolean(captions[index]) && (
          <Typography variant="metadata" tone="textSecondary">
            {captions[index]}
          </Typography>
        )}
      </View>
    </Container>
  ));
  return (
    <View className={isLargeText ? "gap-2" : `flex-row gap-1 ${alignment}`}>
      {teamA}
      <View className="min-w-24 items-center">{children}</View>
      {teamB}
    </View>
  );
}
