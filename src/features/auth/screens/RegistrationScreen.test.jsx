import { screen } from "@testing-library/react-native";
import { fakeServer, pressButton, renderScreen } from "@test";
import { RegistrationScreen } from "./RegistrationScreen";

test("says that registration is unavailable without mail", async () => {
  fakeServer.setResponse("GET /account-options", { isMailAvailable: false });

  await renderScreen(RegistrationScreen, { user: null });

  expect(await screen.findByText("Registration is unavailable")).toBeOnTheScreen();
});

test("requires the terms to be accepted", async () => {
  await renderScreen(RegistrationScreen, { user: null });

  await pressButton("Continue");

  expect(await screen.findByText("Accept the terms to create an account")).toBeOnTheScreen();
});
