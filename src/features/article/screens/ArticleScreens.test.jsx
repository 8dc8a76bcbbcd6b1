import { screen } from "@testing-library/react-native";
import {
  buildCurrentUser,
  buildImage,
  buildPage,
  fakeServer,
  pressButton,
  renderScreen,
  typeText,
  waitForNavigation,
} from "@test";
import { buildArticle } from "@test/builders/content";
import { ArticleEditorScreen } from "./ArticleEditorScreen";
import { ArticleListScreen } from "./ArticleListScreen";
import { ArticleScreen } from "./ArticleScreen";

const moderator = buildCurrentUser({ role: "moderator" });

beforeEach(() => {
  fakeServer.setResponse("GET /article-categories", { items: ["Hardware"] });
  fakeServer.setResponse("GET /comments", buildPage([]));
});

function renderArticle(component, article, user) {
  fakeServer.setResponse(`GET /articles/${article.id}`, article);
  return renderScreen(component, { params: { articleId: article.id }, user });
}

test("a review shows its score and opens", async () => {
  const review = buildArticle({ kind: "review", score: 92 });
  fakeServer.setResponse("GET /articles", buildPage([review]));
  await renderScreen(ArticleListScreen, { params: { kind: "review" }, user: null });
  await screen.findByLabelText("Score 92 out of 100");

  await pressButton(/Cup final/);

  expect(await waitForNavigation("Article")).toEqual({ articleId: review.id });
});

test("a category chip filters the list", async () => {
  fakeServer.setResponse("GET /articles", ({ params }) =>
    buildPage(params.category === "Hardware" ? [buildArticle({ title: "New mice" })] : []),
  );
  await renderScreen(ArticleListScreen);

  await pressButton("Hardware");

  expect(await screen.findByText("New mice")).toBeOnTheScreen();
});

test("a member has no editing controls", async () => {
  fakeServer.setResponse("GET /articles", buildPage([]));
  await renderScreen(ArticleListScreen);
  await screen.findByText("No news yet");

  expect(screen.queryByRole("button", { name: /Drafts|New article/ })).toBeNull();
});

test("a moderator lists the drafts", async () => {
  fakeServer.setResponse("GET /articles", buildPage([]));
  fakeServer.setResponse(
    "GET /article-drafts",
    buildPage([buildArticle({ title: "Embargoed", isPublished: false })]),
  );
  await renderScreen(ArticleListScreen, { user: moderator });

  await pressButton("Drafts");

  expect(await screen.findByText("Embargoed")).toBeOnTheScreen();
});

test("an article is shared as a deep link", async () => {
  const article = buildArticle();
  const { services } = await renderArticle(ArticleScreen, article, null);

  await pressButton("Share");

  expect(services.shareService.shareLink).toHaveBeenCalledWith({
    title: article.title,
    url: `homespawn://articles/${article.id}`,
  });
});

test("publishing from the preview keeps the draft's content", async () => {
  const draft = buildArticle({ isPublished: false, cover: buildImage() });
  const route = `PUT /articles/${draft.id}?revision=1`;
  fakeServer.setResponse(route, { ...draft, isPublished: true });
  await renderArticle(ArticleScreen, draft, moderator);

  await pressButton("Publish");

  await screen.findByText("Published");
  expect(fakeServer.getRequests(route)[0].body).toMatchObject({
    body: draft.body,
    coverId: draft.cover.id,
    isPublished: true,
  });
});

test("a new review is saved as a draft and opens as a preview", async () => {
  const draft = buildArticle({ isPublished: false });
  fakeServer.setResponse("POST /articles", draft);
  await renderScreen(ArticleEditorScreen, { params: { kind: "review" }, user: moderator });

  await typeText("Title", "Featherline S2");
  await pressButton("Hardware");
  await typeText("Score out of 100", "92");
  await typeText("Text", "Light and solid.");
  await pressButton("Save");

  expect(await waitForNavigation("Article")).toEqual({ articleId: draft.id });
  expect(fakeServer.getRequests("POST /articles")[0].body).toMatchObject({
    kind: "review",
    category: "Hardware",
    score: 92,
    isPublished: false,
  });
});

test("an edit replaces another moderator's version only after a confirmation", async () => {
  const article = buildArticle();
  const path = `/articles/${article.id}`;
  await renderArticle(ArticleEditorScreen, article, moderator);
  await typeText("Title", "My title");
  fakeServer.setResponse(`GET ${path}`, { ...article, revision: 2 });
  fakeServer.setError(`PUT ${path}?revision=1`, 422, { code: "edit_conflict", message: "Changed" });
  fakeServer.setResponse(`PUT ${path}?revision=2`, article);

  await pressButton("Publish");
  await pressButton("Save mine");

  await waitForNavigation("PreviousScreen");
  expect(fakeServer.getRequests(`PUT ${path}?revision=2`)[0].body.title).toBe("My title");
});
