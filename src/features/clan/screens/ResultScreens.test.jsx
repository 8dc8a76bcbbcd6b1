import { screen } from "@testing-library/react-native";
import { fakeServer, pressButton, renderScreen, typeText } from "@test";
import { buildChallenge } from "@test/builders/competition";
import { ResultReportScreen, RulingScreen } from "./ResultScreens";

async function renderForm(component, fields) {
  const challenge = buildChallenge(fields);
  fakeServer.setResponse(`GET /clan-challenges/${challenge.id}`, challenge);
  await renderScreen(component, { params: { challengeId: challenge.id } });
  return `/clan-challenges/${challenge.id}`;
}

test("keeps the scores when the screenshot is missing", async () => {
  const path = await renderForm(ResultReportScreen, { status: "accepted", report: undefined });
  fakeServer.setError(`PUT ${path}/report`, 422, { fields: { screenshotId: "Add a screenshot" } });

  await typeText("Map 1, Northpack, first half", "8");
  await pressButton("Send");

  expect(await screen.findByText("Add a screenshot")).toBeOnTheScreen();
  expect(screen.getByLabelText("Map 1, Northpack, first half")).toHaveDisplayValue("8");
});

test("a ruling starts from the reported result", async () => {
  const path = await renderForm(RulingScreen, { status: "disputed" });

  await typeText("Map 1, Ember Five, second half", "6");
  await pressButton("Record");

  const { body } = await fakeServer.waitForRequest(`PUT ${path}/ruling?revision=2`);
  expect(body).toMatchObject({ status: "finished", maps: [{ h1A: 8, h2B: 6 }] });
});
