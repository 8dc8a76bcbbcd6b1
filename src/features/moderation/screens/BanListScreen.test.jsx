import { screen } from "@testing-library/react-native";
import {
  buildCurrentUser,
  buildPage,
  buildUserSummary,
  fakeServer,
  pressButton,
  renderScreen,
} from "@test";
import { BanListScreen } from "./BanListScreen";

test("asks before lifting a ban", async () => {
  const user = buildUserSummary({ username: "smokey" });
  fakeServer.setResponse("GET /bans", buildPage([{ user, reason: "Spam" }]));
  await renderScreen(BanListScreen, { user: buildCurrentUser({ role: "moderator" }) });

  await pressButton("Lift ban");

  expect(await screen.findByText("Let smokey back in?")).toBeOnTheScreen();
  expect(fakeServer.getRequests(`DELETE /users/${user.id}/ban`)).toEqual([]);
});
