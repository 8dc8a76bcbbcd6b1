import { useQuery } from "@tanstack/react-query";
import { FORM_QUERY_OPTIONS } from "@shared/forms";
import { usePaginatedQuery } from "@shared/query";
import {
  buildArticleKey,
  buildArticleListKey,
  buildCategoryListKey,
  buildEditedArticleKey,
} from "../services/articleQueryKeys";
import { fetchArticle, fetchArticlePage, fetchCategories } from "../services/articleRequests";

/** @param {{ category?: string, isDraft?: boolean }} filter */
export function useArticleList(kind, filter) {
  return usePaginatedQuery({
    queryKey: buildArticleListKey(kind, filter),
    fetchPage: (after) => fetchArticlePage(kind, filter, after),
  });
}

/** @returns {string[]} Empty until the categories are loaded. */
export function useCategories(kind) {
  const { data } = useQuery({
    queryKey: buildCategoryListKey(kind),
    queryFn: () => fetchCategories(kind),
  });
  return data?.items ?? [];
}

export function useArticle(articleId) {
  return useQuery({ queryKey: buildArticleKey(articleId), queryFn: () => fetchArticle(articleId) });
}

export function useEditedArticle(articleId) {
  return useQuery({
    queryKey: buildEditedArticleKey(articleId),
    queryFn: () => fetchArticle(articleId),
    ...FORM_QUERY_OPTIONS,
  });
}
