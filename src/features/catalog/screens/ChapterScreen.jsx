import { ScrollView, View } from "react-native";
import {
  ListRow,
  ProgressBar,
  QueryBoundary,
  RowCard,
  Screen,
  ScreenHeader,
  TextSkeleton,
  Typography,
} from "@shared/components";
import { ResourceMenu } from "@shared/forms";
import { MarkupBody } from "@shared/markup";
import { openScreen } from "@shared/navigation";
import { useResourceRow } from "@shared/query";
import { useReadingPosition } from "../hooks/useReadingPosition";
import { CHAPTERS } from "../services/catalogResources";
import { useBookmarkStore } from "../store/useBookmarkStore";
/** @import * as Api from "@shared/http/schema" */

export function ChapterScreen({ navigation, route }) {
  const { chapterId } = route.params;
  const isBookmarkRestored = useBookmarkStore((state) => state.isRestored);
  const header = (
    <ScreenHeader isCompact title="Book">
      <ResourceMenu
        resource={CHAPTERS}
        rowId={chapterId}
        noun="chapter"
        deleteMessage="Its text is deleted, and the later chapters move up."
        onEdit={() => openScreen("ChapterEditor", { chapterId })}
        onDeleted={navigation.goBack}
      />
    </ScreenHeader>
  );
  return (
    <Screen glow="gold" header={header}>
      <QueryBoundary
        query={useResourceRow(CHAPTERS, chapterId)}
        skeleton={<TextSkeleton lineCount={18} />}
      >
        {(chapter) =>
          isBookmarkRestored && (
            <Reader key={chapterId} chapterId={chapterId}>
              <ChapterContent
                chapter={chapter}
                onSelect={(id) => navigation.setParams({ chapterId: id })}
              />
            </Reader>
          )
        }
      </QueryBoundary>
    </Screen>
  );
}

/** Takes the text as children, so that a change of the position does not render it again. */
function Reader({ chapterId, children }) {
  const { progress, scrollViewProps } = useReadingPosition(chapterId);
  return (
    <>
      <ProgressBar label="Read" fraction={progress} className="mx-4" />
      <ScrollView accessibilityLabel="Chapter text" {...scrollViewProps}>
        {children}
      </ScrollView>
    </>
  );
}

/** @param {{ chapter: Api.BookChapter, onSelect(chapterId: string): void }} props */
function ChapterContent({ chapter: { position, title, bodyNodes, previous, next }, onSelect }) {
  return (
    <View className="gap-6 px-6 py-8">
      <View className="items-center gap-1">
        <Typography variant="overline" tone="gold">
          Chapter {position}
        </Typography>
        <Typography role="heading" variant="display" className="text-center">
          {title}
        </Typography>
        <View className="mt-3 h-px w-12 bg-goldBorder" />
      </View>
      <MarkupBody nodes={bodyNodes} />
      {(previous || next) && (
        <RowCard>
          {next && (
            <ListRow
              hasChevron
              label={next.title}
              description="Next chapter"
              tone="textAccent"
              onPress={() => onSelect(next.id)}
            />
          )}
          {previous && (
            <ListRow
              label={previous.title}
              description="Previous chapter"
              onPress={() => onSelect(previous.id)}
            />
          )}
        </RowCard>
      )}
    </View>
  );
}
