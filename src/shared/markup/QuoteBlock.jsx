import Reply from "lucide-react-native/icons/reply";
import { View } from "react-native";
import { Icon, PressableArea, Typography } from "../components";
import { openScreen } from "../navigation";

/** With a postId, the header opens the quoted post. */
export function QuoteBlock({ username, postId, children }) {
  const Header = postId ? PressableArea : View;
  return (
    <View className="overflow-hidden rounded-thumbnail bg-cardBackground pb-2 pl-[15px] pr-3">
      <View className="absolute inset-y-0 left-0 w-[3px] bg-accent" />
      <Header
        role={postId && "link"}
        className="flex-row items-center gap-1 pb-0.5 pt-2"
        hitSlop={{ bottom: 16 }}
        onPress={() => openScreen("Post", { postId })}
      >
        <Icon icon={Reply} size={13} tone="textAccent" />
        <Typography variant="label" tone="textAccent" className="shrink">
          {username ?? "Quote"}
        </Typography>
      </Header>
      {children}
    </View>
  );
}
