import { View } from "react-native";
import { UserIdentity } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";

/** A user with actions. With large text they wrap below a name that leaves no room for them. */
export function UserRow({ user, detail, children }) {
  const isLargeText = useIsLargeText();
  return (
    <View className="min-h-[72px] flex-row flex-wrap items-center gap-2 px-4 pb-2.5 pt-4">
      <UserIdentity user={user} detail={detail} className={isLargeText ? "max-w-full" : "flex-1"} />
      <View className="ml-auto flex-row items-center gap-1">{children}</View>
    </View>
  );
}
