import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import { useState } from "react";
import { View } from "react-native";
import {
  ActionButton,
  Nickname,
  PressableArea,
  SectionHeader,
  Typography,
  UserAvatar,
} from "@shared/components";
import { useDisclosure } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useResourceList } from "@shared/query";
import { useCurrentUser, useIsModerator } from "@shared/session";
import { USER_TAGS } from "../services/galleryResources";
import { TagMenu } from "./TagMenu";

/** The users in a photo or a demo, and the button that suggests another. */
export function TagSection({ targetType, targetId }) {
  const tagsQuery = useResourceList(USER_TAGS, { targetId });
  const currentUserId = useCurrentUser()?.id;
  const isModerator = useIsModerator();
  const menu = useDisclosure();
  const [selectedTag, setSelectedTag] = useState(null);

  function selectTag(tag) {
    const hasActions = isModerator || !tag.isConfirmed || tag.user.id === currentUserId;
    if (!hasActions) {
      return openScreen("UserDetail", { userId: tag.user.id });
    }
    setSelectedTag(tag);
    menu.onOpen();
  }

  return (
    <View>
      <SectionHeader title={`In this ${targetType}`} />
      <View className="flex-row flex-wrap items-center gap-2">
        {tagsQuery.data?.map((tag) => (
          <TagChip key={tag.id} tag={tag} onPress={() => selectTag(tag)} />
        ))}
        {tagsQuery.isError && (
          <ActionButton
            isCompact
            variant="secondary"
            label="Couldn’t load. Retry"
            onPress={tagsQuery.refetch}
          />
        )}
        {tagsQuery.hasNextPage && (
          <ActionButton
            isCompact
            variant="secondary"
            label="More people"
            isLoading={tagsQuery.isFetchingNextPage}
            onPress={tagsQuery.fetchNextPage}
          />
        )}
        <ActionButton
          isCompact
          isWrite
          variant="outline"
          icon={UserRoundSearch}
          label="Who is this?"
          onPress={() => openScreen("TagPicker", { targetType, targetId })}
        />
      </View>
      {selectedTag && (
        <TagMenu tag={selectedTag} isOwnTag={selectedTag.user.id === currentUserId} {...menu} />
      )}
    </View>
  );
}

function TagChip({ tag, onPress }) {
  const surface = tag.isConfirmed
    ? "border-borderSubtle bg-cardBackground"
    : "border-dashed border-borderStrong";
  return (
    <PressableArea
      className={`min-h-11 max-w-full flex-row items-center gap-2 rounded-full border py-1 pl-2 pr-3.5 ${surface}`}
      onPress={onPress}
    >
      <UserAvatar user={tag.user} size={26} />
      <View className="shrink">
        <Nickname user={tag.user} variant="label" />
        {!tag.isConfirmed && (
          <Typography variant="metadata" tone="textMuted">
            Not confirmed
          </Typography>
        )}
      </View>
    </PressableArea>
  );
}
