import { useMutation, useQuery } from "@tanstack/react-query";
import { fetchJson, sendJson } from "../http";
import { usePaginatedQuery } from "./pagination";
import { queryClient } from "./queryClient";
import { useIdempotentMutation } from "./useIdempotentMutation";

/**
 * @typedef {object} Resource A collection with GET and POST at `path`, and GET, PUT and DELETE at `path/{id}`.
 * @property {string} path
 * @property {unknown[]} rootKey The feature's root query key, which each write invalidates.
 */

/** @param {Resource} resource */
export function useResourceList({ path, rootKey }, params, options) {
  return usePaginatedQuery({
    queryKey: [...rootKey, path, "list", params],
    fetchPage: (after, signal) => fetchJson(path, { ...params, after }, { signal }),
    ...options,
  });
}

/** @param {Resource} resource */
export function useResourceRow({ path, rootKey }, rowId, options) {
  return useQuery({
    queryKey: [...rootKey, path, "row", rowId],
    queryFn: () => fetchJson(`${path}/${rowId}`),
    ...options,
  });
}

/**
 * Updates rowId, or creates a row without it.
 *
 * @param {Resource} resource
 */
export function useSaveResourceRow({ path, rootKey }, rowId) {
  return useIdempotentMutation({
    mutationFn: (input, idempotencyKey) =>
      rowId
        ? sendJson("PUT", `${path}/${rowId}`, input)
        : sendJson("POST", path, input, idempotencyKey),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: rootKey }),
    meta: { isErrorShownInline: true },
  });
}

/**
 * onDeleted runs before the refetch, so that a screen can close before its row is reported missing.
 *
 * @param {Resource} resource
 */
export function useDeleteResourceRow({ path, rootKey }, onDeleted) {
  return useMutation({
    mutationFn: (rowId) => sendJson("DELETE", `${path}/${rowId}`),
    onSuccess: () => {
      onDeleted?.();
      return queryClient.invalidateQueries({ queryKey: rootKey });
    },
  });
}
