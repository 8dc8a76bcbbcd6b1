import { View } from "react-native";
import { ActionButton, ListSkeleton, QueryBoundary } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useStory } from "../hooks/useProfileQueries";
import { PostChart } from "./PostChart";
import { StoryYearRow } from "./StoryYearRow";

/** The chart and the first year of a story. */
export function StoryPanel({ user }) {
  return (
    <QueryBoundary query={useStory(user.id)} skeleton={<ListSkeleton rowCount={4} />}>
      {(years) => (
        <View className="gap-4 p-4">
          <PostChart years={years} />
          <ActionButton
            variant="secondary"
            label="Read the whole story"
            onPress={() => openScreen("UserStory", { userId: user.id })}
          />
          {years.length > 0 && <StoryYearRow storyYear={years[0]} />}
        </View>
      )}
    </QueryBoundary>
  );
}
