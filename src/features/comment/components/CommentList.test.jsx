import { screen } from "@testing-library/react-native";
import { Typography } from "@shared/components";
import {
  buildCurrentUser,
  buildPage,
  buildUserSummary,
  fakeServer,
  pressButton,
  renderScreen,
  typeText,
  waitForNavigation,
} from "@test";
import { buildComment } from "@test/builders/comment";
import { CommentList } from "./CommentList";

function CommentedScreen() {
  return (
    <CommentList
      targetType="match"
      targetId="match-1"
      header={<Typography>Grand final</Typography>}
    />
  );
}

function renderComments(comments) {
  fakeServer.setResponse("GET /comments", () => buildPage([...comments]));
  return renderScreen(CommentedScreen);
}

test("keeps the header when the comments fail to load", async () => {
  fakeServer.setError("GET /comments", 404, { message: "This is no longer available" });

  await renderScreen(CommentedScreen);

  expect(await screen.findByText("This is no longer available")).toBeOnTheScreen();
  expect(screen.getByText("Grand final")).toBeOnTheScreen();
});

test("lists a sent comment and empties the input", async () => {
  const comments = [];
  fakeServer.setResponse("POST /comments", ({ body }) => {
    comments.push(buildComment(body));
    return comments[0];
  });
  await renderComments(comments);

  await typeText("Your comment", "What a clutch");
  await pressButton("Send comment");

  expect(await screen.findByText("What a clutch")).toBeOnTheScreen();
  expect(screen.getByLabelText("Your comment")).toHaveDisplayValue("");
});

test("keeps the text of a refused comment", async () => {
  fakeServer.setError("POST /comments", 422, { message: "Post is empty" });
  await renderComments([]);

  await typeText("Your comment", "<b></b>");
  await pressButton("Send comment");

  expect(await screen.findByText("Post is empty")).toBeOnTheScreen();
  expect(screen.getByLabelText("Your comment")).toHaveDisplayValue("<b></b>");
});

test("reports another member's comment", async () => {
  const comment = buildComment();
  await renderComments([comment]);

  await pressButton(/Actions for the comment/);
  await pressButton("Report");

  expect(await waitForNavigation("Report")).toEqual({
    targetType: "comment",
    targetId: comment.id,
  });
});

test("deletes an own comment after confirmation", async () => {
  const comments = [
    buildComment({ targetId: "match-1", author: buildUserSummary({ id: buildCurrentUser().id }) }),
  ];
  fakeServer.setResponse(`DELETE /comments/${comments[0].id}`, () => comments.pop());
  await renderComments(comments);

  await pressButton(/Actions for the comment/);
  await pressButton("Delete comment");
  await pressButton("Delete");

  expect(await screen.findByText("No comments yet")).toBeOnTheScreen();
});
