export { setAppState } from "./appState";
export {
  buildCurrentUser,
  buildImage,
  buildPage,
  buildParagraph,
  buildUserSummary,
  generateId,
} from "./builders/common";
export { setNetworkConnected, waitForCachedText } from "./device";
export { fakeServer } from "./fakeServer";
export { fakeSocket } from "./fakeSocket";
export { pressButton, pressControl, selectText, typeText } from "./interactions";
export { renderScreen, waitForNavigation } from "./renderScreen";
