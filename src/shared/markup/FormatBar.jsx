import Bold from "lucide-react-native/icons/bold";
import Code from "lucide-react-native/icons/code";
import EyeOff from "lucide-react-native/icons/eye-off";
import Italic from "lucide-react-native/icons/italic";
import Link from "lucide-react-native/icons/link";
import List from "lucide-react-native/icons/list";
import Quote from "lucide-react-native/icons/quote";
import Strikethrough from "lucide-react-native/icons/strikethrough";
import Underline from "lucide-react-native/icons/underline";
import { ScrollView, View } from "react-native";
import { IconButton } from "../components";

const FORMATS = [
  { label: "Bold", icon: Bold, prefix: "[b]", suffix: "[/b]" },
  { label: "Italic", icon: Italic, prefix: "[i]", suffix: "[/i]" },
  { label: "Underline", icon: Underline, prefix: "[u]", suffix: "[/u]" },
  { label: "Link", icon: Link, prefix: "[url]", suffix: "[/url]" },
  { label: "Quote block", icon: Quote, prefix: "[quote]", suffix: "[/quote]" },
  { label: "List", icon: List, prefix: "[list]\n[*]", suffix: "\n[/list]" },
  { label: "Strikethrough", icon: Strikethrough, prefix: "[s]", suffix: "[/s]" },
  { label: "Code", icon: Code, prefix: "[code]", suffix: "[/code]" },
  { label: "Spoiler", icon: EyeOff, prefix: "[spoiler]", suffix: "[/spoiler]" },
];

/** Scrolling format buttons for a useMarkupEditor result. Children stay fixed at the end. */
export function FormatBar({ editor, children }) {
  return (
    <View className="h-[52px] flex-row items-center pr-2">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
        contentContainerClassName="pl-1"
      >
        {FORMATS.map(({ label, icon, prefix, suffix }) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            size={20}
            tone="textSecondary"
            onPress={() => editor.wrapSelection(prefix, suffix)}
          />
        ))}
      </ScrollView>
      <View className="mr-1 h-6 w-px bg-borderStrong" />
      {children}
    </View>
  );
}
