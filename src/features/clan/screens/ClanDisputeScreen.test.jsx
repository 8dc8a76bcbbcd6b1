import {
  fakeServer,
  fakeSocket,
  pressButton,
  renderScreen,
  typeText,
  waitForCachedText,
} from "@test";
import { buildChallenge } from "@test/builders/clan";
import { ClanDisputeScreen } from "./ClanDisputeScreen";

test("disputes the revision that the form opened with", async () => {
  const challenge = buildChallenge({ revision: 2 });
  const path = `/clan-challenges/${challenge.id}`;
  fakeServer.setResponse(`GET ${path}`, challenge);
  await renderScreen(ClanDisputeScreen, { params: { challengeId: challenge.id } });
  await typeText("What is wrong?", "It was 13:11");
  fakeServer.setResponse(`GET ${path}`, { ...challenge, revision: 3 });
  await fakeSocket.emitEvent("notification:new", { targetType: "clan_challenge" });
  await waitForCachedText('"revision":3');

  await pressButton("Send");

  expect((await fakeServer.waitForRequest(`PUT ${path}/dispute?revision=2`)).body).toEqual({
    note: "It was 13:11",
  });
});
