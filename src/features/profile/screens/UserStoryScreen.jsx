import Share from "lucide-react-native/icons/share";
import { IconButton, QueryBoundary, Screen, ScreenHeader } from "@shared/components";
import { formatCount, joinDetails } from "@shared/format";
import { useShareLink } from "@shared/links";
import { StoryTimeline } from "../components/StoryTimeline";
import { useProfile, useProfileRefreshOnFocus, useStory } from "../hooks/useProfileQueries";

function formatSubtitle({ joinedAt, postCount }) {
  return joinDetails(
    `Since ${new Date(joinedAt).getUTCFullYear()}`,
    formatCount(postCount, "post"),
  );
}

export function UserStoryScreen({ route }) {
  const { userId } = route.params;
  const { data: profile } = useProfile(userId);
  const storyQuery = useStory(userId);
  const shareLink = useShareLink();
  useProfileRefreshOnFocus(userId);
  const title = profile ? `${profile.user.username}’s story` : "Story";

  const header = (
    <ScreenHeader isCompact title={title} subtitle={profile && formatSubtitle(profile)}>
      <IconButton
        icon={Share}
        label="Share story"
        onPress={() => shareLink({ title, path: `users/${userId}/story` })}
      />
    </ScreenHeader>
  );
  return (
    <Screen glow="gold" header={header}>
      <QueryBoundary query={storyQuery}>{(years) => <StoryTimeline years={years} />}</QueryBoundary>
    </Screen>
  );
}
