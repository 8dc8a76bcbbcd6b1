import Scale from "lucide-react-native/icons/scale";
import { Screen, ScreenHeader } from "@shared/components";
import { ChallengeList } from "../components/ChallengeList";
import { useDisputeList } from "../hooks/useClanQueries";

export function ClanDisputeListScreen() {
  return (
    <Screen
      glow="violet"
      header={<ScreenHeader title="Clan results" subtitle="Disputed, or unanswered for 48 hours" />}
    >
      <ChallengeList
        query={useDisputeList()}
        emptyState={{
          icon: Scale,
          title: "Nothing to decide",
          message: "Results that the captains don’t agree on appear here.",
        }}
      />
    </Screen>
  );
}
