import { fakeServer, pressButton, pressControl, renderScreen } from "@test";
import { buildTeam } from "@test/builders/esport";
import { TournamentSeedsScreen } from "./TournamentSeedsScreen";

test("moves a team to the chosen seed", async () => {
  const teams = ["Northpack", "Tidewall", "Voltline"].map((name) => buildTeam({ id: name, name }));
  fakeServer.setResponse("GET /tournaments/cup/entries", {
    items: teams.map((team) => ({ team })),
  });
  await renderScreen(TournamentSeedsScreen, { params: { tournamentId: "cup" } });

  await pressButton(/Voltline/);
  await pressControl("radio", "Seed 1");
  await pressButton("Save");

  const { body } = await fakeServer.waitForRequest("PUT /tournaments/cup/seeds");
  expect(body.teamIds).toEqual(["Voltline", "Northpack", "Tidewall"]);
});
