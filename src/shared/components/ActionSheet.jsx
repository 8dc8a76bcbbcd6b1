import Check from "lucide-react-native/icons/check";
import { requireWriteAccess } from "../session";
import { BottomSheet } from "./BottomSheet";
import { RowCard } from "./Card";
import { Icon } from "./Icon";
import { ListRow } from "./ListRow";

/** Rows that call onClose and then act. `actions` holds ListRow props; its falsy entries are skipped. */
export function ActionList({ actions, onClose }) {
  const shownActions = actions.filter(Boolean);
  if (shownActions.length === 0) {
    return null;
  }
  return (
    <RowCard>
      {shownActions.map(({ isWrite, onPress, ...rowProps }, index) => (
        <ListRow
          key={index}
          {...rowProps}
          onPress={() => {
            // Closing comes first, so that the sheet does not cover Sign-in.
            onClose();
            if (!isWrite || requireWriteAccess()) onPress();
          }}
        />
      ))}
    </RowCard>
  );
}

export function ActionSheet({ actions, ...sheetProps }) {
  return (
    <BottomSheet {...sheetProps}>
      <ActionList actions={actions} onClose={sheetProps.onClose} />
    </BottomSheet>
  );
}

/** A single choice among `options`, each `{ value, label }` with any other ListRow props. */
export function OptionSheet({ options, value, onChange, ...sheetProps }) {
  const actions = options.map(({ value: optionValue, ...rowProps }) => ({
    ...rowProps,
    role: "radio",
    "aria-checked": optionValue === value,
    trailing: optionValue === value && <Icon icon={Check} size={20} tone="textAccent" />,
    onPress: () => onChange(optionValue),
  }));
  return <ActionSheet actions={actions} {...sheetProps} />;
}
