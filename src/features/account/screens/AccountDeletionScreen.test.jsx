import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";
import { saveDraft } from "@shared/drafts";
import {
  fakeServer,
  pressButton,
  pressControl,
  renderScreen,
  typeText,
  waitForCachedText,
} from "@test";
import { AccountDeletionScreen } from "./AccountDeletionScreen";

test("shows a guest no form", async () => {
  await renderScreen(AccountDeletionScreen, { user: null });

  expect(await screen.findByText("For members only")).toBeOnTheScreen();
});

test("removes the deleted account's drafts from the device", async () => {
  fakeServer.setResponse("POST /me/deletion", {});
  await renderScreen(AccountDeletionScreen);
  await act(async () => saveDraft("forum:topic", { body: "Unsent text" }));
  await waitForCachedText("Unsent text");

  await pressControl("radio", "Erase my posts");
  await typeText("Current password", "correct horse");
  await pressButton("Continue");
  await pressButton("Delete forever");
  await screen.findByText("Your account has been deleted");

  expect(await AsyncStorage.getItem("drafts")).not.toContain("Unsent text");
});
