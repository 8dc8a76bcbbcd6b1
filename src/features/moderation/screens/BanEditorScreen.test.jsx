import {
  buildCurrentUser,
  fakeServer,
  pressButton,
  pressControl,
  renderScreen,
  typeText,
} from "@test";
import { BanEditorScreen } from "./BanEditorScreen";

test("sends a permanent ban without an end", async () => {
  await renderScreen(BanEditorScreen, {
    params: { userId: "user-1" },
    user: buildCurrentUser({ role: "moderator" }),
  });
  await typeText("Reason", "Selling cheats");
  await pressControl("radio", "Permanent");

  await pressButton("Ban");

  expect((await fakeServer.waitForRequest("PUT /users/user-1/ban")).body).toEqual({
    reason: "Selling cheats",
  });
});
