export { checkApiReachability, startConnectivityMonitor } from "./connectivityMonitor";
export { getIsOffline, useIsOffline } from "./connectivityStore";
export {
  buildMediaSource,
  configureHttpClient,
  fetchJson,
  httpClient,
  sendJson,
} from "./httpClient";
export { createIdempotencyKey } from "./idempotency";
export { formatRequestError, getErrorBody, isClientError, isSignInRequired } from "./requestErrors";
