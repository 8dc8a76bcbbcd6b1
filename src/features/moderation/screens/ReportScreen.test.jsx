import { screen } from "@testing-library/react-native";
import { fakeServer, pressButton, renderScreen, waitForNavigation } from "@test";
import { ReportScreen } from "./ReportScreen";

const TARGET = { targetType: "comment", targetId: "comment-1" };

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
