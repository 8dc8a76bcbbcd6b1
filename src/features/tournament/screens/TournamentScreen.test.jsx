import { screen } from "@testing-library/react-native";
import { fakeServer, fakeSocket, generateId, pressButton, renderScreen } from "@test";
import { buildTeam } from "@test/builders/esport";
import { buildBracketNode, buildTournament } from "@test/builders/tournament";
import { TournamentScreen } from "./TournamentScreen";

function renderTournament(tournament) {
  fakeServer.setResponse(`GET /tournaments/${tournament.id}`, tournament);
  return renderScreen(TournamentScreen, { params: { tournamentId: tournament.id } });
}

test("shows the champion when the final ends", async () => {
  const tournament = buildTournament();
  const match = { id: generateId(), status: "live", scoreA: 12, scoreB: 9 };
  const bracket = {
    teams: [buildTeam(), buildTeam({ name: "Tidewall" })],
    nodes: [buildBracketNode({ seedA: 1, seedB: 2, match })],
    standings: [],
  };
  const route = `GET /tournaments/${tournament.id}/bracket`;
  fakeServer.setResponse(route, bracket);
  await renderTournament(tournament);
  await screen.findByText("Northpack vs Tidewall");

  fakeServer.setResponse(route, { ...bracket, championSeed: 1 });
  await fakeSocket.emitEvent("match:update", { score: match, isScoreOnly: false });

  expect(await screen.findByText("Champion")).toBeOnTheScreen();
});

test("shows why a sign-up was refused", async () => {
  const tournament = buildTournament({ status: "upcoming" });
  const team = buildTeam();
  fakeServer.setResponse("GET /own-clans", { items: [{ team, ownRole: "captain" }] });
  fakeServer.setResponse(`GET /tournaments/${tournament.id}/entries`, { items: [] });
  fakeServer.setError(`PUT /tournaments/${tournament.id}/entries/${team.id}`, 422, {
    message: "This tournament is full",
  });
  await renderTournament(tournament);

  await pressButton("Sign up Northpack");

  expect(await screen.findByText("This tournament is full")).toBeOnTheScreen();
});
