import { act } from "@testing-library/react-native";
import { AppState } from "react-native";

/** Reports "active" or "background" to the app's AppState listeners. */
export async function setAppState(appState) {
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(appState)),
  );
}
