import { fireEventAsync, screen } from "@testing-library/react-native";
import { fakeServer, renderScreen } from "@test";
import { UserStoryScreen } from "./UserStoryScreen";

test("shows a year's counts and events, without kinds that it does not know", async () => {
  const event = {
    occurredAt: "2004-12-14T12:00:00Z",
    refId: "row-1",
    name: "Champion",
    detail: "",
  };
  const counts = [
    { kind: "posts", count: 1212 },
    { kind: "unknown", count: 1 },
  ];
  const events = [
    { ...event, kind: "medal" },
    { ...event, kind: "unknown" },
  ];
  fakeServer.setResponse("GET /users/user-1/story", { years: [{ year: 2004, counts, events }] });

  await renderScreen(UserStoryScreen, { params: { userId: "user-1" } });

  expect(await screen.findByText("1,212 posts")).toBeOnTheScreen();
  expect(screen.getByText(/Champion/)).toHaveTextContent("Champion medal");
});

test("selects the year that is scrolled to", async () => {
  const years = [2002, 2004].map((year) => ({ year, counts: [], events: [] }));
  fakeServer.setResponse("GET /users/user-1/story", { years });
  await renderScreen(UserStoryScreen, { params: { userId: "user-1" } });
  const yearHeading = await screen.findByRole("heading", { name: "2004" });
  await fireEventAsync(yearHeading, "layout", { nativeEvent: { layout: { y: 400 } } });

  await fireEventAsync.scroll(yearHeading, { nativeEvent: { contentOffset: { y: 400 } } });

  expect(screen.getByRole("button", { name: "2004" })).toBeSelected();
});
