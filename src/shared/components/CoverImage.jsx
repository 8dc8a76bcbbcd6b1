import { View } from "react-native";
import { Icon } from "./Icon";
import { RemoteImage } from "./RemoteImage";

/** A RemoteImage for an optional picture, which shows `icon` without a `uri`. */
export function CoverImage({ uri, icon, className = "", children }) {
  return (
    <RemoteImage uri={uri} className={`bg-controlBackground ${className}`}>
      {!uri && (
        <View className="absolute inset-0 items-center justify-center">
          <Icon icon={icon} size={26} tone="textMuted" />
        </View>
      )}
      {children}
    </RemoteImage>
  );
}
