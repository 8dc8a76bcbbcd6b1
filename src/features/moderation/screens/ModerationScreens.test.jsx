import { screen } from "@testing-library/react-native";
import {
  buildCurrentUser,
  buildPage,
  buildParagraph,
  buildUserSummary,
  fakeServer,
  pressButton,
  pressControl,
  renderScreen,
  typeText,
  waitForNavigation,
} from "@test";
import { BanEditorScreen } from "./BanEditorScreen";
import { BlockedTermsScreen } from "./BlockedTermsScreen";
import { ModerationQueueScreen } from "./ModerationQueueScreen";
import { ReportScreen } from "./ReportScreen";
import { StaffScreen } from "./StaffScreen";

const TARGET = { targetType: "comment", targetId: "comment-1" };
const renderAsModerator = (component, params) =>
  renderScreen(component, { params, user: buildCurrentUser({ role: "moderator" }) });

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
  return renderAsModerator(ModerationQueueScreen);
}

test("sends the chosen reason and closes the report sheet", async () => {
  fakeServer.setResponse("POST /reports", {});
  await renderScreen(ReportScreen, { params: TARGET });

  await pressButton("Spam or advertising");

  await waitForNavigation("PreviousScreen");
  expect(fakeServer.getRequests("POST /reports")[0].body).toEqual({
    ...TARGET,
    reason: "Spam or advertising",
  });
});

test("does not offer hiding to a member", async () => {
  await renderScreen(ReportScreen, { params: TARGET });

  await screen.findByText("Report this comment");
  expect(screen.queryByText("Hide it now")).not.toBeOnTheScreen();
});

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

test("sends a permanent ban without an end", async () => {
  await renderAsModerator(BanEditorScreen, { userId: "user-1" });
  await typeText("Reason", "Selling cheats");
  await pressControl("radio", "Permanent");

  await pressButton("Ban");

  expect((await fakeServer.waitForRequest("PUT /users/user-1/ban")).body).toEqual({
    reason: "Selling cheats",
  });
});

test("sends only the changed blocked terms", async () => {
  fakeServer.setResponse("GET /blocked-terms", { terms: ["aimbot", "hack"] });
  await renderAsModerator(BlockedTermsScreen);
  await typeText("One word or phrase per line", "aimbot\n\nfree skins");

  await pressButton("Save");

  expect((await fakeServer.waitForRequest("PUT /blocked-terms")).body).toEqual({
    addedTerms: ["free skins"],
    removedTerms: ["hack"],
  });
});

test("shows no staff tools to a member", async () => {
  await renderScreen(StaffScreen);

  expect(screen.getByText("For moderators")).toBeOnTheScreen();
});
