import {
  buildCurrentUser,
  buildPage,
  buildParagraph,
  buildUserSummary,
  fakeServer,
  pressButton,
  renderScreen,
  waitForNavigation,
} from "@test";
import { ModerationQueueScreen } from "./ModerationQueueScreen";

const TARGET = { targetType: "comment", targetId: "comment-1" };

function renderQueue() {
  const content = {
    author: buildUserSummary(),
    title: "",
    bodyNodes: [buildParagraph("Cheap skins")],
    images: [],
    hidden: false,
    contextType: "match",
    contextId: "match-1",
  };
  fakeServer.setResponse(
    "GET /moderation-cases",
    buildPage([{ ...TARGET, openReportCount: 2, latestReports: [], content }]),
  );
  return renderScreen(ModerationQueueScreen, { user: buildCurrentUser({ role: "moderator" }) });
}

test("hides reported content from the queue", async () => {
  await renderQueue();

  await pressButton("Hide");

  expect((await fakeServer.waitForRequest("POST /moderation-decisions")).body).toEqual({
    ...TARGET,
    decision: "hide",
  });
});

test("opens the page of a reported comment", async () => {
  await renderQueue();

  await pressButton("Open the match");

  expect(await waitForNavigation("Match")).toEqual({ matchId: "match-1" });
});
