import { screen } from "@testing-library/react-native";
import { fakeServer, pressButton, renderScreen, typeText } from "@test";
import { buildMatch, buildMatchDetail, buildMatchMap } from "@test/builders/esport";
import { ResultEditorScreen } from "./ResultEditorScreen";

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

test("asks before removing a map with scores", async () => {
  const match = buildMatch({ maps: [buildMatchMap({ h1A: 7 })] });
  fakeServer.setResponse(`GET /matches/${match.id}`, buildMatchDetail(match));
  await renderScreen(ResultEditorScreen, { params: { matchId: match.id } });

  await pressButton("Map 1: Remove");

  expect(await screen.findByText("Remove map 1?")).toBeOnTheScreen();
});
