import { fakeServer, pressButton, renderScreen, typeText, waitForNavigation } from "@test";
import { buildComment } from "@test/builders/comment";
import { CommentEditorScreen } from "./CommentEditorScreen";

test("saves the edited body", async () => {
  const comment = buildComment();
  fakeServer.setResponse(`GET /comments/${comment.id}`, comment);
  fakeServer.setResponse(`PUT /comments/${comment.id}`, comment);
  await renderScreen(CommentEditorScreen, { params: { commentId: comment.id } });

  await typeText("Comment", "Rush B");
  await pressButton("Save");

  await waitForNavigation("PreviousScreen");
  expect(fakeServer.getRequests(`PUT /comments/${comment.id}`)[0].body).toEqual({ body: "Rush B" });
});
