import { fakeServer, pressButton, renderScreen, waitForNavigation } from "@test";
import { SessionListScreen } from "./SessionListScreen";

test("offers Sign-in to a guest who follows a link to the list", async () => {
  fakeServer.setError("GET /me/sessions", 401, { code: "sign_in_required" });
  await renderScreen(SessionListScreen, { user: null });

  await pressButton("Sign in");

  await waitForNavigation("SignIn");
});
