import { useNavigation } from "@react-navigation/native";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { useContext } from "react";
import { View } from "react-native";
import { useIsLargeText } from "../hooks";
import { IconButton } from "./IconButton";
import { DetailPaneContext, HeaderActionContext } from "./layoutContexts";
import { Typography } from "./Typography";

const LEADING_BUTTONS = {
  back: { icon: ChevronLeft, label: "Back" },
  close: { icon: X, label: "Close" },
};

/**
 * A `display` title, or a smaller one when it has a subtitle or `isCompact`. Children are the trailing actions.
 *
 * @param {{ title: string, subtitle?: string, isCompact?: boolean, leading?: "back" | "close" | "none" }} props
 */
export function ScreenHeader({
  title,
  subtitle,
  isCompact = Boolean(subtitle),
  leading = "back",
  children,
}) {
  const navigation = useNavigation();
  const isDetailPane = useContext(DetailPaneContext);
  const leadingButton = isDetailPane ? undefined : LEADING_BUTTONS[leading];
  const maxTitleLineCount = useIsLargeText() ? 3 : 2;
  return (
    <View
      className={`min-h-[52px] flex-row items-center py-1 pr-2 ${leadingButton ? "pl-1.5" : "pl-4"}`}
    >
      {leadingButton && <IconButton {...leadingButton} onPress={navigation.goBack} />}
      <View className="flex-1 pr-2">
        <Typography
          role="heading"
          variant={isCompact ? "headerTitle" : "display"}
          numberOfLines={maxTitleLineCount}
        >
          {title}
        </Typography>
        {Boolean(subtitle) && (
          <Typography variant="headerSubtitle" tone="textSecondary" numberOfLines={2}>
            {subtitle}
          </Typography>
        )}
      </View>
      <HeaderActionContext value={true}>{children}</HeaderActionContext>
    </View>
  );
}
