import { View } from "react-native";
import { GlowBackdrop, LogoMark } from "@shared/components";

/** Matches the native splash screen, and has no text because the fonts may still be loading. */
export function LoadingScreen() {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading Homespawn"
      className="flex-1 items-center justify-center bg-screenBackground"
    >
      <GlowBackdrop glow="green" />
      <LogoMark size={96} />
    </View>
  );
}
