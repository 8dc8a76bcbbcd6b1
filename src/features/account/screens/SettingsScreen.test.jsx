import { screen } from "@testing-library/react-native";
import { Directory } from "expo-file-system";
import { fakeServer, pressButton, renderScreen } from "@test";
import { SettingsScreen } from "./SettingsScreen";

test("writes the export to the picked directory", async () => {
  const write = jest.fn();
  jest.spyOn(Directory, "pickDirectoryAsync").mockResolvedValue({ createFile: () => ({ write }) });
  fakeServer.setResponse("POST /me/export", { posts: [{ body: "gg" }] });
  await renderScreen(SettingsScreen);

  await pressButton("Export my data");

  await screen.findByText(/Saved as homespawn-data/);
  expect(JSON.parse(write.mock.calls[0][0])).toEqual({ posts: [{ body: "gg" }] });
});

test("marks an unverified email address", async () => {
  fakeServer.setResponse("GET /me/email", { email: "fox@example.org", isVerified: false });

  await renderScreen(SettingsScreen);

  expect(await screen.findByText("Not verified")).toBeOnTheScreen();
});
