import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import { buildCurrentUser, buildPage, fakeServer, pressButton, renderScreen } from "@test";
import { buildContactMessage } from "@test/builders/content";
import { ContactInboxScreen } from "./ContactInboxScreen";

test("encodes a reply's address and subject, so that they add no mail header", async () => {
  fakeServer.setResponse(
    "GET /contact-messages",
    buildPage([buildContactMessage({ email: "a?cc=b@example.org", subject: "Q&A" })]),
  );
  await renderScreen(ContactInboxScreen, { user: buildCurrentUser({ role: "moderator" }) });

  await pressButton("Reply");

  expect(Linking.openURL).toHaveBeenCalledWith(
    "mailto:a%3Fcc%3Db@example.org?subject=Re%3A%20Q%26A",
  );
});

test("removes a resolved message from the open list", async () => {
  const message = buildContactMessage();
  fakeServer.setResponse("GET /contact-messages", ({ params }) =>
    buildPage(params.status === message.status ? [{ ...message }] : []),
  );
  fakeServer.setResponse(`PUT /contact-messages/${message.id}/status`, ({ body }) =>
    Object.assign(message, body),
  );
  await renderScreen(ContactInboxScreen, { user: buildCurrentUser({ role: "moderator" }) });

  await pressButton("Resolve");

  expect(await screen.findByText("All answered")).toBeOnTheScreen();
});
