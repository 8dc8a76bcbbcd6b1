import MapIcon from "lucide-react-native/icons/map";
import Pencil from "lucide-react-native/icons/pencil";
import Target from "lucide-react-native/icons/target";
import {
  ActionButton,
  IconButton,
  ListDetailLayout,
  Screen,
  ScreenHeader,
  SegmentTabs,
  StaffButton,
  useDetailSelection,
} from "@shared/components";
import { useIsLargeText, useRouteTabs } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { useIsModerator, useStaffAddAction } from "@shared/session";
import { HUB_TABS } from "../components/hubTabs";

export function EsportHubScreen() {
  const { selectedTab, tabProps } = useRouteTabs(HUB_TABS);
  const { Content, detail, addLabel, editorName } = selectedTab;
  const { selectedParams, openDetail, closeDetail } = useDetailSelection(detail.routeName);
  const selectedId = selectedParams?.[detail.paramName];
  const addAction = useStaffAddAction(addLabel, () => openScreen(editorName));

  function selectTab(value) {
    if (HUB_TABS.find((tab) => tab.value === value).detail !== detail) closeDetail();
    tabProps.onChange(value);
  }

  return (
    <ListDetailLayout
      emptyState={detail.emptyState}
      detail={selectedId && <detail.Pane key={selectedId} {...selectedParams} />}
    >
      <Screen glow="violet" header={<HubHeader />}>
        <SegmentTabs {...tabProps} onChange={selectTab} />
        <Content
          selectedId={selectedId}
          addAction={addAction}
          onOpen={(id) => openDetail({ [detail.paramName]: id })}
        />
      </Screen>
    </ListDetailLayout>
  );
}

function HubHeader() {
  const isLargeText = useIsLargeText();
  const isModerator = useIsModerator();
  const picksProps = { icon: Target, label: "My picks", onPress: () => openScreen("Predictions") };
  return (
    <ScreenHeader title="Esport">
      <StaffButton icon={Pencil} label="Manage esport" onPress={() => openScreen("EsportAdmin")} />
      <IconButton icon={MapIcon} size={20} label="Maps" onPress={() => openScreen("GameMapList")} />
      {isLargeText || isModerator ? (
        <IconButton size={20} {...picksProps} />
      ) : (
        <ActionButton isCompact variant="outline" className="ml-1 mr-2" {...picksProps} />
      )}
    </ScreenHeader>
  );
}
