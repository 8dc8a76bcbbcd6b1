import { screen } from "@testing-library/react-native";
import { renderScreen } from "@test";
import { StaffScreen } from "./StaffScreen";

test("shows no staff tools to a member", async () => {
  await renderScreen(StaffScreen);

  expect(screen.getByText("For moderators")).toBeOnTheScreen();
});
