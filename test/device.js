import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { act, waitFor } from "@testing-library/react-native";
import { queryClient } from "@shared/query";
import { terminateApp } from "./terminateApp";

/** Reports a network change to the app's latest NetInfo listener. */
export async function setNetworkConnected(isConnected) {
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  await act(async () => listener({ isConnected }));
}

/** Waits until device storage holds text, which the query persister writes after a delay. */
export function waitForCachedText(text) {
  return waitFor(async () =>
    expect(String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).toContain(text),
  );
}

/**
 * Prepares an app launch as user, who is null for a guest and undefined before the first choice.
 * It discards what a terminated app loses, and keeps what this test has put in device storage.
 */
export async function prepareLaunch(user) {
  await terminateApp();
  queryClient.clear();
  const sessionState = { user: user ?? null, isGuest: user === null };
  await AsyncStorage.setItem("session", JSON.stringify({ version: 1, state: sessionState }));
  // Restoring from an absent entry would keep the previous test's drafts in memory.
  if ((await AsyncStorage.getItem("drafts")) === null) {
    await AsyncStorage.setItem(
      "drafts",
      JSON.stringify({ version: 1, state: { draftsByUserId: {} } }),
    );
  }
}
