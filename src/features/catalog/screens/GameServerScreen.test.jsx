import { setStringAsync } from "expo-clipboard";
import { buildCurrentUser, fakeServer, pressButton, renderScreen, waitForNavigation } from "@test";
import { GameServerScreen } from "./GameServerScreen";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));

async function renderGameServer(user) {
  fakeServer.setResponse("GET /game-servers/server-1", {
    id: "server-1",
    title: "Public",
    address: "127.0.0.1:27015",
    status: "offline",
  });
  await renderScreen(GameServerScreen, { params: { gameServerId: "server-1" }, user });
}

test("copies the address for a guest", async () => {
  await renderGameServer(null);

  await pressButton("Copy address 127.0.0.1:27015");

  expect(setStringAsync).toHaveBeenCalledWith("127.0.0.1:27015");
});

test("closes after a moderator confirms the deletion", async () => {
  fakeServer.setResponse("DELETE /game-servers/server-1", undefined);
  await renderGameServer(buildCurrentUser({ role: "moderator" }));

  await pressButton("Manage server");
  await pressButton("Delete server");
  await pressButton("Delete");

  await waitForNavigation("PreviousScreen");
  expect(fakeServer.getRequests("DELETE /game-servers/server-1")).toHaveLength(1);
});
