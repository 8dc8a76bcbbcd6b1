import FilePlay from "lucide-react-native/icons/file-play";
import Film from "lucide-react-native/icons/film";
import Images from "lucide-react-native/icons/images";
import Search from "lucide-react-native/icons/search";
import { useState } from "react";
import { ActionSheet, ChipGroup, IconButton, Screen, ScreenHeader } from "@shared/components";
import { useDisclosure, useIsLargeText, useIsSmallPhone } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useStaffAddAction } from "@shared/session";
import { MemoriesOverview } from "../components/MemoriesOverview";
import { YEAR_FILTER_OPTIONS } from "../services/years";

const ADD_ACTIONS = [
  {
    icon: Images,
    label: "Photos",
    description: "Choose or create an album",
    onPress: () => openScreen("GalleryList", { kind: "memories" }),
  },
  { icon: Film, label: "Video", onPress: () => openScreen("VideoEditor") },
  { icon: FilePlay, label: "Demo", onPress: () => openScreen("DemoEditor") },
];

export function MemoriesScreen({ route }) {
  const [year, setYear] = useState(route.params?.year);
  const addSheet = useDisclosure();
  const addAction = useStaffAddAction("Add a memory", addSheet.onOpen);

  const isSmallPhone = useIsSmallPhone();
  const isTitleShort = useIsLargeText() || isSmallPhone || Boolean(addAction);
  const header = (
    <ScreenHeader title={isTitleShort ? "Memories" : "Memories 2002–2005"}>
      <IconButton
        icon={Search}
        label="Search demos"
        onPress={() => openScreen("DemoList", { year, isSearchFocused: true })}
      />
      {addAction && <IconButton {...addAction} />}
    </ScreenHeader>
  );
  return (
    <Screen glow="ember" header={header}>
      <ChipGroup options={YEAR_FILTER_OPTIONS} value={year} onChange={setYear} />
      <MemoriesOverview key={year} year={year} emptyAction={addAction} />
      <ActionSheet {...addSheet} title="Add a memory" actions={ADD_ACTIONS} />
    </Screen>
  );
}
