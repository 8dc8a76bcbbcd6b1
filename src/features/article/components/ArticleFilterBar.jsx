import { Chip, ChipRow } from "@shared/components";
import { playHaptic } from "@shared/feedback";
import { useIsModerator } from "@shared/session";
import { useCategories } from "../hooks/useArticleQueries";

export function ArticleFilterBar({ kind, filter, onChange }) {
  const categories = useCategories(kind);
  const isModerator = useIsModerator();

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
