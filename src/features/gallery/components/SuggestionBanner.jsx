import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import { Card, ListRow } from "@shared/components";
import { formatCount } from "@shared/format";
import { openScreen } from "@shared/navigation";
import { useTagSuggestions } from "../hooks/useGalleryQueries";

/** Leads to the tags that wait for the user's answer. Renders nothing without any. */
export function SuggestionBanner({ className }) {
  const { data: suggestions = [], hasNextPage } = useTagSuggestions();
  if (suggestions.length === 0) {
    return null;
  }
  return (
    <Card className={className}>
      <ListRow
        hasChevron
        icon={UserRoundSearch}
        tone="textAccent"
        label="Is this you?"
        description={`${hasNextPage ? "Over " : ""}${formatCount(suggestions.length, "suggestion")} to answer`}
        onPress={() => openScreen("TagSuggestions")}
      />
    </Card>
  );
}
