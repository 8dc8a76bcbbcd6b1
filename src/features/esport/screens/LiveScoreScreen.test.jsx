import { screen } from "@testing-library/react-native";
import { buildCurrentUser, fakeServer, pressButton, renderScreen } from "@test";
import { buildMatch, buildMatchDetail, buildMatchMap } from "@test/builders/esport";
import { LiveScoreScreen } from "./LiveScoreScreen";

async function renderLiveScore(editRoute, resultingRounds) {
  const match = buildMatch({
    id: "match-1",
    revision: 7,
    canUndoRound: true,
    maps: [buildMatchMap({ h1B: 4 })],
  });
  fakeServer.setResponse("GET /matches/match-1", buildMatchDetail(match));
  fakeServer.setResponse(editRoute, {
    ...match,
    revision: 8,
    maps: [buildMatchMap({ h1B: resultingRounds })],
  });
  await renderScreen(LiveScoreScreen, {
    params: { matchId: match.id },
    user: buildCurrentUser({ role: "moderator" }),
  });
}

test("adds a round with one tap", async () => {
  const route = "POST /matches/match-1/rounds?revision=7";
  await renderLiveScore(route, 5);

  await pressButton("Round to Ember Five");

  expect(await screen.findByLabelText("Ember Five, first half 5, total 5")).toBeOnTheScreen();
  expect(fakeServer.getRequests(route)[0].body).toEqual({ winner: "b" });
});

test("undoes the last round", async () => {
  await renderLiveScore("DELETE /matches/match-1/rounds/last?revision=7", 3);

  await pressButton("Undo last round");

  expect(await screen.findByLabelText("Ember Five, first half 3, total 3")).toBeOnTheScreen();
});
