import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { fakeServer, renderScreen } from "@test";
import { NotificationPreferencesScreen } from "./NotificationPreferencesScreen";

beforeEach(() => fakeServer.setResponse("GET /notification-preferences", { disabledTypes: [] }));

async function turnOffBeers() {
  await renderScreen(NotificationPreferencesScreen);
  await fireEventAsync(await screen.findByLabelText("Beers"), "valueChange", false);
}

test("a switch saves its type", async () => {
  fakeServer.setResponse("PUT /notification-preferences");

  await turnOffBeers();

  const { body } = await fakeServer.waitForRequest("PUT /notification-preferences");
  expect(body).toEqual({ type: "beer", isEnabled: false });
});

test("a press on the label toggles the switch", async () => {
  fakeServer.setResponse("PUT /notification-preferences");
  await renderScreen(NotificationPreferencesScreen);

  await fireEventAsync.press(await screen.findByText("Beers"));

  await waitFor(() => expect(screen.getByLabelText("Beers")).not.toBeChecked());
});

test("a failed save restores the switch", async () => {
  fakeServer.setError("PUT /notification-preferences", 500, { message: "Something went wrong" });

  await turnOffBeers();

  await screen.findByText("Something went wrong");
  await waitFor(() => expect(screen.getByLabelText("Beers")).toBeChecked());
});

test("a denied permission offers the system settings", async () => {
  await renderScreen(NotificationPreferencesScreen, { pushOptions: { isPermitted: false } });

  expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
});
