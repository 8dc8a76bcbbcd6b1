import { experimental_createQueryPersister as createQueryPersister } from "@tanstack/query-persist-client-core";
import { MutationCache, QueryClient } from "@tanstack/react-query";
import Constants from "expo-constants";
import { showErrorToast } from "../feedback";
import { formatRequestError, isClientError } from "../http";
import { getCurrentUser } from "../session/sessionStore";
import { CACHE_KEY_PREFIX, createCacheStorage } from "./cacheStorage";

const STALE_TIME_MS = 30_000;
const MAX_PERSISTED_AGE_MS = 30 * 24 * 60 * 60 * 1000;
// A restored list refetches each of its pages in turn.
const MAX_PERSISTED_PAGE_COUNT = 2;

const cacheStorage = createCacheStorage();

/** A query opts out of persistence with `meta: { isPersisted: false }`. */
const isPersisted = (query) => query.meta?.isPersisted !== false;

/** An entry that is written while a session ends can then never be restored for another user. */
const addUserId = (key) => `${key}-${getCurrentUser()?.id ?? "guest"}`;

function serializeQuery(persistedQuery) {
  const { data } = persistedQuery.state;
  if (!data?.pageParams) {
    return JSON.stringify(persistedQuery);
  }
  const firstPages = {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
  return JSON.stringify({
    ...persistedQuery,
    state: { ...persistedQuery.state, data: firstPages },
  });
}

const persister = createQueryPersister({
  storage: {
    getItem: (key) => cacheStorage.getItem(addUserId(key)),
    setItem: (key, value) => cacheStorage.setItem(addUserId(key), value),
    removeItem: (key) => cacheStorage.removeItem(addUserId(key)),
  },
  prefix: CACHE_KEY_PREFIX,
  buster: Constants.expoConfig?.version,
  maxAge: MAX_PERSISTED_AGE_MS,
  refetchOnRestore: "always",
  serialize: serializeQuery,
  filters: { predicate: isPersisted },
});

/** A mutation whose screen shows the error itself sets `meta: { isErrorShownInline: true }`. */
function showMutationError(error, variables, context, mutation) {
  if (!mutation.meta?.isErrorShownInline) {
    showErrorToast(formatRequestError(error));
  }
}

function createQueryClient() {
  const client = new QueryClient({
    mutationCache: new MutationCache({ onError: showMutationError }),
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && !isClientError(error),
        persister: persister.persisterFn,
      },
      // A write fails at once when offline. It is never queued to be sent later.
      mutations: { networkMode: "always" },
    },
  });
  // The persister stores fetched data only. This also stores what setQueryData writes.
  client.getQueryCache().subscribe(({ action, query }) => {
    if (action?.manual && isPersisted(query)) {
      persister.persistQuery(query);
    }
  });
  return client;
}

export const queryClient = createQueryClient();

/** Discards all cached data after the user has changed. Mounted queries start again. */
export function clearQueryCache() {
  queryClient.getMutationCache().clear();
  queryClient.resetQueries();
  return cacheStorage.clear();
}
