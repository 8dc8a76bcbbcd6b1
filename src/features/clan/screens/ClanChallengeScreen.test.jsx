import { screen } from "@testing-library/react-native";
import {
  buildCurrentUser,
  buildPage,
  fakeServer,
  pressButton,
  renderScreen,
  waitForNavigation,
} from "@test";
import { buildChallenge } from "@test/builders/clan";
import { ClanChallengeScreen } from "./ClanChallengeScreen";

async function renderChallenge(fields, options) {
  const challenge = buildChallenge(fields);
  fakeServer.setResponse(`GET /clan-challenges/${challenge.id}`, challenge);
  fakeServer.setResponse("GET /comments", buildPage([]));
  await renderScreen(ClanChallengeScreen, { params: { challengeId: challenge.id }, ...options });
  return challenge;
}

test("shows why the confirmation of a replaced report was refused", async () => {
  const { id } = await renderChallenge({ captainSide: "b" });
  fakeServer.setError(`PUT /clan-challenges/${id}/confirmation?revision=2`, 422, {
    message: "This challenge has changed",
  });

  await pressButton("Confirm");
  await pressButton("Confirm result");

  expect(await screen.findByText("This challenge has changed")).toBeOnTheScreen();
});

test("lets the reporting captain correct the result but not confirm it", async () => {
  await renderChallenge({ captainSide: "a" });

  expect(await screen.findByText("Correct result")).toBeOnTheScreen();
  expect(screen.queryByText("Confirm")).not.toBeOnTheScreen();
});

test("lets a moderator decide a dispute", async () => {
  const { id } = await renderChallenge(
    { status: "disputed" },
    { user: buildCurrentUser({ role: "moderator" }) },
  );

  await pressButton("Decide the result");

  expect(await waitForNavigation("ClanRuling")).toEqual({ challengeId: id });
});
