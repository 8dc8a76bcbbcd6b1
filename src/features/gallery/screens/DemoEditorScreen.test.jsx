import { screen } from "@testing-library/react-native";
import { fakeServer, pressButton, renderScreen, typeText } from "@test";
import { buildDemo } from "@test/builders/gallery";
import { DemoEditorScreen } from "./DemoEditorScreen";

test("asks for a missing file", async () => {
  await renderScreen(DemoEditorScreen);

  await pressButton("Save");

  expect(await screen.findByText("Choose a file")).toBeOnTheScreen();
});

test("refuses a file over the limit without sending it", async () => {
  const { services } = await renderScreen(DemoEditorScreen);
  services.documentPicker.pickDocument.mockResolvedValue({
    uri: "file:///all.zip",
    name: "all.zip",
    byteCount: 2 * 1024 ** 3 + 1,
  });

  await pressButton("Demo file");

  expect(await screen.findByText("This file is too large. The limit is 2 GiB")).toBeOnTheScreen();
  expect(fakeServer.getRequests("POST /uploads/files")).toEqual([]);
});

test("cannot be saved during an upload", async () => {
  fakeServer.setResponse("POST /uploads/files", () => new Promise(() => {}));
  await renderScreen(DemoEditorScreen);

  await pressButton("Demo file");

  expect(await screen.findByRole("button", { name: "Save", disabled: true })).toBeOnTheScreen();
});

test("keeps the stored file and day in an edit", async () => {
  const demo = buildDemo({ playedOn: "2003-01-01" });
  fakeServer.setResponse(`GET /demos/${demo.id}`, demo);
  fakeServer.setResponse(`PUT /demos/${demo.id}`, demo);
  await renderScreen(DemoEditorScreen, { params: { demoId: demo.id } });

  await typeText("Map", "Summit");
  await pressButton("Save");

  expect((await fakeServer.waitForRequest(`PUT /demos/${demo.id}`)).body).toMatchObject({
    map: "Summit",
    fileId: demo.file.id,
    year: 2003,
    playedOn: "2003-01-01",
  });
});
