import { View } from "react-native";
import { PressableArea } from "./PressableArea";
import { Typography } from "./Typography";

export function SectionHeader({ title, linkLabel, onLinkPress, className = "" }) {
  return (
    <View className={`min-h-11 flex-row items-center gap-3 ${className}`}>
      <Typography role="heading" variant="score" className="flex-1">
        {title}
      </Typography>
      {Boolean(linkLabel) && (
        <PressableArea
          aria-label={`${title}: ${linkLabel}`}
          className="min-h-11 min-w-11 items-end justify-center"
          onPress={onLinkPress}
        >
          <Typography variant="label" tone="textAccent">
            {linkLabel}
          </Typography>
        </PressableArea>
      )}
    </View>
  );
}

/** The small uppercase heading above a group of tiles or rows. */
export function GroupLabel({ title, className = "" }) {
  return (
    <Typography
      role="heading"
      variant="overline"
      tone="textMuted"
      className={`pb-2 pt-4 ${className}`}
    >
      {title}
    </Typography>
  );
}
