import { useScrollToTop } from "@react-navigation/native";
import { useRef } from "react";
import { ScrollView, View } from "react-native";
import {
  Chip,
  ChipRow,
  EmptyPlaceholder,
  GroupLabel,
  QueryBoundary,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
  useRefreshControl,
} from "@shared/components";
import { useDrafts } from "@shared/drafts";
import { openScreen } from "@shared/navigation";
import { useRefetchOnFocus } from "@shared/query";
import { requireSession, useStaffAddAction } from "@shared/session";
import { NewTopicButton } from "../components/NewTopicButton";
import { SectionCard } from "../components/SectionCard";
import { useSections } from "../hooks/useForumQueries";
import { listForumDrafts } from "../services/forumDrafts";
import { SECTION_KINDS } from "../services/sectionKinds";

export function SectionListScreen() {
  const sectionsQuery = useSections();
  const isEmpty = sectionsQuery.data?.length === 0;
  const refreshControl = useRefreshControl(sectionsQuery.refetch);
  const scrollViewRef = useRef(null);
  useRefetchOnFocus(sectionsQuery);
  useScrollToTop(scrollViewRef);

  const header = (
    <ScreenHeader title="Forum" leading="none">
      {!isEmpty && <NewTopicButton />}
    </ScreenHeader>
  );
  return (
    <Screen glow="blue" header={header}>
      {!isEmpty && <ForumShortcuts />}
      <QueryBoundary query={sectionsQuery} skeleton={<SectionListSkeleton />}>
        {(sections) => (
          <ScrollView
            ref={scrollViewRef}
            refreshControl={refreshControl}
            contentContainerClassName="grow px-4 pb-6"
          >
            {isEmpty && <NoSections />}
            {Object.keys(SECTION_KINDS).map((kind) => (
              <SectionGroup
                key={kind}
                title={SECTION_KINDS[kind].title}
                sections={sections.filter((section) => section.kind === kind)}
              />
            ))}
          </ScrollView>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function NoSections() {
  const addAction = useStaffAddAction("New section", () => openScreen("SectionEditor"));
  return (
    <EmptyPlaceholder
      title="No topics yet"
      message={
        addAction
          ? "Members need a section before they can post."
          : "The moderators haven’t opened any sections."
      }
      action={addAction}
    />
  );
}

function ForumShortcuts() {
  const draftCount = listForumDrafts(useDrafts()).length;
  const openOwnList = (routeName, params) => requireSession() && openScreen(routeName, params);
  return (
    <ChipRow>
      <Chip label="All topics" onPress={() => openScreen("TopicList")} />
      <Chip label="Unread" onPress={() => openOwnList("TopicList", { filter: "unread" })} />
      <Chip label="Following" onPress={() => openOwnList("TopicList", { filter: "following" })} />
      <Chip
        label={draftCount > 0 ? `Drafts · ${draftCount}` : "Drafts"}
        onPress={() => openOwnList("DraftList")}
      />
    </ChipRow>
  );
}

function SectionGroup({ title, sections }) {
  if (sections.length === 0) {
    return null;
  }
  return (
    <>
      <GroupLabel title={title} />
      <View className="gap-2">
        {sections.map((section) => (
          <SectionCard key={section.id} section={section} />
        ))}
      </View>
    </>
  );
}

function SectionListSkeleton() {
  return (
    <Skeleton className="gap-2 px-4 pt-4">
      <SkeletonBlock className="h-3.5 w-20 rounded-full" />
      {[0, 1, 2, 3, 4].map((index) => (
        <SkeletonBlock key={index} className="h-28 rounded-card" />
      ))}
    </Skeleton>
  );
}
