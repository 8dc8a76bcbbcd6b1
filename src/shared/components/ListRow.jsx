import ChevronRight from "lucide-react-native/icons/chevron-right";
import { View } from "react-native";
import { Icon } from "./Icon";
import { PressableArea } from "./PressableArea";
import { Typography } from "./Typography";

/** A row of a RowCard. `leading` and `trailing` take elements; `detail` is short text at its end. */
export function ListRow({
  icon,
  leading,
  label,
  description,
  detail,
  detailTone = "textMuted",
  trailing,
  tone = "text",
  hasChevron = false,
  ...pressableProps
}) {
  const Container = pressableProps.onPress ? PressableArea : View;
  return (
    <Container className="min-h-12 flex-row items-center gap-3 px-4 py-2" {...pressableProps}>
      {icon && <Icon icon={icon} size={20} tone={tone} />}
      {leading}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3">
        <View className="shrink">
          <Typography tone={tone}>{label}</Typography>
          {Boolean(description) && (
            <Typography variant="metadata" tone="textMuted">
              {description}
            </Typography>
          )}
        </View>
        {Boolean(detail) && (
          <Typography variant="footnote" tone={detailTone}>
            {detail}
          </Typography>
        )}
      </View>
      {trailing}
      {hasChevron && <Icon icon={ChevronRight} size={16} tone="textMuted" />}
    </Container>
  );
}
