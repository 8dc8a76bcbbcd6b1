import { View } from "react-native";
import { Typography } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { TeamCrest } from "./TeamCrest";

/** Names the team of a wrapping row of inputs. With large text it takes a line of its own. */
export function TeamLabel({ team, text = team.name }) {
  return (
    <View className={`flex-row items-center gap-2 ${useIsLargeText() ? "w-full" : "flex-1"}`}>
      <TeamCrest team={team} />
      <Typography variant="label" className="flex-1">
        {text}
      </Typography>
    </View>
  );
}
