import WifiOff from "lucide-react-native/icons/wifi-off";
import { View } from "react-native";
import { checkApiReachability, useIsOffline } from "../http";
import { Icon } from "./Icon";
import { PressableArea } from "./PressableArea";
import { Typography } from "./Typography";

export function OfflineBanner() {
  if (!useIsOffline()) {
    return null;
  }
  return (
    <View
      role="alert"
      className="mx-4 mb-2 mt-1 min-h-[54px] flex-row items-center gap-3 rounded-control border border-goldBorder bg-goldTint pl-4"
    >
      <Icon icon={WifiOff} size={20} tone="gold" />
      <View className="flex-1 py-2">
        <Typography variant="label">You’re offline</Typography>
        <Typography variant="metadata" tone="textSecondary">
          Showing what’s saved on this device
        </Typography>
      </View>
      <PressableArea
        aria-label="Retry connection"
        className="min-h-11 justify-center px-4"
        onPress={checkApiReachability}
      >
        <Typography variant="label" tone="gold">
          Retry
        </Typography>
      </PressableArea>
    </View>
  );
}
