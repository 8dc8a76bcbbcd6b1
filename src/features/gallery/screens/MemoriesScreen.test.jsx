import { screen } from "@testing-library/react-native";
import { buildPage, fakeServer, generateId, pressButton, renderScreen } from "@test";
import { buildDemo, buildStoredFile } from "@test/builders/gallery";
import { MemoriesScreen } from "./MemoriesScreen";

const VIDEO = { id: generateId(), title: "The lost tape", year: 2003, file: buildStoredFile() };

async function renderMemories() {
  fakeServer.setResponse("GET /memories/counts", { photoCount: 0, demoCount: 164 });
  fakeServer.setResponse("GET /memories/photos", buildPage([]));
  fakeServer.setResponse("GET /memory-videos", buildPage([VIDEO]));
  fakeServer.setResponse("GET /demos", buildPage([buildDemo()]));
  await renderScreen(MemoriesScreen, { user: null });
}

test("plays a video in place of its poster", async () => {
  await renderMemories();

  await pressButton("Play The lost tape");

  expect((await screen.findByLabelText("The lost tape")).props.player.source.uri).toBe(
    VIDEO.file.url,
  );
});

test("reverses the order on a second press of a column", async () => {
  await renderMemories();

  await pressButton("Sort by map");
  await pressButton("Map, sorted ascending");

  expect((await fakeServer.waitForRequest("GET /demos", 2)).params).toMatchObject({
    sort: "map",
    isDescending: true,
  });
});

test("filters videos, photos and demos by year", async () => {
  await renderMemories();
  await screen.findByText("All 164");

  await pressButton("2004");

  for (const route of ["GET /memory-videos", "GET /memories/photos", "GET /demos"]) {
    expect((await fakeServer.waitForRequest(route, 1)).params.year).toBe(2004);
  }
});
