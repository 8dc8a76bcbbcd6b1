import { View } from "react-native";
import { Chip, ChipRow } from "@shared/components";
import { playHaptic } from "@shared/feedback";
import { useIsModerator } from "@shared/session";
import { useCategories } from "../hooks/useArticleQueries";

export function ArticleFilterBar({ kind, filter, onChange }) {
  const categories = useCategories(kind);
  const isModerator = useIsModerator();
  if (categories.length === 0 && !isModerator && !filter.category) {
    // The row keeps its height, so that the list does not move when the categories load.
    return <View className="h-11" />;
  }

  function selectFilter(newFilter) {
    playHaptic("selection");
    onChange(newFilter);
  }

  return (
    <ChipRow>
      <Chip
        label="All"
        isSelected={!filter.category && !filter.isDraft}
        onPress={() => selectFilter({})}
      />
      {isModerator && (
        <Chip
          label="Drafts"
          isSelected={filter.isDraft}
          onPress={() => selectFilter({ isDraft: true })}
        />
      )}
      {categories.map((category) => (
        <Chip
          key={category}
          label={category}
          isSelected={category === filter.category}
          onPress={() => selectFilter({ category })}
        />
      ))}
    </ChipRow>
  );
}
