import Mouse from "lucide-react-native/icons/mouse";
import { View } from "react-native";
import {
  Card,
  EmptyPlaceholder,
  ListSkeleton,
  QueryBoundary,
  SectionHeader,
  TileGrid,
  Typography,
} from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useIsOwnProfile, useProfileDetails } from "../hooks/useProfileQueries";
import { FAVOURITE_KINDS, GEAR_KINDS, sortByKind } from "../services/detailKinds";
import { Thumbnail } from "./Thumbnail";

const EDIT_ACTION = {
  label: "Add your gear",
  isWrite: true,
  onPress: () => openScreen("ProfileEditor"),
};

export function DetailsPanel({ user }) {
  const isOwnProfile = useIsOwnProfile(user.id);
  return (
    <QueryBoundary query={useProfileDetails(user.id)} skeleton={<ListSkeleton rowCount={3} />}>
      {({ gear, favourites }) => (
        <View className="px-4 pb-6 pt-3.5">
          {gear.length === 0 && (
            <EmptyPlaceholder
              isCompact
              icon={Mouse}
              title="No gear listed"
              message="Mouse, keyboard and settings appear here."
              action={isOwnProfile ? EDIT_ACTION : undefined}
            />
          )}
          <DetailGrid items={sortByKind(gear, GEAR_KINDS)} />
          {favourites.length > 0 && <SectionHeader title="Favourites" className="mt-1" />}
          <DetailGrid items={sortByKind(favourites, FAVOURITE_KINDS)} />
        </View>
      )}
    </QueryBoundary>
  );
}

function DetailGrid({ items }) {
  return (
    <TileGrid columnCount={2}>
      {items.map(({ label, name, icon, imageUrl, refId, onOpen }, index) => (
        <Card
          key={index}
          accessible
          className="min-h-14 grow flex-row items-center gap-2 px-2.5 py-2"
          onPress={onOpen && (() => onOpen(refId))}
        >
          <Thumbnail uri={imageUrl} icon={icon} />
          <View className="flex-1">
            <Typography variant="metadata" tone="textMuted">
              {label}
            </Typography>
            <Typography variant="label">{name}</Typography>
          </View>
        </Card>
      ))}
    </TileGrid>
  );
}
