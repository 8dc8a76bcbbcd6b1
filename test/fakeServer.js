import { waitFor } from "@testing-library/react-native";
import { AxiosError } from "axios";

const handlersByRoute = new Map();
const requests = [];

afterEach(() => {
  handlersByRoute.clear();
  requests.length = 0;
});

/**
 * An in-memory API that answers with what a test sets, and repeats no rule of the real server.
 * A route is a method and a literal path, such as `GET /topics`. An unset route answers 404.
 */
export const fakeServer = {
  /** body may be a function, also an async one, of the request `{ params, body, headers }`. */
  setResponse(route, body) {
    handlersByRoute.set(route, async (request) => ({
      status: 200,
      data: typeof body === "function" ? await body(request) : body,
    }));
  },

  setError(route, status, errorBody) {
    handlersByRoute.set(route, async () => ({
      status,
      data: { code: "test_error", ...errorBody },
    }));
  },

  /** The request arrives, and its response is lost. */
  setNetworkError(route) {
    handlersByRoute.set(route, async () => undefined);
  },

  getRequests(route) {
    return requests.filter((request) => request.route === route);
  },

  /** Waits for the request of route at index, and returns it. */
  async waitForRequest(route, index = 0) {
    await waitFor(() => expect(fakeServer.getRequests(route).length).toBeGreaterThan(index));
    return fakeServer.getRequests(route)[index];
  },

  /** The axios adapter. */
  async handleRequest(config) {
    const route = `${config.method.toUpperCase()} ${config.url}`;
    const body = typeof config.data === "string" ? JSON.parse(config.data) : config.data;
    const request = { route, params: config.params ?? {}, body, headers: config.headers.toJSON() };
    requests.push(request);

    const notFound = {
      status: 404,
      data: { code: "route_not_found", message: `No response is set for ${route}` },
    };
    const response = handlersByRoute.has(route)
      ? await handlersByRoute.get(route)(request)
      : notFound;
    if (!response) {
      throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
    }
    if (response.status >= 400) {
      throw new AxiosError(
        `Status ${response.status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return { ...response, config };
  },
};
