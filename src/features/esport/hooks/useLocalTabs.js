import { useState } from "react";

/** useRouteTabs for a view that can be a detail pane, whose route holds the list's tab. */
export function useLocalTabs(options, initialValue) {
  const [value, setValue] = useState(initialValue);
  const selectedTab = options.find((option) => option.value === value) ?? options[0];
  return { selectedTab, tabProps: { options, value: selectedTab.value, onChange: setValue } };
}
