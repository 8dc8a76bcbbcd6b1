import { screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import {
  buildCurrentUser,
  buildPage,
  fakeServer,
  fakeSocket,
  pressButton,
  pressControl,
  renderScreen,
  waitForNavigation,
} from "@test";
import { buildMatch, buildMatchDetail, buildMatchMap, buildTeam } from "@test/builders/esport";
import { EsportHubScreen } from "./EsportHubScreen";

test("updates a live match from its event", async () => {
  const match = buildMatch();
  fakeServer.setResponse("GET /matches", buildPage([match]));
  await renderScreen(EsportHubScreen);
  await screen.findByLabelText("Score 0 to 0");

  await fakeSocket.emitEvent("match:update", {
    isScoreOnly: true,
    score: { id: match.id, revision: 2, maps: [buildMatchMap({ h1B: 1 })] },
  });

  expect(await screen.findByLabelText("Score 0 to 1")).toBeOnTheScreen();
});

test("drops a match from Live when it ends", async () => {
  const match = buildMatch();
  fakeServer.setResponse("GET /matches", buildPage([match]));
  await renderScreen(EsportHubScreen);
  await screen.findByText("Northpack");
  fakeServer.setResponse("GET /matches", buildPage([]));

  await fakeSocket.emitEvent("match:update", {
    isScoreOnly: false,
    score: { id: match.id, revision: 2, status: "cancelled" },
  });

  expect(await screen.findByText("No matches right now")).toBeOnTheScreen();
});

test("shows the ranking of the selected region", async () => {
  fakeServer.setResponse("GET /rankings", ({ params: { region = "National" } }) => ({
    games: ["CS2"],
    regions: ["National", "North"],
    periods: ["2024-05"],
    ranking: {
      game: "CS2",
      region,
      period: "2024-05",
      entries: [
        {
          team: buildTeam({ name: `${region} leader` }),
          position: 1,
          rating: 1900,
          recentForm: [],
        },
      ],
    },
  }));
  await renderScreen(EsportHubScreen, { params: { tab: "rankings" } });

  await pressButton("Region: National");
  await pressControl("radio", "North");

  expect(await screen.findByText("North leader")).toBeOnTheScreen();
});

test("keeps the filters of a ranking without teams", async () => {
  fakeServer.setResponse("GET /rankings", {
    games: ["CS2"],
    regions: ["National"],
    periods: ["2024-05"],
    ranking: { game: "CS2", region: "National", period: "2024-05", entries: [] },
  });

  await renderScreen(EsportHubScreen, { params: { tab: "rankings" } });

  expect(await screen.findByRole("button", { name: "Region: National" })).toBeOnTheScreen();
});

test("marks a started clan match as waiting for its result", async () => {
  fakeServer.setResponse(
    "GET /matches",
    buildPage([buildMatch({ status: "scheduled", isClanMatch: true })]),
  );

  await renderScreen(EsportHubScreen);

  expect(await screen.findByText("Result due")).toBeOnTheScreen();
});

test("offers a moderator the first team", async () => {
  fakeServer.setResponse("GET /teams", buildPage([]));
  await renderScreen(EsportHubScreen, {
    params: { tab: "teams" },
    user: buildCurrentUser({ role: "moderator" }),
  });

  expect(await screen.findByRole("button", { name: "New team" })).toBeOnTheScreen();
});

async function pressLiveMatch() {
  const match = buildMatch();
  fakeServer.setResponse("GET /matches", buildPage([match]));
  fakeServer.setResponse(`GET /matches/${match.id}`, buildMatchDetail(match));
  fakeServer.setResponse(`GET /matches/${match.id}/prediction-split`, {
    countA: 3,
    countB: 1,
    drawCount: 0,
  });
  await renderScreen(EsportHubScreen);
  await pressButton(/Northpack/);
  return match;
}

test("opens a match as a screen on a phone", async () => {
  const match = await pressLiveMatch();

  expect(await waitForNavigation("Match")).toEqual({ matchId: match.id });
});

describe("on a tablet", () => {
  const phoneWindow = Dimensions.get("window");
  beforeAll(() => Dimensions.set({ window: { ...phoneWindow, width: 1180, height: 820 } }));
  afterAll(() => Dimensions.set({ window: phoneWindow }));

  test("opens a match beside the list", async () => {
    await pressLiveMatch();

    expect(await screen.findByRole("tab", { name: "Lineups" })).toBeOnTheScreen();
    expect(screen.getByRole("tab", { name: "Rankings" })).toBeOnTheScreen();
  });

  test("closes the match on a tab that lists teams", async () => {
    fakeServer.setResponse("GET /teams", buildPage([]));
    await pressLiveMatch();

    await pressControl("tab", "Teams");

    expect(await screen.findByText("Pick a team")).toBeOnTheScreen();
  });

  test("opens a team beside the list", async () => {
    const team = buildTeam();
    fakeServer.setResponse("GET /teams", buildPage([team]));
    fakeServer.setResponse(`GET /teams/${team.id}`, {
      team,
      members: [],
      rankingHistory: [],
      recentForm: [],
    });
    await renderScreen(EsportHubScreen, { params: { tab: "teams" } });

    await pressButton(/Northpack/);

    expect(await screen.findByRole("tab", { name: "Roster" })).toBeOnTheScreen();
  });
});
