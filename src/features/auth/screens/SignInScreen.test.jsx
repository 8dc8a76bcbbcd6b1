import { screen } from "@testing-library/react-native";
import {
  buildCurrentUser,
  fakeServer,
  pressButton,
  renderScreen,
  typeText,
  waitForNavigation,
} from "@test";
import { SignInScreen } from "./SignInScreen";

async function submitCredentials() {
  const { services } = await renderScreen(SignInScreen, { user: null });
  await typeText("Username", "oldfox");
  await typeText("Password", "headshot2002");
  await pressButton("Sign in");
  return services;
}

test("stores the token after signing in", async () => {
  fakeServer.setResponse("POST /auth/login", { token: "new-token", user: buildCurrentUser() });

  const { tokenStorage } = await submitCredentials();

  await waitForNavigation("PreviousScreen");
  expect(await tokenStorage.getToken()).toBe("new-token");
});

test("shows the message for wrong credentials", async () => {
  fakeServer.setError("POST /auth/login", 401, { message: "Wrong username or password" });

  await submitCredentials();

  expect(await screen.findByText("Wrong username or password")).toBeOnTheScreen();
});

test("disables Sign in while the account is locked", async () => {
  fakeServer.setError("POST /auth/login", 429, {
    message: "Too many failed attempts",
    retryAfter: 60,
  });

  await submitCredentials();

  expect(await screen.findByRole("button", { name: /Try again in \d+ s/ })).toBeDisabled();
});

test("sends no request without a username", async () => {
  await renderScreen(SignInScreen, { user: null });

  await pressButton("Sign in");

  expect(await screen.findByText("Enter your username")).toBeOnTheScreen();
  expect(fakeServer.getRequests("POST /auth/login")).toEqual([]);
});
