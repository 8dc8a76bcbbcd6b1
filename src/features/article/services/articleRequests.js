import { fetchJson, sendJson } from "@shared/http";
/** @import * as Api from "@shared/http/schema" */

/** @returns {Promise<Api.ArticlePage>} */
export function fetchArticlePage(kind, { category, isDraft }, after) {
  return fetchJson(isDraft ? "/article-drafts" : "/articles", { kind, category, after });
}

/** @returns {Promise<Api.ArticleCategoryList>} */
export function fetchCategories(kind) {
  return fetchJson("/article-categories", { kind });
}

/** @returns {Promise<Api.Article>} */
export function fetchArticle(articleId) {
  return fetchJson(`/articles/${articleId}`);
}

/**
 * @param {Api.ArticleInput} input
 * @returns {Promise<Api.Article>}
 */
export function createArticle(input, idempotencyKey) {
  return sendJson("POST", "/articles", input, idempotencyKey);
}

/**
 * The server refuses the edit with the code edit_conflict unless revision is the current one.
 *
 * @returns {Promise<Api.Article>}
 */
export function updateArticle({ id, revision }, input) {
  return sendJson("PUT", `/articles/${id}?revision=${revision}`, input);
}

/** @param {Api.Article} article */
export function setArticlePublished(article, isPublished) {
  const { kind, title, summary, category, body, score, cover } = article;
  const content = { kind, title, summary, category, body, score, coverId: cover?.id };
  return updateArticle(article, { ...content, isPublished });
}

export function deleteArticle(articleId) {
  return sendJson("DELETE", `/articles/${articleId}`);
}
