import { screen } from "@testing-library/react-native";
import {
  fakeServer,
  pressButton,
  renderScreen,
  setNetworkConnected,
  typeText,
  waitForNavigation,
} from "@test";
import { ContactScreen } from "./ContactScreen";

async function sendGuestMessage() {
  await renderScreen(ContactScreen, { user: null });
  await typeText("Your email", "fox@example.org ");
  await typeText("Subject", "Old account");
  await typeText("Message", "I was oldfox.");
  await pressButton("Send");
}

test("sends a guest's message", async () => {
  fakeServer.setResponse("POST /contact-messages", "");

  await sendGuestMessage();

  await waitForNavigation("PreviousScreen");
  expect(fakeServer.getRequests("POST /contact-messages")[0].body).toEqual({
    email: "fox@example.org",
    subject: "Old account",
    message: "I was oldfox.",
  });
});

test("keeps the text of a refused message", async () => {
  fakeServer.setError("POST /contact-messages", 422, {
    message: "Email is not valid",
    fields: { email: "Email is not valid" },
  });

  await sendGuestMessage();

  expect(await screen.findByText("Email is not valid")).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("I was oldfox.");
});

test("disables Send when offline", async () => {
  await renderScreen(ContactScreen, { user: null });

  await setNetworkConnected(false);

  expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
});
