import { screen } from "@testing-library/react-native";
import {
  fakeServer,
  fakeSocket,
  pressButton,
  pressControl,
  renderScreen,
  waitForNavigation,
} from "@test";
import { buildMatch, buildMatchDetail, buildMatchMap } from "@test/builders/esport";
import { MatchScreen } from "./MatchScreen";

const OPEN_FOR_PICKS = {
  status: "scheduled",
  acceptsPicks: true,
  startsAt: "2099-01-01T18:00:00Z",
};

async function renderMatch(matchFields, options) {
  const match = buildMatch(matchFields);
  fakeServer.setResponse(`GET /matches/${match.id}`, buildMatchDetail(match));
  fakeServer.setResponse(`GET /matches/${match.id}/prediction-split`, {
    countA: 3,
    countB: 1,
    drawCount: 0,
  });
  fakeServer.setResponse("POST /predictions", ({ body }) => body);
  await renderScreen(MatchScreen, { params: { matchId: match.id }, ...options });
  return match;
}

test("shows both halves, their sides and overtime", async () => {
  const scores = { h1A: 8, h1B: 7, h2A: 7, h2B: 8, overtimeA: 4, overtimeB: 2 };

  await renderMatch({
    maps: [buildMatchMap({ roundsPerHalf: 15, startingSideA: "ct", ...scores })],
  });

  expect(
    await screen.findByLabelText(
      "Northpack, first half 8 as CT, second half 7 as T, overtime 4, total 19",
    ),
  ).toBeOnTheScreen();
  expect(
    screen.getByLabelText(
      "Ember Five, first half 7 as T, second half 8 as CT, overtime 2, total 17",
    ),
  ).toBeOnTheScreen();
});

test("keeps the later score when events arrive out of order", async () => {
  const { id } = await renderMatch();
  await screen.findByLabelText("Score 0 to 0");

  await fakeSocket.emitEvent("match:update", {
    isScoreOnly: true,
    score: { id, revision: 3, scoreA: 1, scoreB: 1 },
  });
  await fakeSocket.emitEvent("match:update", {
    isScoreOnly: true,
    score: { id, revision: 2, scoreA: 1, scoreB: 0 },
  });

  expect(await screen.findByLabelText("Score 1 to 1")).toBeOnTheScreen();
});

test("shows the community's split once picks are locked", async () => {
  await renderMatch();

  expect(await screen.findByText("75% Northpack")).toBeOnTheScreen();
});

test("sends a pick on a best of 1 in rounds, with overtime", async () => {
  const match = await renderMatch({
    ...OPEN_FOR_PICKS,
    bestOf: 1,
    ownPrediction: { pickA: 13, pickB: 11, pointsAwarded: null, isVoid: false },
  });

  await pressControl("radio", "Ember Five");
  await pressButton("One round more for the loser");
  await pressButton("Save pick");

  expect((await fakeServer.waitForRequest("POST /predictions")).body).toEqual({
    matchId: match.id,
    pickA: 12,
    pickB: 16,
  });
});

test("opens Sign-in for a guest's pick", async () => {
  await renderMatch(OPEN_FOR_PICKS, { user: null });

  await pressControl("radio", "Northpack 2, Ember Five 0");

  await waitForNavigation("SignIn");
  expect(fakeServer.getRequests("POST /predictions")).toEqual([]);
});
