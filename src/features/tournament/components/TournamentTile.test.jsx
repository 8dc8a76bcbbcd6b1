import { screen } from "@testing-library/react-native";
import { renderScreen } from "@test";
import { buildTournament } from "@test/builders/tournament";
import { TournamentTile } from "./TournamentTile";

test("shows the signed-up teams and the capacity", async () => {
  const tournament = buildTournament({ status: "upcoming", teamCount: 26 });

  await renderScreen(() => <TournamentTile tournament={tournament} />);

  expect(screen.getByText("CS2 · 26 of 32 teams")).toBeOnTheScreen();
});
