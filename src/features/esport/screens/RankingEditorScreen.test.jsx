import { screen } from "@testing-library/react-native";
import { fakeServer, pressButton, renderScreen, typeText } from "@test";
import { buildTeam } from "@test/builders/esport";
import { RankingEditorScreen } from "./RankingEditorScreen";

test("creates the next month's ranking from a copy", async () => {
  const team = buildTeam();
  const filters = { game: "CS2", region: "National" };
  fakeServer.setResponse("GET /rankings/ranking-1", {
    ...filters,
    id: "ranking-1",
    period: "2024-12",
    entries: [{ team, rating: 1900 }],
  });
  fakeServer.setResponse("POST /rankings", {});
  await renderScreen(RankingEditorScreen, { params: { rankingId: "ranking-1", isCopy: true } });

  await typeText("Rating of Northpack", "1,942");
  await pressButton("Save");

  expect((await fakeServer.waitForRequest("POST /rankings")).body).toEqual({
    ...filters,
    period: "2025-01",
    entries: [{ teamId: team.id, rating: 1942 }],
  });
});

test("asks for a team in a ranking without one", async () => {
  await renderScreen(RankingEditorScreen);

  await pressButton("Save");

  expect(await screen.findByText("Add at least one team")).toBeOnTheScreen();
});
