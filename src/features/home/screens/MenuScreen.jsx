import ShieldCheck from "lucide-react-native/icons/shield-check";
import X from "lucide-react-native/icons/x";
import { ScrollView } from "react-native";
import {
  ActionButton,
  GlowTile,
  GroupLabel,
  IconButton,
  ListRow,
  RowCard,
  Screen,
  ScreenHeader,
  TileGrid,
} from "@shared/components";
import { useCurrentUser, useIsModerator } from "@shared/session";
import { ArtworkTile, IconTile } from "../components/MenuTiles";
import { useMenuCounts } from "../hooks/useHomeQueries";
import { buildMenuEntries } from "../services/menuEntries";

function renderEntries(entries, Entry) {
  return entries.map((entry) => <Entry key={entry.label} {...entry} />);
}

export function MenuScreen({ navigation }) {
  const isModerator = useIsModerator();
  // The menu works without its counts.
  const { data: counts = {} } = useMenuCounts();
  const { play, read, remember, more } = buildMenuEntries(counts, useCurrentUser());

  const header = (
    <ScreenHeader title="Menu" leading="none">
      {isModerator && (
        <ActionButton
          isCompact
          variant="outline"
          icon={ShieldCheck}
          label="Staff"
          onPress={() => navigation.replace("Staff")}
        />
      )}
      <IconButton icon={X} label="Close" onPress={navigation.goBack} />
    </ScreenHeader>
  );
  return (
    <Screen glow="violet" header={header}>
      <ScrollView contentContainerClassName="px-4 pb-6">
        <GroupLabel title="Play" className="-mt-3" />
        <TileGrid columnCount={2}>{renderEntries(play, GlowTile)}</TileGrid>
        <GroupLabel title="Read" />
        <TileGrid columnCount={4}>{renderEntries(read, IconTile)}</TileGrid>
        <GroupLabel title="Remember" />
        <TileGrid columnCount={3}>{renderEntries(remember, ArtworkTile)}</TileGrid>
        <GroupLabel title="More" />
        <RowCard>
          {more.map((entry) => (
            <ListRow key={entry.label} hasChevron {...entry} />
          ))}
        </RowCard>
      </ScrollView>
    </Screen>
  );
}
