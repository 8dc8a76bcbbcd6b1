import { screen } from "@testing-library/react-native";
import { buildPage, fakeServer, pressButton, renderScreen } from "@test";
import { buildFaq } from "@test/builders/content";
import { HelpScreen } from "./HelpScreen";

test("closes the previous answer when another opens", async () => {
  fakeServer.setResponse(
    "GET /faqs",
    buildPage([buildFaq("Points?", "Predict matches."), buildFaq("Hats?", "In the shop.")]),
  );
  await renderScreen(HelpScreen, { user: null });
  await pressButton("Points?");
  await screen.findByText("Predict matches.");

  await pressButton("Hats?");

  expect(screen.getByText("In the shop.")).toBeOnTheScreen();
  expect(screen.queryByText("Predict matches.")).not.toBeOnTheScreen();
});
