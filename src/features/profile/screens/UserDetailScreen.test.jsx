import { fireEventAsync, screen } from "@testing-library/react-native";
import {
  buildCurrentUser,
  buildPage,
  buildUserSummary,
  fakeServer,
  pressButton,
  pressControl,
  renderScreen,
  waitForNavigation,
} from "@test";
import { buildPhoto } from "@test/builders/gallery";
import { buildGuestbookEntry, buildProfile } from "@test/builders/profile";
import { UserDetailScreen } from "./UserDetailScreen";

const PROFILE = buildProfile();
const USER_PATH = `/users/${PROFILE.user.id}`;

async function renderProfile({ status = "none", user } = {}) {
  fakeServer.setResponse(`GET ${USER_PATH}`, PROFILE);
  fakeServer.setResponse(`GET ${USER_PATH}/relationship`, { status });
  fakeServer.setResponse(`GET ${USER_PATH}/details`, {
    gear: [{ kind: "mouse", name: "Glide Pro 2" }],
    favourites: [],
  });
  await renderScreen(UserDetailScreen, { params: { userId: PROFILE.user.id }, user });
}

async function openEntryMenu(options) {
  const entry = buildGuestbookEntry({ profileId: PROFILE.user.id });
  fakeServer.setResponse(`GET ${USER_PATH}/guestbook-entries`, buildPage([entry]));
  await renderProfile(options);
  await pressControl("tab", "Guestbook");
  await pressButton("Options for the entry by m0th");
  return entry;
}

test("shows the post count", async () => {
  await renderProfile();

  expect(await screen.findByText("14,208")).toBeOnTheScreen();
});

test("opens on the gear", async () => {
  await renderProfile();

  expect(await screen.findByText("Glide Pro 2")).toBeOnTheScreen();
});

test("disables the beer button after a beer", async () => {
  fakeServer.setResponse(`POST ${USER_PATH}/beers`, () =>
    fakeServer.setResponse(`GET ${USER_PATH}`, { ...PROFILE, hasBeerFromViewerToday: true }),
  );
  await renderProfile();

  await pressButton("Buy a beer");

  expect(await screen.findByRole("button", { name: "Beer sent" })).toBeDisabled();
});

test("opens the conversation with a friend", async () => {
  await renderProfile({ status: "friends" });

  await pressButton("Message");

  expect(await waitForNavigation("Conversation")).toEqual({ userId: PROFILE.user.id });
});

test("opens Sign-in instead of sending a guest's beer", async () => {
  await renderProfile({ user: null });

  await pressButton("Buy a beer");

  await waitForNavigation("SignIn");
  expect(fakeServer.getRequests(`POST ${USER_PATH}/beers`)).toEqual([]);
});

test("removes a tab's rows when another tab is selected", async () => {
  fakeServer.setResponse(`GET ${USER_PATH}/friends`, buildPage([buildUserSummary()]));
  await renderProfile();
  await pressControl("tab", "Friends");
  await screen.findByText("m0th");

  await pressControl("tab", "Gear");

  await screen.findByText("Glide Pro 2");
  expect(screen.queryByText("m0th")).not.toBeOnTheScreen();
});

test("lets the owner undo hiding a guestbook entry", async () => {
  const entry = await openEntryMenu({ user: buildCurrentUser({ id: PROFILE.user.id }) });
  const route = `PUT /guestbook-entries/${entry.id}/visibility`;
  fakeServer.setResponse(route, () =>
    fakeServer.setResponse(`GET ${USER_PATH}/guestbook-entries`, buildPage([])),
  );
  await pressButton("Hide from my guestbook");
  await screen.findByText("No entries yet");

  await fireEventAsync.press(await screen.findByText("Undo"));

  expect((await fakeServer.waitForRequest(route, 1)).body).toEqual({ isHidden: false });
});

test("offers a visitor only Report on another member's entry", async () => {
  await openEntryMenu();

  expect(await screen.findByRole("button", { name: "Report" })).toBeOnTheScreen();
  expect(screen.queryByText(/Hide from|Delete entry/)).not.toBeOnTheScreen();
});

test("opens a photo of the Photos tab", async () => {
  const photo = buildPhoto();
  fakeServer.setResponse(`GET ${USER_PATH}/photos`, buildPage([photo]));
  await renderProfile();

  await pressControl("tab", "Photos");
  await pressButton(photo.caption);

  expect(await waitForNavigation("Photo")).toEqual({ photoId: photo.id });
});

test("offers no shared history to a guest", async () => {
  await renderProfile({ user: null });

  await screen.findByText("Glide Pro 2");
  expect(screen.queryByText("Our history")).not.toBeOnTheScreen();
});

test("opens the ban form for a moderator", async () => {
  await renderProfile({ user: buildCurrentUser({ role: "moderator" }) });

  await pressButton("Profile options");
  await pressButton("Ban member");

  expect(await waitForNavigation("BanEditor")).toEqual({
    userId: PROFILE.user.id,
    username: PROFILE.user.username,
  });
});

test("offers no ban to a member", async () => {
  await renderProfile();

  await pressButton("Profile options");
  await screen.findByText("Share profile");

  expect(screen.queryByText("Ban member")).not.toBeOnTheScreen();
});
