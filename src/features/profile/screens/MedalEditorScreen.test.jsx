import { act } from "@testing-library/react-native";
import { buildPage, fakeServer, pressButton, renderScreen, typeText } from "@test";
import { invalidateProfileQueries } from "../services/profileCache";
import { MedalEditorScreen } from "./MedalEditorScreen";

test("saves a name that was typed before the medals were refetched", async () => {
  const medal = { name: "Champion", description: "Won the cup", iconId: "icon-1" };
  fakeServer.setResponse("GET /medals", buildPage([{ ...medal, id: "medal-1" }]));
  await renderScreen(MedalEditorScreen, { params: { medalId: "medal-1" } });
  await typeText("Name", "Winner");

  await act(invalidateProfileQueries);
  await pressButton("Save");

  const { body } = await fakeServer.waitForRequest("PUT /medals/medal-1");
  expect(body).toEqual({ ...medal, name: "Winner" });
});
