import { screen } from "@testing-library/react-native";
import { pressButton, typeText } from "@test";
import { callApi, cloneUser, createMember, signIn } from "../realServer/client";
import { launchApp } from "./launchApp";

const HOUR_MS = 60 * 60 * 1000;

const getTimeInOneHour = () => new Date(Date.now() + HOUR_MS);

async function createClan() {
  const captain = await createMember();
  const team = await callApi(captain, "POST", "/clans", {
    name: `Clan of ${captain.user.username}`,
    tag: "C",
    game: "CS2",
    color: "blue",
  });
  return { captain, team };
}

async function createLobby() {
  return callApi(await createMember(), "POST", "/lobbies", {
    kind: "five_v_five",
    title: "Late mix",
    game: "CS2",
    startsAt: getTimeInOneHour(),
    serverPassword: "rushb",
  });
}

test("a member starts a clan and invites a player", async () => {
  const [captain, invitee] = await Promise.all([createMember(), createMember()]);
  await launchApp(captain, "clan-editor");
  await typeText("Name", `Clan of ${captain.user.username}`);
  await typeText("Tag", "C");
  await typeText("Game", "CS2");
  await pressButton("Save");

  await pressButton("Invite a member");
  await typeText("Username", invitee.user.username);
  await pressButton("Invite");

  expect(await screen.findByText("Hasn’t answered yet")).toBeOnTheScreen();
});

test("a captain accepts a challenge and confirms the other captain's report", async () => {
  const [challenger, opponent] = await Promise.all([createClan(), createClan()]);
  const { id } = await callApi(challenger.captain, "POST", "/clan-challenges", {
    challengerId: challenger.team.id,
    opponentId: opponent.team.id,
    startsAt: getTimeInOneHour(),
    bestOf: 1,
    roundsPerHalf: 12,
  });
  await launchApp(opponent.captain, `clan-challenges/${id}`);
  await pressButton("Accept");
  await screen.findByText("Scheduled");

  await callApi(challenger.captain, "PUT", `/clan-challenges/${id}/report`, {
    result: { status: "finished", forfeitedBy: "a", maps: [] },
  });
  await pressButton("Confirm");
  await pressButton("Confirm result");

  expect(await screen.findByText("This result is final.")).toBeOnTheScreen();
});

test("a moderator opens a tournament for sign-up", async () => {
  const moderator = await signIn(cloneUser("nadequeen"));
  const { id } = await callApi(moderator, "POST", "/tournaments", {
    name: "Night Cup",
    game: "CS2",
    status: "upcoming",
    startsAt: getTimeInOneHour(),
  });
  await launchApp(moderator, `tournaments/${id}`);

  await pressButton("Manage tournament");
  await pressButton("Open sign-up");
  await pressButton("Save");

  expect(await screen.findByText("16 places left")).toBeOnTheScreen();
});

test("joining a lobby reveals its password", async () => {
  const [session, lobby] = await Promise.all([createMember(), createLobby()]);
  await launchApp(session, `lobbies/${lobby.id}`);

  await pressButton("Join Team B");

  expect(await screen.findByText("rushb")).toBeOnTheScreen();
});

test("a player who joins appears for a guest without a refresh", async () => {
  const [player, lobby] = await Promise.all([createMember(), createLobby()]);
  await launchApp(undefined, `lobbies/${lobby.id}`);
  await screen.findByText("1 of 10");

  await callApi(player, "PUT", `/lobbies/${lobby.id}/slot`, { side: "b" });

  expect(await screen.findByText(player.user.username)).toBeOnTheScreen();
});

test("a member posts a free game", async () => {
  await launchApp(await createMember(), "lobby-post-editor?kind=free_game");
  await typeText("Title", "Free this week");
  await typeText("Game", "Harbour Run");
  await typeText("Text", "[b]Worth it[/b]");

  await pressButton("Post");

  expect(await screen.findByText("Worth it")).toBeOnTheScreen();
});
