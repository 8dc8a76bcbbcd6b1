import { Switch } from "react-native";
import { colors } from "../theme/tokens";
import { ListRow } from "./ListRow";

const TRACK_COLORS = { false: colors.borderStrong, true: colors.accent };

export function SwitchRow({ value, disabled, onChange, ...rowProps }) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.label}
          value={value}
          disabled={disabled}
          thumbColor={colors.inverse}
          trackColor={TRACK_COLORS}
          onValueChange={onChange}
        />
      }
    />
  );
}
