import { BarlowCondensed_600SemiBold } from "@expo-google-fonts/barlow-condensed/600SemiBold";
import { BarlowCondensed_700Bold } from "@expo-google-fonts/barlow-condensed/700Bold";
import { BarlowCondensed_800ExtraBold_Italic } from "@expo-google-fonts/barlow-condensed/800ExtraBold_Italic";
import { NotoSans_400Regular } from "@expo-google-fonts/noto-sans/400Regular";
import { NotoSans_400Regular_Italic } from "@expo-google-fonts/noto-sans/400Regular_Italic";
import { NotoSans_600SemiBold } from "@expo-google-fonts/noto-sans/600SemiBold";
import { NotoSans_600SemiBold_Italic } from "@expo-google-fonts/noto-sans/600SemiBold_Italic";
import { NotoSans_700Bold } from "@expo-google-fonts/noto-sans/700Bold";

// Imported by weight, because a package's root module bundles all 18 files.
export const fontFiles = {
  BarlowCondensed_600SemiBold,
  BarlowCondensed_700Bold,
  BarlowCondensed_800ExtraBold_Italic,
  NotoSans_400Regular,
  NotoSans_400Regular_Italic,
  NotoSans_600SemiBold,
  NotoSans_600SemiBold_Italic,
  NotoSans_700Bold,
};
