import { screen, waitFor } from "@testing-library/react-native";
import { httpClient } from "@shared/http";
import { queryClient } from "@shared/query";
import { pressButton } from "@test";
import { createMember } from "../realServer/client";
import { launchApp } from "./launchApp";

const MENU_LABELS = [
  "News",
  "Esport",
  "Tournaments",
  "Clans",
  "Lobby",
  "Galleries",
  "Memories",
  "In memoriam",
  "Reviews",
  "Guides",
  "Downloads",
  "Marketplace",
  "Servers",
  "Book",
  "Shop",
  "Help",
];

test.each(MENU_LABELS)("a guest opens %s from the menu", async (label) => {
  await launchApp(undefined, "menu");

  await pressButton(label);

  await waitFor(() =>
    expect(screen.getAllByRole("heading")[0]).toHaveTextContent(label, { exact: false }),
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  expect(screen.queryByRole("button", { name: "Retry" })).not.toBeOnTheScreen();
});

test("Home needs no request but its feed, the user and the two badges", async () => {
  const requestedPaths = new Set();
  const interceptorId = httpClient.interceptors.request.use((config) => {
    requestedPaths.add(config.url);
    return config;
  });

  await launchApp(await createMember());

  await screen.findByText("On this day");
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  httpClient.interceptors.request.eject(interceptorId);
  // Push registration belongs to no screen.
  requestedPaths.delete("/push-relay");
  expect(requestedPaths).toEqual(
    new Set(["/home", "/me", "/unread-message-count", "/unread-notification-count"]),
  );
});
