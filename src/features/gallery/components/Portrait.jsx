import Flame from "lucide-react-native/icons/flame";
import { View } from "react-native";
import { Icon, RemoteImage } from "@shared/components";

export function Portrait({ uri, size }) {
  return (
    <View className="rounded-full border border-borderStrong p-1">
      <RemoteImage
        uri={uri}
        className="items-center justify-center rounded-full bg-controlBackground"
        style={{ width: size, height: size }}
      >
        {!uri && <Icon icon={Flame} size={size / 3} tone="textMuted" />}
      </RemoteImage>
    </View>
  );
}
