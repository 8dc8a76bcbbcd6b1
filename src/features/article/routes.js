import { SLIDE_UP_OPTIONS } from "@shared/navigation";
import { ArticleEditorScreen } from "./screens/ArticleEditorScreen";
import { ArticleListScreen } from "./screens/ArticleListScreen";
import { ArticleScreen } from "./screens/ArticleScreen";

export const articleRoutes = [
  { name: "ArticleList", component: ArticleListScreen, path: "articles", tab: "HomeTab" },
  { name: "Article", component: ArticleScreen, path: "articles/:articleId" },
  {
    name: "ArticleEditor",
    component: ArticleEditorScreen,
    path: "article-editor",
    options: SLIDE_UP_OPTIONS,
  },
];
