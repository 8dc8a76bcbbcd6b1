import Menu from "lucide-react-native/icons/menu";
import { View } from "react-native";
import { NotificationBell } from "@features/notification";
import { IconButton, LogoMark, Typography } from "@shared/components";
import { useIsTablet } from "@shared/hooks";
import { openScreen } from "@shared/navigation";

export function HomeHeader() {
  // On a tablet, the navigation rail has the menu and the bell.
  const isTablet = useIsTablet();
  return (
    <View className="min-h-[52px] flex-row items-center px-1.5">
      {!isTablet && <IconButton icon={Menu} label="Menu" onPress={() => openScreen("Menu")} />}
      <View className="flex-1 flex-row items-center justify-center gap-1">
        <LogoMark size={28} />
        <Typography role="heading" variant="wordmark" numberOfLines={1} className="shrink px-1">
          HOMESPAWN
        </Typography>
      </View>
      {!isTablet && <NotificationBell />}
    </View>
  );
}
