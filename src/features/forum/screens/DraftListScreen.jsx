import { FlashList } from "@shopify/flash-list";
import SquarePen from "lucide-react-native/icons/square-pen";
import Trash from "lucide-react-native/icons/trash";
import {
  Card,
  confirmAction,
  EmptyPlaceholder,
  IconButton,
  PressableArea,
  Screen,
  ScreenHeader,
  Typography,
} from "@shared/components";
import { deleteDraft, useDrafts } from "@shared/drafts";
import { formatDateTime, joinDetails } from "@shared/format";
import { openScreen } from "@shared/navigation";
import { openTopicComposer } from "../services/composerNavigation";
import { COMPOSER_TITLES, getComposerMode, listForumDrafts } from "../services/forumDrafts";

export function DraftListScreen() {
  const drafts = listForumDrafts(useDrafts());
  return (
    <Screen glow="blue" header={<ScreenHeader title="Drafts" />}>
      <FlashList
        data={drafts}
        contentContainerStyle={{ flexGrow: 1 }}
        keyExtractor={(draft) => draft.id}
        renderItem={({ item }) => <DraftCard draft={item} />}
        ListEmptyComponent={
          <EmptyPlaceholder
            icon={SquarePen}
            title="No drafts"
            message="Whatever you start writing is kept here."
            action={{ label: "Start a topic", onPress: openTopicComposer }}
          />
        }
      />
    </Screen>
  );
}

function DraftCard({ draft }) {
  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: "Delete this draft?",
      message: "It can’t be brought back.",
      confirmLabel: "Delete",
    });
    if (isConfirmed) deleteDraft(draft.id);
  }

  return (
    <Card className="mx-4 mt-2 flex-row items-center pr-1">
      <PressableArea
        className="flex-1 gap-1 py-3 pl-4"
        onPress={() => openScreen("Composer", draft.target)}
      >
        <Typography variant="metadata" tone="textAccent">
          {joinDetails(
            COMPOSER_TITLES[getComposerMode(draft.target)],
            formatDateTime(draft.savedAt),
          )}
        </Typography>
        <Typography variant="bodyBold">
          {draft.title || draft.target.topicTitle || "Untitled"}
        </Typography>
        <Typography variant="footnote" tone="textMuted" numberOfLines={2}>
          {draft.body}
        </Typography>
      </PressableArea>
      <IconButton
        icon={Trash}
        label="Delete draft"
        size={20}
        tone="textMuted"
        onPress={confirmDeletion}
      />
    </Card>
  );
}
