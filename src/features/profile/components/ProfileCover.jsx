import { Animated } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GlowBackdrop, GradientFill, RemoteImage } from "@shared/components";
import { useIsOffline } from "@shared/http";
import { colors } from "@shared/theme/tokens";

const HEIGHT_BELOW_STATUS_BAR = 170;
const FADE_COLORS = [colors.scrim, `${colors.screenBackground}00`, colors.screenBackground];

/** The backdrop of a profile: its cover, which reaches under the status bar, over the glows. */
export function ProfileCover({ uri, opacity }) {
  const height = useSafeAreaInsets().top + HEIGHT_BELOW_STATUS_BAR;
  // The offline banner lies over the cover and needs a dark ground.
  const isOffline = useIsOffline();
  return (
    <>
      {Boolean(uri) && !isOffline && (
        <Animated.View style={{ position: "absolute", width: "100%", opacity }}>
          <RemoteImage uri={uri} style={{ height }}>
            <GradientFill colors={FADE_COLORS} locations={[0, 0.45, 0.98]} direction="down" />
          </RemoteImage>
        </Animated.View>
      )}
      <GlowBackdrop glow="blue" />
    </>
  );
}
