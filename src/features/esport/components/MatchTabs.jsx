import Radio from "lucide-react-native/icons/radio";
import Swords from "lucide-react-native/icons/swords";
import { MatchList } from "./MatchList";

export function LiveTab({ addAction, ...selectionProps }) {
  return (
    <MatchList
      {...selectionProps}
      featuresLiveMatch
      path="/matches"
      emptyState={{
        icon: Radio,
        title: "No matches right now",
        message: "Live and upcoming matches appear here.",
        action: addAction,
      }}
    />
  );
}

export function ResultsTab({ addAction, ...selectionProps }) {
  return (
    <MatchList
      {...selectionProps}
      path="/match-results"
      emptyState={{
        icon: Swords,
        title: "No results yet",
        message: "Finished matches appear here.",
        action: addAction,
      }}
    />
  );
}
