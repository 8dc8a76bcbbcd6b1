import NetInfo from "@react-native-community/netinfo";
import { renderScreen, setAppState, setNetworkConnected } from "@test";
import { getIsOffline } from "./connectivityStore";

test("goes online on resume when the network returned without an event", async () => {
  await renderScreen(() => null);
  await setNetworkConnected(false);
  await setAppState("background");
  const [networkListener] = NetInfo.addEventListener.mock.lastCall;
  NetInfo.refresh.mockImplementationOnce(async () => networkListener({ isConnected: true }));

  await setAppState("active");

  expect(getIsOffline()).toBe(false);
});
