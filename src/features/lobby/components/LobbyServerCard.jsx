import Copy from "lucide-react-native/icons/copy";
import KeyRound from "lucide-react-native/icons/key-round";
import Server from "lucide-react-native/icons/server";
import { Icon, ListRow, RowCard } from "@shared/components";
import { copyText } from "@shared/feedback";

export function LobbyServerCard({ server: { address, password } }) {
  return (
    <RowCard>
      {address ? (
        <CopyRow icon={Server} label={address} description="Server, shown to players only" />
      ) : (
        <ListRow
          icon={Server}
          label="No server yet"
          description="The host adds it before the start"
          tone="textMuted"
        />
      )}
      {Boolean(password) && <CopyRow icon={KeyRound} label={password} description="Password" />}
    </RowCard>
  );
}

function CopyRow(rowProps) {
  return (
    <ListRow
      {...rowProps}
      accessibilityHint="Copies it"
      trailing={<Icon icon={Copy} size={18} tone="textAccent" />}
      onPress={() => copyText(rowProps.label)}
    />
  );
}
