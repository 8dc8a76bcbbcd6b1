import FilePlay from "lucide-react-native/icons/file-play";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import { View } from "react-native";
import {
  ActionButton,
  Card,
  CardSkeleton,
  Icon,
  PaginatedList,
  PressableArea,
  QueryBoundary,
  RemoteImage,
  Screen,
  ScreenHeader,
  SignInPlaceholder,
  TileGrid,
  Typography,
} from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useDeleteResourceRow } from "@shared/query";
import { useCurrentUser } from "@shared/session";
import { useConfirmTag } from "../hooks/useGalleryMutations";
import { useTagSuggestions } from "../hooks/useGalleryQueries";
import { USER_TAGS } from "../services/galleryResources";
/** @import * as Api from "@shared/http/schema" */

export function TagSuggestionsScreen() {
  const suggestionsQuery = useTagSuggestions();
  const currentUser = useCurrentUser();
  return (
    <Screen glow="ember" header={<ScreenHeader title="Is this you?" />}>
      {currentUser ? (
        <QueryBoundary query={suggestionsQuery} skeleton={<CardSkeleton />}>
          <PaginatedList
            query={suggestionsQuery}
            emptyState={{
              icon: UserRoundSearch,
              title: "Nothing to confirm",
              message: "When a member spots you in a photo or a demo, you’ll be asked here.",
              action: { label: "Browse memories", onPress: () => openScreen("Memories") },
            }}
            renderItem={({ item }) => <SuggestionCard key={item.id} suggestion={item} />}
          />
        </QueryBoundary>
      ) : (
        <SignInPlaceholder
          title="Were you there?"
          message="Sign in to see where members have spotted you."
        />
      )}
    </Screen>
  );
}

/** @param {{ suggestion: Api.TagSuggestion }} props */
function SuggestionCard({
  suggestion: { id, suggester, targetType, targetId, title, year, thumbnailUrl },
}) {
  const confirmation = useConfirmTag();
  const deletion = useDeleteResourceRow(USER_TAGS);
  const isPhoto = targetType === "photo";
  return (
    <Card className="mx-4 mb-3">
      <PressableArea
        onPress={() =>
          isPhoto
            ? openScreen("Photo", { photoId: targetId })
            : openScreen("Demo", { demoId: targetId })
        }
      >
        {isPhoto && (
          <RemoteImage uri={thumbnailUrl} className="aspect-video bg-controlBackground" />
        )}
        <View className="flex-row items-center gap-3 p-3">
          {!isPhoto && <Icon icon={FilePlay} size={28} tone="textAccent" />}
          <View className="flex-1">
            <Typography variant="bodyBold">{title}</Typography>
            <Typography variant="footnote" tone="textMuted">
              {suggester.username} spotted you in this {targetType} from {year}
            </Typography>
          </View>
        </View>
      </PressableArea>
      <View className="px-3 pb-3">
        <TileGrid columnCount={2}>
          <ActionButton
            isWrite
            variant="secondary"
            label="Not me"
            isLoading={deletion.isPending}
            onPress={() => deletion.mutate(id)}
          />
          <ActionButton
            isWrite
            variant="confirm"
            label="That’s me"
            isLoading={confirmation.isPending}
            onPress={() => confirmation.mutate(id)}
          />
        </TileGrid>
      </View>
    </Card>
  );
}
