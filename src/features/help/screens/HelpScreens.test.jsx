import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import {
  buildCurrentUser,
  buildPage,
  fakeServer,
  pressButton,
  renderScreen,
  typeText,
  waitForNavigation,
} from "@test";
import { buildContactMessage, buildFaq } from "@test/builders/content";
import { ContactInboxScreen } from "./ContactInboxScreen";
import { ContactScreen } from "./ContactScreen";
import { FaqEditorScreen } from "./FaqEditorScreen";
import { HelpScreen } from "./HelpScreen";

const moderator = buildCurrentUser({ role: "moderator" });

async function sendGuestMessage() {
  await renderScreen(ContactScreen, { user: null });
  await typeText("Your email", "fox@example.org ");
  await typeText("Subject", "Old account");
  await typeText("Message", "I was oldfox.");
  await pressButton("Send");
}

test("opening an answer closes the previous one", async () => {
  fakeServer.setResponse(
    "GET /faqs",
    buildPage([buildFaq("Points?", "Predict matches."), buildFaq("Hats?", "In the shop.")]),
  );
  await renderScreen(HelpScreen, { user: null });
  await pressButton("Points?");
  await screen.findByText("Predict matches.");

  await pressButton("Hats?");

  expect(screen.getByText("In the shop.")).toBeOnTheScreen();
  expect(screen.queryByText("Predict matches.")).toBeNull();
});

test("a moderator moves a question", async () => {
  const faq = buildFaq("Points?", "Predict matches.");
  fakeServer.setResponse(`GET /faqs/${faq.id}`, faq);
  fakeServer.setResponse(`PUT /faqs/${faq.id}`, faq);
  await renderScreen(FaqEditorScreen, { params: { faqId: faq.id }, user: moderator });

  await typeText("Position in the list", "3");
  await pressButton("Save");

  await waitForNavigation("PreviousScreen");
  expect(fakeServer.getRequests(`PUT /faqs/${faq.id}`)[0].body).toEqual({
    title: faq.title,
    body: faq.body,
    position: 3,
  });
});

test("a guest sends the contact form", async () => {
  fakeServer.setResponse("POST /contact-messages", "");

  await sendGuestMessage();

  await waitForNavigation("PreviousScreen");
  expect(fakeServer.getRequests("POST /contact-messages")[0].body).toEqual({
    email: "fox@example.org",
    subject: "Old account",
    message: "I was oldfox.",
  });
});

test("a refused contact message keeps its text", async () => {
  fakeServer.setError("POST /contact-messages", 422, {
    message: "Email is not valid",
    fields: { email: "Email is not valid" },
  });

  await sendGuestMessage();

  expect(await screen.findByText("Email is not valid")).toBeOnTheScreen();
  expect(screen.getByLabelText("Message")).toHaveDisplayValue("I was oldfox.");
});

test("a reply's address and subject cannot add mail headers", async () => {
  fakeServer.setResponse(
    "GET /contact-messages",
    buildPage([buildContactMessage({ email: "a?cc=b@example.org", subject: "Q&A" })]),
  );
  await renderScreen(ContactInboxScreen, { user: moderator });

  await pressButton("Reply");

  expect(Linking.openURL).toHaveBeenCalledWith(
    "mailto:a%3Fcc%3Db@example.org?subject=Re%3A%20Q%26A",
  );
});

test("a resolved message leaves the open list", async () => {
  const message = buildContactMessage();
  fakeServer.setResponse("GET /contact-messages", ({ params }) =>
    buildPage(params.status === message.status ? [{ ...message }] : []),
  );
  fakeServer.setResponse(`PUT /contact-messages/${message.id}/status`, ({ body }) =>
    Object.assign(message, body),
  );
  await renderScreen(ContactInboxScreen, { user: moderator });

  await pressButton("Resolve");

  expect(await screen.findByText("All answered")).toBeOnTheScreen();
});
