import { DEEP_LINK_PREFIX } from "@shared/navigation";
import { routes } from "./routes";
import { tabs } from "./tabs";

function buildScreenPaths(tabName) {
  const linkedRoutes = routes.filter((route) => route.tab === tabName);
  return Object.fromEntries(linkedRoutes.map(({ name, path, parse }) => [name, { path, parse }]));
}

const tabScreens = Object.fromEntries(
  tabs.map((tab) => [
    tab.name,
    { initialRouteName: tab.rootRouteName, screens: buildScreenPaths(tab.name) },
  ]),
);

export const linking = {
  prefixes: [DEEP_LINK_PREFIX],
  config: {
    initialRouteName: "Tabs",
    screens: { Tabs: { screens: tabScreens }, ...buildScreenPaths(undefined) },
  },
};
