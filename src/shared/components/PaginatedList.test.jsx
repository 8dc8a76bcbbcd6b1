import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { buildPage, fakeServer, renderScreen } from "@test";
import { fetchJson } from "../http";
import { queryClient, usePaginatedQuery } from "../query";
import { PaginatedList } from "./PaginatedList";
import { Typography } from "./Typography";

function RowList() {
  const query = usePaginatedQuery({
    queryKey: ["rows"],
    fetchPage: (after) => fetchJson(after ? "/rows/next" : "/rows"),
  });
  return (
    <PaginatedList
      query={query}
      renderItem={({ item }) => <Typography>{item.id}</Typography>}
      ListHeaderComponent={<Typography>{query.fetchStatus}</Typography>}
    />
  );
}

function buildFirstPage(label) {
  const rows = Array.from({ length: 20 }, (_, index) => ({ id: `${label} ${index}` }));
  return buildPage(rows, "cursor");
}

async function reachEndDuringRefetch() {
  let sendResponse;
  fakeServer.setResponse("GET /rows", buildFirstPage("Stale"));
  fakeServer.setResponse("GET /rows/next", buildPage([]));
  await renderScreen(RowList);
  await screen.findByText("Stale 0");
  fakeServer.setResponse("GET /rows", () => new Promise((resolve) => (sendResponse = resolve)));
  queryClient.invalidateQueries({ queryKey: ["rows"] });
  await fakeServer.waitForRequest("GET /rows", 1);

  fireEvent(await screen.findByText("fetching"), "endReached");
  sendResponse(buildFirstPage("Fresh"));
}

test("reaching the end does not discard a refetch in progress", async () => {
  await reachEndDuringRefetch();

  expect(await screen.findByText("Fresh 0")).toBeOnTheScreen();
});

test("the next page is requested once a refetch in progress has ended", async () => {
  await reachEndDuringRefetch();

  await waitFor(() => expect(fakeServer.getRequests("GET /rows/next")).toHaveLength(1));
});
