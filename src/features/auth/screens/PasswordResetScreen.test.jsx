import { waitFor } from "@testing-library/react-native";
import { buildCurrentUser, fakeServer, pressButton, renderScreen, typeText } from "@test";
import { PasswordResetScreen } from "./PasswordResetScreen";

const CONFIRMATION_ROUTE = "POST /password-resets/confirmation";

async function submitReset(firstButtonName) {
  const { services } = await renderScreen(PasswordResetScreen, { user: null });
  await typeText("Username", "oldfox");
  await pressButton(firstButtonName);
  await typeText("8-digit code", "12345678");
  await typeText("New password", "wallbang2027");
  await pressButton("Confirm");
  return services;
}

test("signs in after a reset with a mailed code", async () => {
  fakeServer.setResponse("POST /password-resets");
  fakeServer.setResponse(CONFIRMATION_ROUTE, { token: "new-token", user: buildCurrentUser() });

  const { tokenStorage } = await submitReset("Send code");

  await waitFor(async () => expect(await tokenStorage.getToken()).toBe("new-token"));
});

test("requests no mail for a code from the staff", async () => {
  await submitReset("I have a code");

  const { body } = await fakeServer.waitForRequest(CONFIRMATION_ROUTE);
  expect(body).toMatchObject({ username: "oldfox", code: "12345678", newPassword: "wallbang2027" });
  expect(fakeServer.getRequests("POST /password-resets")).toEqual([]);
});
