import BookOpen from "lucide-react-native/icons/book-open";
import { View } from "react-native";
import {
  ActionButton,
  Card,
  Glow,
  GradientFill,
  LogoMark,
  PressableArea,
  SectionHeader,
  StaffListScreen,
  Typography,
} from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useResourceList } from "@shared/query";
import { glowColors, teamGradients } from "@shared/theme/tokens";
import { CHAPTERS } from "../services/catalogResources";
import { useBookmark } from "../store/useBookmarkStore";

const MIN_FINISHED_PROGRESS = 0.95;

const openChapter = (chapterId) => openScreen("Chapter", { chapterId });

export function BookScreen() {
  const chaptersQuery = useResourceList(CHAPTERS);
  return (
    <StaffListScreen
      title="Book"
      glow="gold"
      query={chaptersQuery}
      emptyState={{
        icon: BookOpen,
        title: "No chapters yet",
        message: "The community’s story will be told here.",
      }}
      skeletonClassName="h-16"
      addLabel="New chapter"
      ListHeaderComponent={
        chaptersQuery.data?.length > 0 ? <BookCover chaptersQuery={chaptersQuery} /> : null
      }
      renderItem={({ item }) => <ChapterRow chapter={item} />}
      onAdd={() => openScreen("ChapterEditor")}
    />
  );
}

function BookCover({ chaptersQuery: { data: chapters, hasNextPage } }) {
  const { lastChapterId } = useBookmark();
  const isLargeText = useIsLargeText();
  const lastChapter = chapters.find((chapter) => chapter.id === lastChapterId);
  // A bookmarked chapter that is not in the list is on a later page, or else deleted.
  const canContinue = Boolean(lastChapter || (lastChapterId && hasNextPage));
  return (
    <View className="px-4 pt-1">
      <Card className="flex-row items-center gap-4 p-4">
        <Glow color={glowColors.gold} x={60} y="50%" radius={200} opacity={0.3} />
        {!isLargeText && (
          <View className="h-32 w-[92px] items-center justify-center overflow-hidden rounded-badge">
            <GradientFill colors={teamGradients.green} />
            <View className="absolute inset-y-0 left-0 w-2 bg-scrim" />
            <View className="ml-2 rounded-badge border border-goldBorder px-2 py-7">
              <LogoMark size={44} />
            </View>
          </View>
        )}
        <View className="flex-1 items-start gap-1">
          <Typography variant="overline" tone="gold">
            {lastChapter ? `Chapter ${lastChapter.position}` : "Our story"}
          </Typography>
          <Typography variant="headline">
            {lastChapter?.title ?? "Told by those who were there"}
          </Typography>
          <ActionButton
            isCompact
            label={canContinue ? "Continue reading" : "Start reading"}
            className="max-w-full"
            onPress={() => openChapter(canContinue ? lastChapterId : chapters[0].id)}
          />
        </View>
      </Card>
      <SectionHeader title="Contents" className="mt-2" />
    </View>
  );
}

function ChapterRow({ chapter }) {
  const { lastChapterId, progressByChapterId } = useBookmark();
  const progress = progressByChapterId[chapter.id];
  return (
    <PressableArea
      className="mx-4 min-h-14 flex-row items-center gap-3 border-t border-borderSubtle py-2"
      onPress={() => openChapter(chapter.id)}
    >
      <Typography
        variant="headline"
        tone={chapter.id === lastChapterId ? "gold" : "textMuted"}
        className="min-w-6"
      >
        {chapter.position}
      </Typography>
      <Typography variant="bodyBold" className="flex-1">
        {chapter.title}
      </Typography>
      {progress > 0 && (
        <Typography variant="metadata" tone="textMuted">
          {progress >= MIN_FINISHED_PROGRESS ? "Read" : `${Math.round(100 * progress)}%`}
        </Typography>
      )}
    </PressableArea>
  );
}
