import FilePlay from "lucide-react-native/icons/file-play";
import Film from "lucide-react-native/icons/film";
import { useState } from "react";
import { ScrollView, View } from "react-native";
import {
  Card,
  EmptyPlaceholder,
  QueryBoundary,
  SectionHeader,
  Skeleton,
  SkeletonBlock,
  useRefreshControl,
} from "@shared/components";
import { formatNumber } from "@shared/format";
import { openScreen } from "@shared/navigation";
import { useResourceList } from "@shared/query";
import { useDemoList, useMemoryCounts } from "../hooks/useGalleryQueries";
import { invalidateGalleryQueries } from "../services/galleryCache";
import { MEMORY_PHOTOS, VIDEOS } from "../services/galleryResources";
import { DEFAULT_DEMO_ORDER, DemoRow, DemoTableHeader } from "./DemoTable";
import { PhotoStrip } from "./PhotoStrip";
import { SuggestionBanner } from "./SuggestionBanner";
import { VideoCarousel } from "./VideoCarousel";

const PREVIEW_ROW_COUNT = 5;

/** The videos, first photos and first demos of `year`, or of all years. */
export function MemoriesOverview({ year, emptyAction }) {
  const [order, setOrder] = useState(DEFAULT_DEMO_ORDER);
  const countsQuery = useMemoryCounts(year);
  const videosQuery = useResourceList(VIDEOS, { year });
  const photosQuery = useResourceList(MEMORY_PHOTOS, { year });
  const demosQuery = useDemoList(year, order);
  const refreshControl = useRefreshControl(invalidateGalleryQueries);

  const listQueries = [videosQuery, photosQuery, demosQuery];
  const pendingQuery = [countsQuery, videosQuery, photosQuery].find(
    (query) => query.data === undefined,
  );
  if (pendingQuery) {
    return (
      <QueryBoundary
        query={{ ...pendingQuery, refetch: invalidateGalleryQueries }}
        skeleton={<OverviewSkeleton />}
      />
    );
  }
  if (listQueries.every((query) => query.data?.length === 0)) {
    return (
      <ScrollView refreshControl={refreshControl} contentContainerClassName="grow">
        <EmptyPlaceholder
          icon={Film}
          title={year ? `Nothing from ${year} yet` : "No memories yet"}
          message="Old photos, videos and demos will be kept here."
          action={emptyAction}
        />
      </ScrollView>
    );
  }

  const { photoCount, demoCount } = countsQuery.data;
  return (
    <ScrollView refreshControl={refreshControl} contentContainerClassName="gap-2 pb-6 pt-1.5">
      {videosQuery.data.length > 0 && <VideoCarousel query={videosQuery} />}
      <View className="gap-1 px-4">
        <PhotoStrip
          photos={photosQuery.data}
          photoCount={photoCount}
          onShowAll={() => openScreen("MemoryPhotos", { year })}
        />
        <SectionHeader
          title={year ? `Demos from ${year}` : "Demos"}
          linkLabel={demoCount > 0 && `All ${formatNumber(demoCount)}`}
          onLinkPress={() => openScreen("DemoList", { year })}
        />
        <Card>
          <DemoTableHeader order={order} onChange={setOrder} />
          <QueryBoundary query={demosQuery}>
            {(demos) =>
              demos.length === 0 ? (
                <EmptyPlaceholder isCompact icon={FilePlay} title="No demos yet" />
              ) : (
                demos
                  .slice(0, PREVIEW_ROW_COUNT)
                  .map((demo) => <DemoRow key={demo.id} item={demo} />)
              )
            }
          </QueryBoundary>
        </Card>
        <SuggestionBanner className="mt-2" />
      </View>
    </ScrollView>
  );
}

function OverviewSkeleton() {
  return (
    <Skeleton className="gap-2 px-4 pt-1.5">
      <SkeletonBlock className="aspect-video rounded-hero" />
      <SkeletonBlock className="h-[60px] rounded-thumbnail" />
      <SkeletonBlock className="mt-11 h-72 rounded-card" />
    </Skeleton>
  );
}
