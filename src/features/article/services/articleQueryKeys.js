const ARTICLE_KEY = ["article"];

export const buildArticleListKey = (kind, filter) => [...ARTICLE_KEY, "list", kind, filter];
export const buildCategoryListKey = (kind) => [...ARTICLE_KEY, "categories", kind];
export const buildArticleKey = (articleId) => [...ARTICLE_KEY, "detail", articleId];
export const buildEditedArticleKey = (articleId) => [...ARTICLE_KEY, "edited", articleId];
