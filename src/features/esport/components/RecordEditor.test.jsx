import { screen } from "@testing-library/react-native";
import { buildPage, fakeServer, pressButton, renderScreen, typeText } from "@test";
import { buildMatch, buildMatchDetail, buildMatchMap, buildTeam } from "@test/builders/esport";
import { MatchEditorScreen } from "../screens/MatchEditorScreen";
import { RankingEditorScreen } from "../screens/RankingEditorScreen";
import { ResultEditorScreen } from "../screens/ResultEditorScreen";
import { TeamEditorScreen } from "../screens/TeamEditorScreen";
import { TransferEditorScreen } from "../screens/TransferEditorScreen";

async function saveOverAnotherEdit() {
  const team = buildTeam({ id: "team-1" });
  fakeServer.setResponse("GET /teams/team-1", { team });
  fakeServer.setError("PUT /teams/team-1?revision=1", 422, {
    code: "edit_conflict",
    message: "Changed in the meantime",
  });
  await renderScreen(TeamEditorScreen, { params: { teamId: team.id } });
  await typeText("Name", "Own name");
  fakeServer.setResponse("GET /teams/team-1", {
    team: { ...team, name: "Other name", revision: 2 },
  });
  await pressButton("Save");
}

test("keeps the typed values after a conflict", async () => {
  await saveOverAnotherEdit();

  await pressButton("Not yet");

  expect(await screen.findByText("Changed in the meantime")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Own name");
});

test("loads the other moderator's version on request", async () => {
  await saveOverAnotherEdit();

  await pressButton("Load latest");

  expect(await screen.findByDisplayValue("Other name")).toBeOnTheScreen();
});

test("names the missing fields of a new match", async () => {
  await renderScreen(MatchEditorScreen);

  await pressButton("Save");

  expect(await screen.findAllByText("Choose a team")).toHaveLength(2);
  expect(screen.getByText("Choose the start time")).toBeOnTheScreen();
});

test("sends empty map scores as 0", async () => {
  const route = "PUT /matches/match-1/result?revision=1";
  fakeServer.setResponse("GET /matches/match-1", buildMatchDetail(buildMatch({ id: "match-1" })));
  fakeServer.setResponse(route, {});
  await renderScreen(ResultEditorScreen, { params: { matchId: "match-1" } });

  await pressButton("Add map");
  await typeText("Map 1, Ember Five, first half", "7");
  await pressButton("Save");

  expect((await fakeServer.waitForRequest(route)).body).toEqual({
    status: "live",
    maps: [buildMatchMap({ mapName: "", h1B: 7, outcome: undefined })],
  });
});

test("transfers a player from their current team", async () => {
  const [fromTeam, toTeam] = [buildTeam(), buildTeam({ name: "Tidewall" })];
  fakeServer.setResponse("GET /teams", buildPage([toTeam]));
  fakeServer.setResponse("POST /transfers", {});
  await renderScreen(TransferEditorScreen, {
    params: { player: { id: "player-1", nickname: "brisk", team: fromTeam } },
  });

  await pressButton("Joins");
  await pressButton(/Tidewall/);
  await pressButton("Save");

  expect((await fakeServer.waitForRequest("POST /transfers")).body).toMatchObject({
    playerId: "player-1",
    fromTeamId: fromTeam.id,
    toTeamId: toTeam.id,
  });
});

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
