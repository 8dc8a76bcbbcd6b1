import { screen } from "@testing-library/react-native";
import { pressButton, renderScreen } from "@test";
import { MatchEditorScreen } from "./MatchEditorScreen";

test("names the missing fields of a new match", async () => {
  await renderScreen(MatchEditorScreen);

  await pressButton("Save");

  expect(await screen.findAllByText("Choose a team")).toHaveLength(2);
  expect(screen.getByText("Choose the start time")).toBeOnTheScreen();
});
