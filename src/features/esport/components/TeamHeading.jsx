import { View } from "react-native";
import { Typography } from "@shared/components";
import { joinDetails } from "@shared/format";
import { TeamCrest } from "./TeamCrest";

export function TeamHeading({ team, detail, children }) {
  return (
    <View className="flex-row items-center gap-4 px-4 pb-3 pt-1">
      <TeamCrest team={team} size={80} />
      <View className="flex-1 items-start gap-1">
        <Typography role="heading" variant="display" className="max-w-full">
          {team.name}
        </Typography>
        <Typography variant="footnote" tone="textSecondary">
          {joinDetails(team.tag, team.game, detail)}
        </Typography>
        {children}
      </View>
    </View>
  );
}
