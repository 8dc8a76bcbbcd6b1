import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Settings from "lucide-react-native/icons/settings";
import { Animated, View } from "react-native";
import { IconButton, Nickname } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useIsOwnProfile } from "../hooks/useProfileQueries";
import { ProfileMenu } from "./ProfileMenu";

/** `user` is undefined until the profile has loaded. */
export function ProfileToolbar({ userId, user, hasBackButton, titleOpacity }) {
  const navigation = useNavigation();
  const isOwnProfile = useIsOwnProfile(userId);
  return (
    <View className="min-h-[52px] flex-row items-center gap-2 px-4">
      {hasBackButton && (
        <IconButton icon={ChevronLeft} label="Back" surface="artwork" onPress={navigation.goBack} />
      )}
      <Animated.View aria-hidden style={{ flex: 1, opacity: titleOpacity }}>
        {user && <Nickname user={user} variant="headerTitle" numberOfLines={1} />}
      </Animated.View>
      {user && <ProfileMenu user={user} />}
      {isOwnProfile && (
        <IconButton
          icon={Settings}
          label="Settings"
          surface="artwork"
          onPress={() => openScreen("Settings")}
        />
      )}
    </View>
  );
}
