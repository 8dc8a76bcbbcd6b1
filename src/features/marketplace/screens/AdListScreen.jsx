import Tag from "lucide-react-native/icons/tag";
import { useState } from "react";
import {
  ChipGroup,
  HeaderAddButton,
  ListDetailLayout,
  Screen,
  ScreenHeader,
  useDetailSelection,
} from "@shared/components";
import { openScreen } from "@shared/navigation";
import { useCurrentUser } from "@shared/session";
import { AdGrid } from "../components/AdGrid";
import { AdView } from "../components/AdView";

const GUEST_FILTER_OPTIONS = [
  { value: "active", label: "For sale" },
  { value: "sold", label: "Sold" },
];
const USER_FILTER_OPTIONS = [...GUEST_FILTER_OPTIONS, { value: "mine", label: "My ads" }];

const CREATE_ACTION = { label: "New ad", isWrite: true, onPress: () => openScreen("AdEditor") };

const EMPTY_STATES = {
  active: {
    title: "Nothing for sale",
    message: "Got a spare mouse in a drawer? Someone here wants it.",
    action: CREATE_ACTION,
  },
  sold: { title: "Nothing sold yet", message: "Ads move here once they find a buyer." },
  mine: {
    title: "You have no ads",
    message: "Sell your old gear to people who will use it.",
    action: CREATE_ACTION,
  },
};

const NO_SELECTION_STATE = {
  icon: Tag,
  title: "Pick an ad",
  message: "Its photos and seller open here.",
};

export function AdListScreen() {
  const [filter, setFilter] = useState("active");
  const { selectedParams, openDetail, closeDetail } = useDetailSelection("Ad");
  const filterOptions = useCurrentUser() ? USER_FILTER_OPTIONS : GUEST_FILTER_OPTIONS;

  const header = (
    <ScreenHeader title="Marketplace">
      <HeaderAddButton {...CREATE_ACTION} />
    </ScreenHeader>
  );
  return (
    <ListDetailLayout
      emptyState={NO_SELECTION_STATE}
      detail={
        selectedParams && (
          <AdView key={selectedParams.adId} {...selectedParams} onDeleted={closeDetail} />
        )
      }
    >
      <Screen glow="teal" header={header}>
        <ChipGroup options={filterOptions} value={filter} onChange={setFilter} />
        <AdGrid
          key={filter}
          filter={filter}
          emptyState={{ icon: Tag, ...EMPTY_STATES[filter] }}
          selectedAdId={selectedParams?.adId}
          onOpen={openDetail}
        />
      </Screen>
    </ListDetailLayout>
  );
}
