import { screen } from "@testing-library/react-native";
import { httpClient } from "@shared/http";
import {
  buildCurrentUser,
  buildPage,
  fakeServer,
  generateId,
  pressButton,
  pressControl,
  renderScreen,
  typeText,
  waitForNavigation,
} from "@test";
import { buildSearchResult } from "@test/builders/content";
import { GlobalSearchScreen } from "./GlobalSearchScreen";

const SEARCH_ROUTE = "GET /search";
const result = buildSearchResult("Best LAN memory", { topicId: generateId(), postNumber: 31 });
const section = { id: generateId(), title: "The lounge" };

const typeQuery = (text) => typeText("Search Homespawn", text);
const getLastParams = () => fakeServer.getRequests(SEARCH_ROUTE).at(-1).params;

/** Each call signs in a new user, who has no recent searches. */
function renderSearch() {
  fakeServer.setResponse(SEARCH_ROUTE, buildPage([result]));
  fakeServer.setResponse("GET /sections", buildPage([section]));
  return renderScreen(GlobalSearchScreen, { user: buildCurrentUser({ id: generateId() }) });
}

async function renderWithRecentSearch(query) {
  await renderSearch();
  await typeQuery(query);
  await pressButton(/Best LAN memory/);
  await pressButton("Clear search");
}

async function searchWithSectionAndYear() {
  await renderSearch();
  await typeQuery("lan");
  await pressButton("Section");
  await pressControl("radio", section.title);
  await pressButton("Year");
  await pressControl("radio", "2004");
  await screen.findByText(result.title);
}

test("one character is not searched", async () => {
  await renderSearch();
  await typeQuery("lan");
  await screen.findByText(result.title);

  await typeQuery("l ");

  expect(screen.getByText(/Type two or more characters/)).toBeOnTheScreen();
  expect(fakeServer.getRequests(SEARCH_ROUTE)).toHaveLength(1);
});

test("a new query cancels the request in progress", async () => {
  const getSpy = jest.spyOn(httpClient, "get");
  await renderSearch();
  fakeServer.setResponse(SEARCH_ROUTE, ({ params }) =>
    params.q === "la" ? new Promise(() => {}) : buildPage([result]),
  );
  await typeQuery("la");
  await fakeServer.waitForRequest(SEARCH_ROUTE);

  await typeQuery("lan");

  await screen.findByText(result.title);
  const [, { signal }] = getSpy.mock.calls.find(([path]) => path === "/search");
  expect(signal.aborted).toBe(true);
});

test("a post opens its thread at that post", async () => {
  await renderSearch();
  await pressControl("tab", "Posts");
  await typeQuery("lan");

  await pressButton(/Best LAN memory/);

  expect(await waitForNavigation("Thread")).toEqual({ topicId: result.topicId, postNumber: 31 });
});

test("the author filter keeps the query", async () => {
  await renderSearch();
  await typeQuery("lan");

  await pressButton("Author");
  await typeText("Search members", "m0");
  await pressButton(/m0th/);

  await screen.findByText(/0 replies/);
  expect(getLastParams()).toMatchObject({ type: "topics", q: "lan", authorId: result.user.id });
});

test("the section and year filters are sent", async () => {
  await searchWithSectionAndYear();

  expect(getLastParams()).toMatchObject({ sectionId: section.id, year: 2004 });
});

test("a segment gets only the filters that apply to it", async () => {
  await searchWithSectionAndYear();

  await pressControl("tab", "News");

  await screen.findByText(result.title);
  expect(getLastParams()).toEqual({ type: "news", q: "lan", year: 2004, after: null });
});

test("a query whose result was opened can be repeated", async () => {
  await renderWithRecentSearch("sugar mill");

  await pressButton("sugar mill");

  expect(screen.getByLabelText("Search Homespawn")).toHaveDisplayValue("sugar mill");
});

test("a recent search can be removed", async () => {
  await renderWithRecentSearch("sugar mill");

  await pressButton("Remove sugar mill");

  expect(screen.queryByText("sugar mill")).toBeNull();
});

test("another user of the device does not see the recent searches", async () => {
  await renderWithRecentSearch("sugar mill");

  await renderSearch();

  await screen.findByText(/Type two or more characters/);
  expect(screen.queryByText("sugar mill")).toBeNull();
});
