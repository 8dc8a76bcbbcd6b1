import { useNavigation, useRoute } from "@react-navigation/native";

/** Keeps the selected tab in the route's `tab` parameter. Spread `tabProps` into SegmentTabs. */
export function useRouteTabs(options) {
  const navigation = useNavigation();
  const requestedValue = useRoute().params?.tab;
  const selectedTab = options.find((option) => option.value === requestedValue) ?? options[0];
  return {
    selectedTab,
    tabProps: {
      options,
      value: selectedTab.value,
      onChange: (tab) => navigation.setParams({ tab }),
    },
  };
}
