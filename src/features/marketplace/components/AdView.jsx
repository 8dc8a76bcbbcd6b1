import { ScrollView, View } from "react-native";
import {
  Card,
  GroupLabel,
  QueryBoundary,
  Screen,
  ScreenHeader,
  Skeleton,
  SkeletonBlock,
  Typography,
  useRefreshControl,
  UserIdentity,
} from "@shared/components";
import { formatTimeAgo } from "@shared/format";
import { isClientError } from "@shared/http";
import { MarkupBody } from "@shared/markup";
import { useCurrentUser } from "@shared/session";
import { useAd } from "../hooks/useAdQueries";
import { AdActionButton } from "./AdActionButton";
import { AdMenu } from "./AdMenu";
import { AdPhotos } from "./AdPhotos";
import { AdPrice } from "./AdPrice";

/** An ad, as a screen or a tablet's detail pane. */
export function AdView({ adId, onDeleted }) {
  const query = useAd(adId);
  const header = (
    <ScreenHeader isCompact title="Marketplace">
      {query.data && !isClientError(query.error) && (
        <AdMenu ad={query.data} onDeleted={onDeleted} />
      )}
    </ScreenHeader>
  );
  return (
    <Screen glow="teal" header={header}>
      <QueryBoundary query={query} skeleton={<AdSkeleton />}>
        {(ad) => (
          <>
            <AdContent ad={ad} onRefresh={query.refetch} />
            <View className="border-t border-borderSubtle px-4 py-2">
              <AdActionButton ad={ad} />
            </View>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}

function AdContent({ ad, onRefresh }) {
  const isOwnAd = useCurrentUser()?.id === ad.seller.id;
  return (
    <ScrollView refreshControl={useRefreshControl(onRefresh)}>
      <View className="gap-4 px-4 pb-6 pt-1.5">
        {ad.photos.length > 0 && <AdPhotos photos={ad.photos} />}
        <View className="gap-1">
          <AdPrice ad={ad} isSold={ad.status === "sold"} variant="display" />
          <Typography role="heading" variant="title">
            {ad.title}
          </Typography>
        </View>
        <MarkupBody nodes={ad.bodyNodes} tone="textSecondary" />
        <View>
          <GroupLabel title="Seller" />
          <Card className="px-4 pb-3 pt-4">
            <UserIdentity user={ad.seller} detail={`Listed ${formatTimeAgo(ad.createdAt)}`} />
          </Card>
          {!isOwnAd && ad.status === "active" && (
            <Typography variant="metadata" tone="textMuted" className="px-1 pt-2">
              Not friends yet? “Message seller” first sends a friend request that shows this ad.
            </Typography>
          )}
        </View>
      </View>
    </ScrollView>
  );
}

function AdSkeleton() {
  return (
    <Skeleton className="gap-4 px-4 pt-1.5">
      <SkeletonBlock className="aspect-[8/5] rounded-hero" />
      <SkeletonBlock className="h-8 w-24 rounded-full" />
      <SkeletonBlock className="h-4 w-4/5 rounded-full" />
      <SkeletonBlock className="h-24 rounded-card" />
    </Skeleton>
  );
}
