import {
  buildCurrentUser,
  buildPage,
  buildUserSummary,
  fakeServer,
  pressButton,
  renderScreen,
  waitForNavigation,
} from "@test";
import { AuditLogScreen } from "./AuditLogScreen";

test("opens the profile that a ban names", async () => {
  const entry = {
    id: "entry-1",
    moderator: buildUserSummary(),
    operationId: "banUser",
    path: "/users/user-1/ban",
    details: { reason: "Spam" },
    createdAt: "2026-03-01T12:00:00Z",
  };
  fakeServer.setResponse("GET /audit-entries", buildPage([entry]));
  await renderScreen(AuditLogScreen, { user: buildCurrentUser({ role: "moderator" }) });

  await pressButton("Open the profile");

  expect(await waitForNavigation("UserDetail")).toEqual({ userId: "user-1" });
});
