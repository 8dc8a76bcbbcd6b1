import {
  buildCurrentUser,
  fakeServer,
  pressButton,
  renderScreen,
  typeText,
  waitForNavigation,
} from "@test";
import { buildFaq } from "@test/builders/content";
import { FaqEditorScreen } from "./FaqEditorScreen";

test("sends a question's new position", async () => {
  const faq = buildFaq("Points?", "Predict matches.");
  fakeServer.setResponse(`GET /faqs/${faq.id}`, faq);
  fakeServer.setResponse(`PUT /faqs/${faq.id}`, faq);
  await renderScreen(FaqEditorScreen, {
    params: { faqId: faq.id },
    user: buildCurrentUser({ role: "moderator" }),
  });

  await typeText("Position in the list", "3");
  await pressButton("Save");

  await waitForNavigation("PreviousScreen");
  expect(fakeServer.getRequests(`PUT /faqs/${faq.id}`)[0].body).toEqual({
    title: faq.title,
    body: faq.body,
    position: 3,
  });
});
