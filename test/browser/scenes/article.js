const { executeSql } = require("../../realServer/client");

const getArticleId = (titleStart) =>
  executeSql("SELECT id FROM articles WHERE starts_with(title, :'titleStart')", { titleStart });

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
  { name: "review", routeName: "Article", path: () => `articles/${getArticleId("Featherline")}` },
  {
    name: "draft",
    routeName: "Article",
    path: () => `articles/${getArticleId("Spring League")}`,
    username: "nadequeen",
  },
  {
    name: "editor",
    routeName: "ArticleEditor",
    path: () => `article-editor?articleId=${getArticleId("Featherline")}`,
    username: "nadequeen",
  },
];
