import { fakeServer, pressButton, renderScreen, typeText } from "@test";
import { buildChallenge } from "@test/builders/clan";
import { ClanRulingScreen } from "./ClanRulingScreen";

test("starts from the reported result", async () => {
  const challenge = buildChallenge({ status: "disputed" });
  const path = `/clan-challenges/${challenge.id}`;
  fakeServer.setResponse(`GET ${path}`, challenge);
  await renderScreen(ClanRulingScreen, { params: { challengeId: challenge.id } });

  await typeText("Map 1, Ember Five, second half", "6");
  await pressButton("Record");

  const { body } = await fakeServer.waitForRequest(`PUT ${path}/ruling?revision=2`);
  expect(body).toMatchObject({ status: "finished", maps: [{ h1A: 8, h2B: 6 }] });
});
