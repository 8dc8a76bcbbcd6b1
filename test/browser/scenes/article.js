const { buildPath } = require("../scenePaths");

const REVIEW_ROWS = "articles WHERE title LIKE 'Featherline%'";

module.exports = [
  { name: "news", routeName: "ArticleList", path: "articles?kind=news" },
  {
    name: "news-selected",
    routeName: "ArticleList",
    path: "articles?kind=news",
    interact: (page) => page.getByRole("button", { name: "Winter Cup final sells out" }).click(),
  },
  { name: "reviews", routeName: "ArticleList", path: "articles?kind=review" },
  { name: "guides", routeName: "ArticleList", path: "articles?kind=guide", username: "nadequeen" },
  { name: "review", routeName: "Article", path: buildPath("articles/:id", REVIEW_ROWS) },
  {
    name: "draft",
    routeName: "Article",
    path: buildPath("articles/:id", "articles WHERE title LIKE 'Spring League%'"),
    username: "nadequeen",
  },
  {
    name: "editor",
    routeName: "ArticleEditor",
    path: buildPath("article-editor?articleId=:id", REVIEW_ROWS),
    username: "nadequeen",
  },
];
