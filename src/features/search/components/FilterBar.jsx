import ChevronDown from "lucide-react-native/icons/chevron-down";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { Chip, ChipRow, SelectChip } from "@shared/components";
import { buildYearOptions } from "@shared/options";
import { useSectionOptions } from "../hooks/useSearchQueries";

const FIRST_YEAR = 2002;

function listYearOptions() {
  const currentYear = new Date().getFullYear();
  const years = Array.from(
    { length: currentYear - FIRST_YEAR + 1 },
    (_, index) => currentYear - index,
  );
  return buildYearOptions(years);
}

export function FilterBar({ filters, hasSections, onChange, onPickAuthor }) {
  const { author, sectionId, year } = filters;
  const sectionOptions = useSectionOptions();
  const setFilter = (name, value) => onChange({ ...filters, [name]: value });
  return (
    <View className="pt-1">
      <ChipRow>
        {author ? (
          <Chip
            isSelected
            label={author.username}
            aria-label={`Remove author ${author.username}`}
            trailingIcon={X}
            onPress={() => setFilter("author", undefined)}
          />
        ) : (
          <Chip label="Author" trailingIcon={ChevronDown} onPress={onPickAuthor} />
        )}
        {hasSections && (
          <SelectChip
            title="Section"
            anyLabel="All sections"
            options={sectionOptions}
            value={sectionId}
            onChange={(value) => setFilter("sectionId", value)}
          />
        )}
        <SelectChip
          title="Year"
          anyLabel="Any year"
          options={listYearOptions()}
          value={year}
          onChange={(value) => setFilter("year", value)}
        />
      </ChipRow>
    </View>
  );
}
