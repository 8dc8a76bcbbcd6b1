import { Pressable, Switch } from "react-native";
import { colors } from "../theme/tokens";
import { ListRow } from "./ListRow";

const TRACK_COLORS = { false: colors.borderStrong, true: colors.accent };
// On iOS, Switch aligns itself to the top of its row.
const SWITCH_STYLE = { alignSelf: "center" };

/** The whole row is the touch target. Screen readers use the switch. */
export function SwitchRow({ value, disabled, onChange, ...rowProps }) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <Switch
            // The native Switch ignores aria-label.
            accessibilityLabel={rowProps.label}
            style={SWITCH_STYLE}
            value={value}
            disabled={disabled}
            thumbColor={colors.inverse}
            trackColor={TRACK_COLORS}
            onValueChange={onChange}
          />
        }
      />
    </Pressable>
  );
}
