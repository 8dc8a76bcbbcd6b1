import { create, isCancel } from "axios";
import { getIsOffline, useConnectivityStore } from "./connectivityStore";
import { getErrorBody, isClientError, isSignInRequired } from "./requestErrors";

const REQUEST_TIMEOUT_MS = 15000;
const UUID_PATTERN = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export const httpClient = create({ timeout: REQUEST_TIMEOUT_MS });

let settings;

/** Must run before the first request. */
export function configureHttpClient({ apiUrl, crashReporter, getToken, onSessionExpired }) {
  httpClient.defaults.baseURL = apiUrl.replace(/\/$/, "");
  settings = { crashReporter, getToken, onSessionExpired };
}

/** Sends a GET request and returns the response body. */
export async function fetchJson(path, params, config) {
  const response = await httpClient.get(path, { params, ...config });
  return response.data;
}

/** Sends a write and returns the response body. Every create passes an idempotencyKey. */
export async function sendJson(method, path, body, idempotencyKey) {
  const headers = { "Idempotency-Key": idempotencyKey };
  const response = await httpClient.request({ method, url: path, data: body, headers });
  return response.data;
}

/** Returns an expo-image or expo-video source. Only the API's own addresses get the bearer token. */
export function buildMediaSource(uri) {
  const authorization = uri.startsWith(`${httpClient.defaults.baseURL}/`) && buildAuthorization();
  return authorization ? { uri, headers: { Authorization: authorization } } : { uri };
}

function buildAuthorization() {
  const token = settings.getToken();
  return token ? `Bearer ${token}` : undefined;
}

function setApiReachability(isApiReachable) {
  if (useConnectivityStore.getState().isApiReachable !== isApiReachable) {
    useConnectivityStore.setState({ isApiReachable });
  }
}

/** Reports a new Error, because the axios one holds the token, the parameters and the body. */
function reportFailure({ code, config, response }) {
  const route = `${config.method.toUpperCase()} ${config.url.split("?")[0].replace(UUID_PATTERN, "{id}")}`;
  settings.crashReporter.reportError(new Error(`${route} failed with ${response?.status ?? code}`));
}

function handleFailure(error) {
  if (!isClientError(error) && !getIsOffline()) {
    reportFailure(error);
  }
  // A 5xx without the API's error body comes from a proxy that cannot reach the API.
  setApiReachability(isClientError(error) || getErrorBody(error) !== undefined);
  const sentAuthorization = error.config.headers.get("Authorization");
  if (isSignInRequired(error) && sentAuthorization && sentAuthorization === buildAuthorization()) {
    settings.onSessionExpired();
  }
}

httpClient.interceptors.request.use((config) => {
  config.headers.set("Authorization", buildAuthorization());
  return config;
});

httpClient.interceptors.response.use(
  (response) => {
    setApiReachability(true);
    return response;
  },
  (error) => {
    if (!isCancel(error)) {
      handleFailure(error);
    }
    throw error;
  },
);
