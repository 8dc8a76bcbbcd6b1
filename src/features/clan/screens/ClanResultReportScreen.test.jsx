import { screen } from "@testing-library/react-native";
import { fakeServer, pressButton, renderScreen, typeText } from "@test";
import { buildChallenge } from "@test/builders/clan";
import { ClanResultReportScreen } from "./ClanResultReportScreen";

test("keeps the scores when the screenshot is missing", async () => {
  const challenge = buildChallenge({ status: "accepted", report: undefined });
  const path = `/clan-challenges/${challenge.id}`;
  fakeServer.setResponse(`GET ${path}`, challenge);
  await renderScreen(ClanResultReportScreen, { params: { challengeId: challenge.id } });
  fakeServer.setError(`PUT ${path}/report`, 422, { fields: { screenshotId: "Add a screenshot" } });

  await typeText("Map 1, Northpack, first half", "8");
  await pressButton("Send");

  expect(await screen.findByText("Add a screenshot")).toBeOnTheScreen();
  expect(screen.getByLabelText("Map 1, Northpack, first half")).toHaveDisplayValue("8");
});
