import Clock from "lucide-react-native/icons/clock";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { ScrollView, View } from "react-native";
import { EmptyPlaceholder, IconButton, ListRow, RowCard, SectionHeader } from "@shared/components";
import { useRecentSearches } from "../hooks/useRecentSearches";

export function RecentSearchList({ onSelect }) {
  const { queries, removeQuery, clearQueries } = useRecentSearches();
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow"
    >
      {queries.length === 0 ? (
        <EmptyPlaceholder
          icon={Search}
          title="It’s all still here"
          message="Type two or more characters to search everything since 2002."
        />
      ) : (
        <View className="px-4 pb-6 pt-1">
          <SectionHeader title="Recent searches" linkLabel="Clear" onLinkPress={clearQueries} />
          <RowCard>
            {queries.map((query) => (
              <View key={query} className="flex-row items-center pr-1">
                <View className="flex-1">
                  <ListRow
                    icon={Clock}
                    label={query}
                    tone="textSecondary"
                    onPress={() => onSelect(query)}
                  />
                </View>
                <IconButton
                  icon={X}
                  label={`Remove ${query}`}
                  size={18}
                  tone="textMuted"
                  onPress={() => removeQuery(query)}
                />
              </View>
            ))}
          </RowCard>
        </View>
      )}
    </ScrollView>
  );
}
