import Menu from "lucide-react-native/icons/menu";
import { View } from "react-native";
import { NotificationBell } from "@features/notification";
import { IconButton, LogoMark, Typography } from "@shared/components";
import { openScreen } from "@shared/navigation";

export function HomeHeader() {
  return (
    <View className="min-h-[52px] flex-row items-center justify-between px-1.5">
      <IconButton icon={Menu} label="Menu" onPress={() => openScreen("Menu")} />
      <View className="shrink flex-row items-center gap-1">
        <LogoMark size={28} />
        <Typography role="heading" variant="wordmark" numberOfLines={1} className="shrink px-1">
          HOMESPAWN
        </Typography>
      </View>
      <NotificationBell />
    </View>
  );
}
