import { screen } from "@testing-library/react-native";
import { buildUserSummary, fakeServer, pressButton, renderScreen, waitForNavigation } from "@test";
import { buildLobby } from "@test/builders/lobby";
import { LobbyScreen } from "./LobbyScreen";

async function renderLobby(fields, options) {
  const lobby = buildLobby(fields);
  fakeServer.setResponse(`GET /lobbies/${lobby.id}`, lobby);
  await renderScreen(LobbyScreen, { params: { lobbyId: lobby.id }, ...options });
  return `/lobbies/${lobby.id}/slot`;
}

test("offers no slot in a full lobby", async () => {
  await renderLobby({
    players: Array.from("aaaaabbbbb", (side) => ({ side, user: buildUserSummary() })),
  });

  expect(await screen.findByRole("button", { name: "This lobby is full" })).toBeDisabled();
  expect(screen.queryByText("Take this slot")).not.toBeOnTheScreen();
});

test("asks before a leave that would be logged", async () => {
  const slotPath = await renderLobby({
    ownSide: "b",
    startsAt: new Date(Date.now() + 600_000).toISOString(),
  });

  await pressButton("Leave lobby");

  expect(await screen.findByText("Leave this late?")).toBeOnTheScreen();
  expect(fakeServer.getRequests(`DELETE ${slotPath}`)).toEqual([]);
});

test("opens Sign-in instead of joining for a guest", async () => {
  const slotPath = await renderLobby({}, { user: null });

  await pressButton("Join Team B");

  await waitForNavigation("SignIn");
  expect(fakeServer.getRequests(`PUT ${slotPath}`)).toEqual([]);
});

test("marks no winner after a draw", async () => {
  await renderLobby({ status: "finished", acceptsJoins: false, score: { scoreA: 12, scoreB: 12 } });

  await screen.findByText("Final score");

  expect(screen.queryByText("Won")).not.toBeOnTheScreen();
});
