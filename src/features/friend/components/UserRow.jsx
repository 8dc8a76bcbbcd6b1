import { View } from "react-native";
import { UserIdentity } from "@shared/components";

/** A user with actions, which wrap below a name that leaves no room for them. */
export function UserRow({ user, detail, children }) {
  return (
    <View className="min-h-[72px] flex-row flex-wrap items-center gap-x-2 px-4 pb-2.5 pt-4">
      <UserIdentity user={user} detail={detail} className="max-w-full" />
      <View className="ml-auto flex-row items-center gap-1">{children}</View>
    </View>
  );
}
