import { buildCurrentUser, fakeServer, pressButton, renderScreen, typeText } from "@test";
import { BlockedTermsScreen } from "./BlockedTermsScreen";

test("sends only the changed blocked terms", async () => {
  fakeServer.setResponse("GET /blocked-terms", { terms: ["aimbot", "hack"] });
  await renderScreen(BlockedTermsScreen, { user: buildCurrentUser({ role: "moderator" }) });
  await typeText("One word or phrase per line", "aimbot\n\nfree skins");

  await pressButton("Save");

  expect((await fakeServer.waitForRequest("PUT /blocked-terms")).body).toEqual({
    addedTerms: ["free skins"],
    removedTerms: ["hack"],
  });
});
