import { buildPage, fakeServer, pressButton, renderScreen } from "@test";
import { buildTeam } from "@test/builders/esport";
import { TransferEditorScreen } from "./TransferEditorScreen";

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
