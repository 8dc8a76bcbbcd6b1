import { Toaster } from "sonner-native";
import { colors, fontFamilies } from "../theme/tokens";

const TOAST_OPTIONS = {
  style: {
    backgroundColor: colors.sheetBackground,
    borderColor: colors.borderStrong,
    borderWidth: 1,
  },
  titleStyle: { color: colors.text, fontFamily: fontFamilies.strong, fontWeight: "normal" },
  actionButtonTextStyle: {
    color: colors.textAccent,
    fontFamily: fontFamilies.strong,
    fontWeight: "normal",
  },
};

export function ToastHost() {
  // The iOS overlay is modal for VoiceOver, so it would hide the screen while a toast is shown.
  return (
    <Toaster
      theme="dark"
      position="top-center"
      duration={4000}
      fullWindowOverlay={false}
      toastOptions={TOAST_OPTIONS}
    />
  );
}
