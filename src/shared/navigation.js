import { createNavigationContainerRef, StackActions } from "@react-navigation/native";

/**
 * @typedef {object} Route An entry of a feature's routes.js.
 * @property {string} name
 * @property {import("react").ComponentType} component
 * @property {string} path The deep link pattern.
 * @property {Record<string, (value: string) => unknown>} [parse] Converters of deep link parameters.
 * @property {string} [tab] The tab in which a deep link opens. A route without one covers the tab bar.
 * @property {object} [options] Native stack options.
 */

export const DEEP_LINK_PREFIX = "homespawn://";

/** Not a native modal presentation, which on iOS would cover the app's sheets and toasts. */
export const SLIDE_UP_OPTIONS = { animation: "slide_from_bottom" };

export const navigationRef = createNavigationContainerRef();

/** Pushes a route onto the focused stack, or onto the root stack when only that one has it. */
export function openScreen(routeName, params) {
  navigationRef.dispatch(StackActions.push(routeName, params));
}

/** Closes the full-screen routes and selects a tab, opening routeName in it when that is given. */
export function openTab(tabName, routeName, params) {
  const tabParams = routeName && { screen: routeName, params, initial: false };
  navigationRef.navigate("Tabs", { screen: tabName, params: tabParams }, { pop: true });
}
