import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { confirmAction } from "@shared/components";
import { showToast } from "@shared/feedback";
import { getErrorBody } from "@shared/http";
import { queryClient, useIdempotentMutation } from "@shared/query";
import { buildArticleKey } from "../services/articleQueryKeys";
import {
  createArticle,
  deleteArticle,
  fetchArticle,
  setArticlePublished,
  updateArticle,
} from "../services/articleRequests";

/** Home and search results show articles too. */
function invalidateArticles() {
  queryClient.invalidateQueries();
}

function storeArticle(article) {
  queryClient.setQueryData(buildArticleKey(article.id), article);
  showToast(article.isPublished ? "Published" : "Saved as a draft");
}

function confirmOverwrite() {
  return confirmAction({
    title: "Someone else changed this",
    message: "Saving now replaces their version with yours.",
    confirmLabel: "Save mine",
    cancelLabel: "Not yet",
  });
}

async function updateOrOverwrite(article, input) {
  try {
    return await updateArticle(article, input);
  } catch (error) {
    if (getErrorBody(error)?.code === "edit_conflict" && (await confirmOverwrite())) {
      return updateArticle(await fetchArticle(article.id), input);
    }
    throw error;
  }
}

/** Creates an article when `article` has no ID. */
export function useSaveArticle(article) {
  // The edit names the revision that filled the form, so that a refetch cannot hide a conflict.
  const [initialArticle] = useState(article);
  return useIdempotentMutation({
    mutationFn: (input, idempotencyKey) =>
      article.id ? updateOrOverwrite(initialArticle, input) : createArticle(input, idempotencyKey),
    onSuccess(savedArticle) {
      storeArticle(savedArticle);
      invalidateArticles();
    },
    meta: { isErrorShownInline: true },
  });
}

export function useSetPublished(article) {
  return useMutation({
    mutationFn: (isPublished) => setArticlePublished(article, isPublished),
    onSuccess: storeArticle,
    onSettled: invalidateArticles,
  });
}

export function useDeleteArticle() {
  return useMutation({ mutationFn: deleteArticle, onSuccess: invalidateArticles });
}
