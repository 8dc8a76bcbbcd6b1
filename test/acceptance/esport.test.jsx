import { screen, waitFor } from "@testing-library/react-native";
import { pressControl } from "@test";
import { callApi, createMember, executeSql } from "../realServer/client";
import { buildWonMap, createMatch } from "../realServer/esport";
import { launchApp } from "./launchApp";

test("check 6: a pick of 2:1 on a match that ends 2:1 earns 3 points", async () => {
  const [session, { matchId, editMatch }] = await Promise.all([createMember(), createMatch()]);
  await launchApp(session, `matches/${matchId}`);
  await pressControl("radio", "Alpha 2, Bravo 1");
  await waitFor(async () =>
    expect((await callApi(session, "GET", "/predictions")).items).toHaveLength(1),
  );

  await editMatch("PUT", "/result", { status: "finished", maps: ["a", "b", "a"].map(buildWonMap) });

  expect(await screen.findByText("+3 points")).toBeOnTheScreen();
  expect((await callApi(session, "GET", "/me")).points).toBe(3);
});

test("check 7: the prediction form is read-only after the start", async () => {
  const [session, { matchId }] = await Promise.all([createMember(), createMatch()]);
  await callApi(session, "POST", "/predictions", { matchId, pickA: 1, pickB: 2 });
  executeSql("UPDATE matches SET starts_at = now() WHERE id = :'matchId'", { matchId });

  await launchApp(session, `matches/${matchId}`);

  expect(await screen.findByText("Your pick: Bravo")).toBeOnTheScreen();
  expect(screen.getByText("Locked")).toBeOnTheScreen();
  expect(screen.queryByRole("radio")).not.toBeOnTheScreen();
});

test("a round that a moderator enters appears for a guest without a refresh", async () => {
  const { matchId, editMatch } = await createMatch();
  await editMatch("PUT", "/result", { status: "live", maps: [] });
  await launchApp(undefined, `matches/${matchId}`);
  await screen.findByText("Maps to be announced");

  await editMatch("POST", "/rounds", { winner: "b" });

  expect(await screen.findByLabelText("Bravo, first half 1, total 1")).toBeOnTheScreen();
});
