import {
  buildCurrentUser,
  buildPage,
  fakeServer,
  pressButton,
  renderScreen,
  typeText,
} from "@test";
import { buildProfile } from "@test/builders/profile";
import { ProfileEditorScreen } from "./ProfileEditorScreen";

test("sends edited gear and favourites with the unchanged fields", async () => {
  const user = buildCurrentUser();
  fakeServer.setResponse(
    `GET /users/${user.id}`,
    buildProfile({ user, avatarId: "avatar-1", bio: "gg" }),
  );
  fakeServer.setResponse(`GET /users/${user.id}/details`, {
    gear: [{ kind: "mouse", name: "Glide" }],
    favourites: [{ kind: "game", name: "CS2" }],
  });
  fakeServer.setResponse(
    "GET /favourite-options",
    buildPage([{ kind: "team", refId: "team-1", name: "Old Guard" }]),
  );
  await renderScreen(ProfileEditorScreen);

  await typeText("Mouse", " ");
  await typeText("Keyboard", "Anvil TKL");
  await pressButton("Add Old Guard");
  await pressButton("Save");

  expect((await fakeServer.waitForRequest("PUT /me/profile")).body).toEqual({
    avatarId: "avatar-1",
    bio: "gg",
    gear: [{ kind: "keyboard", name: "Anvil TKL" }],
    favourites: [
      { kind: "game", name: "CS2" },
      { kind: "team", refId: "team-1" },
    ],
  });
});
