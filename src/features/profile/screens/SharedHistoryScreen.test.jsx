import { screen } from "@testing-library/react-native";
import { buildPage, fakeServer, renderScreen } from "@test";
import { SharedHistoryScreen } from "./SharedHistoryScreen";

const NO_MATCHES = { teammateCount: 0, opponentCount: 0, winCount: 0, lossCount: 0 };

async function renderHistory(fields) {
  fakeServer.setResponse("GET /users/user-1/shared-photos", buildPage([]));
  fakeServer.setResponse("GET /users/user-1/shared-history", {
    teamPeriods: [],
    teamMatches: NO_MATCHES,
    lobbyMatches: NO_MATCHES,
    photoCount: 0,
    demoCount: 0,
    ...fields,
  });
  await renderScreen(SharedHistoryScreen, { params: { userId: "user-1" } });
}

test("counts the whole years on one team", async () => {
  await renderHistory({
    teamPeriods: [
      { teamId: "team-1", name: "Old Guard", fromDate: "2002-05-01", toDate: "2006-04-30" },
    ],
  });

  expect(await screen.findByText("3 years in Old Guard")).toBeOnTheScreen();
});

test("says when two users share nothing", async () => {
  await renderHistory();

  expect(await screen.findByText("Your paths haven’t crossed yet")).toBeOnTheScreen();
});
