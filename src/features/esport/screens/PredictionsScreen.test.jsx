import { screen } from "@testing-library/react-native";
import { buildPage, buildUserSummary, fakeServer, renderScreen } from "@test";
import { PredictionsScreen } from "./PredictionsScreen";

test("shows the empty state without picks", async () => {
  fakeServer.setResponse("GET /predictions", buildPage([]));

  await renderScreen(PredictionsScreen);

  expect(await screen.findByText("No predictions — pick a match")).toBeOnTheScreen();
});

test("shows the user's rank when it is not on the loaded page", async () => {
  const buildEntry = (rank) => ({
    user: buildUserSummary(),
    rank,
    points: 4,
    pickCount: 2,
    exactCount: 1,
  });
  fakeServer.setResponse("GET /prediction-leaderboard", {
    ...buildPage([buildEntry(1)]),
    ownEntry: buildEntry(57),
  });

  await renderScreen(PredictionsScreen, { params: { tab: "leaderboard" } });

  expect(await screen.findByText("Your rank: 57")).toBeOnTheScreen();
});
