import { View } from "react-native";
import { Nickname, RemoteImage, Typography, UserAvatar } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { useCurrentUser } from "@shared/session";
import { ITEM_KINDS } from "../services/itemKinds";

const GUEST = { username: "You" };

/** Shows item on the viewer's own avatar, nickname or profile. */
export function ItemPreview({ item }) {
  const user = useCurrentUser() ?? GUEST;
  const isLargeText = useIsLargeText();
  const { formatName, description } = ITEM_KINDS[item.kind];
  const previewUser = item.kind === "hat" ? { ...user, hatUrl: item.imageUrl } : user;
  return (
    <>
      {item.kind === "other" && <RemoteImage uri={item.imageUrl} className="h-32 rounded-card" />}
      <View
        className={`gap-4 pb-1 pl-1 ${previewUser.hatUrl ? "pt-8" : "pt-1"} ${isLargeText ? "" : "flex-row items-center"}`}
      >
        <UserAvatar user={previewUser} size={80} />
        <View className="shrink">
          {item.kind === "gold_nick" && (
            <Nickname user={{ ...user, goldNick: true }} variant="title" />
          )}
          <Typography role="heading" variant="display">
            {item.isOwned ? `Your ${formatName(item.name)}` : `Buy the ${formatName(item.name)}?`}
          </Typography>
          <Typography variant="footnote" tone="textSecondary">
            {description}
          </Typography>
        </View>
      </View>
    </>
  );
}
