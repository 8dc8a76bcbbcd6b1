import { View } from "react-native";
import {
  PaginatedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  UserIdentity,
} from "@shared/components";
import { ReactionSymbol } from "../components/ReactionSymbol";
import { useReactionList } from "../hooks/useForumQueries";

const EMPTY_STATE = { title: "No reactions yet", message: "Press and hold a post to react to it." };

export function ReactionListScreen({ route }) {
  const reactionsQuery = useReactionList(route.params.postId);
  return (
    <Screen glow="blue" header={<ScreenHeader title="Reactions" />}>
      <QueryBoundary query={reactionsQuery}>
        <PaginatedList
          query={reactionsQuery}
          emptyState={EMPTY_STATE}
          keyExtractor={(reaction) => reaction.user.id}
          renderItem={({ item }) => (
            <View className="flex-row items-center gap-3 border-b border-borderSubtle px-4 py-3.5">
              <UserIdentity user={item.user} className="flex-1" />
              <ReactionSymbol isLarge kind={item.kind} />
            </View>
          )}
        />
      </QueryBoundary>
    </Screen>
  );
}
