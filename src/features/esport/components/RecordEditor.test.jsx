import { screen } from "@testing-library/react-native";
import { fakeServer, pressButton, renderScreen, typeText } from "@test";
import { buildTeam } from "@test/builders/esport";
import { TeamEditorScreen } from "../screens/TeamEditorScreen";

async function saveOverAnotherEdit() {
  const team = buildTeam({ id: "team-1" });
  fakeServer.setResponse("GET /teams/team-1", { team });
  fakeServer.setError("PUT /teams/team-1?revision=1", 422, {
    code: "edit_conflict",
    message: "Changed in the meantime",
  });
  await renderScreen(TeamEditorScreen, { params: { teamId: team.id } });
  await typeText("Name", "Own name");
  fakeServer.setResponse("GET /teams/team-1", {
    team: { ...team, name: "Other name", revision: 2 },
  });
  await pressButton("Save");
}

test("keeps the typed values after a conflict", async () => {
  await saveOverAnotherEdit();

  await pressButton("Not yet");

  expect(await screen.findByText("Changed in the meantime")).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Own name");
});

test("loads the other moderator's version on request", async () => {
  await saveOverAnotherEdit();

  await pressButton("Load latest");

  expect(await screen.findByDisplayValue("Other name")).toBeOnTheScreen();
});
