import { fakeServer } from "@test/fakeServer";
import { buildMediaSource, configureHttpClient, fetchJson, httpClient } from "./httpClient";

const TOPIC_PATH = "/topics/0190b6f0-7c1a-7000-8000-000000000001";
const crashReporter = { reportError: jest.fn() };

beforeEach(() => {
  httpClient.defaults.adapter = fakeServer.handleRequest;
  configureHttpClient({
    apiUrl: "https://api.test",
    crashReporter,
    getToken: () => "secret-token",
  });
});

test("reports a server error with its route and without request data", async () => {
  fakeServer.setError(`GET ${TOPIC_PATH}`, 500);

  await expect(fetchJson(TOPIC_PATH, { q: "private term" })).rejects.toThrow();

  const [reportedError] = crashReporter.reportError.mock.lastCall;
  expect({ ...reportedError, message: reportedError.message }).toEqual({
    message: "GET /topics/{id} failed with 500",
  });
});

test("does not report a refusal", async () => {
  fakeServer.setError(`GET ${TOPIC_PATH}`, 404);

  await expect(fetchJson(TOPIC_PATH)).rejects.toThrow();

  expect(crashReporter.reportError).not.toHaveBeenCalled();
});

test("sends the token only with the API's own media", () => {
  expect(buildMediaSource("https://api.test/media/1").headers).toEqual({
    Authorization: "Bearer secret-token",
  });
  expect(buildMediaSource("https://api.test.example.org/1").headers).toBeUndefined();
});
