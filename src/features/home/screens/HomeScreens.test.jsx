import { screen } from "@testing-library/react-native";
import {
  buildCurrentUser,
  fakeServer,
  pressButton,
  renderScreen,
  waitForCachedText,
  waitForNavigation,
} from "@test";
import { HomeFeedScreen } from "./HomeFeedScreen";
import { MenuScreen } from "./MenuScreen";

const EMPTY_FEED = {
  liveMatches: [],
  topNews: [],
  activeTopics: [],
  upcomingTournaments: [],
  anniversaryTopics: [],
};
const OLD_TOPIC = { id: "topic-1", title: "Steam is required?", year: 2004, replyCount: 2 };

function renderFeed(sections, options) {
  fakeServer.setResponse("GET /home", { ...EMPTY_FEED, ...sections });
  return renderScreen(HomeFeedScreen, options);
}

test("shows the empty state for an empty community", async () => {
  await renderFeed();

  expect(await screen.findByText("Nobody has spawned yet")).toBeOnTheScreen();
});

test("offers ways to start when there is little content", async () => {
  await renderFeed({ anniversaryTopics: [OLD_TOPIC] });

  await pressButton(/Host a 5v5/);

  await waitForNavigation("LobbyHub");
});

test("leads a moderator of an empty community to the forum's sections", async () => {
  await renderFeed({}, { user: buildCurrentUser({ role: "moderator" }) });

  await pressButton("Set up the forum’s sections");

  await waitForNavigation("SectionAdmin");
});

test("leaves out a section without items", async () => {
  await renderFeed({ anniversaryTopics: [OLD_TOPIC] });

  await screen.findByText("On this day");
  expect(screen.queryByText("Live matches")).not.toBeOnTheScreen();
});

test("opens an anniversary topic at its first post", async () => {
  await renderFeed({ anniversaryTopics: [OLD_TOPIC] });

  await pressButton(OLD_TOPIC.title);

  expect(await waitForNavigation("Thread")).toEqual({ topicId: "topic-1", postNumber: 1 });
});

test("shows the stored feed before the server answers", async () => {
  await renderFeed({ anniversaryTopics: [OLD_TOPIC] });
  await waitForCachedText(OLD_TOPIC.id);
  fakeServer.setResponse("GET /home", () => new Promise(() => {}));

  await renderScreen(HomeFeedScreen);

  expect(await screen.findByText(OLD_TOPIC.title)).toBeOnTheScreen();
});

test("shows the server's counts in the menu", async () => {
  fakeServer.setResponse("GET /menu-counts", { liveMatchCount: 3 });

  await renderScreen(MenuScreen);

  expect(await screen.findByText("3 live now")).toBeOnTheScreen();
});
