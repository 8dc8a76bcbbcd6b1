import { screen } from "@testing-library/react-native";
import { fakeSocket, renderScreen } from "@test";
import { buildMatch, buildMatchMap } from "@test/builders/esport";
import { LiveMatchTile } from "./LiveMatchTile";

test("follows the rounds of its own match", async () => {
  const match = buildMatch();
  await renderScreen(() => <LiveMatchTile match={match} />);

  await fakeSocket.emitEvent("match:update", {
    score: { id: match.id, revision: 2, maps: [buildMatchMap({ h1A: 7 })] },
  });
  await fakeSocket.emitEvent("match:update", { score: buildMatch({ revision: 3 }) });

  expect(await screen.findByText("7")).toBeOnTheScreen();
});
