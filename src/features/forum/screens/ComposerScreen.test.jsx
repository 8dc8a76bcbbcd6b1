import { screen } from "@testing-library/react-native";
import { Linking } from "react-native";
import {
  buildCurrentUser,
  buildImage,
  buildPage,
  buildParagraph,
  fakeServer,
  pressButton,
  pressControl,
  renderScreen,
  selectText,
  typeText,
  waitForNavigation,
} from "@test";
import { buildPost, buildTopic } from "@test/builders/forum";
import { ComposerScreen } from "./ComposerScreen";
import { DraftListScreen } from "./DraftListScreen";

const REPLY_TARGET = { topicId: "topic-1", topicTitle: "Your best LAN memory" };

const renderReply = (options) => renderScreen(ComposerScreen, { params: REPLY_TARGET, ...options });

async function writeReply(body) {
  const result = await renderReply();
  await typeText("Post text", body);
  return result;
}

describe("drafts", () => {
  test("restores the text after a restart", async () => {
    await writeReply("Half a thought");

    await renderReply();

    expect(screen.getByLabelText("Post text")).toHaveDisplayValue("Half a thought");
  });

  test.each([
    ["topic", { params: { topicId: "topic-2" } }],
    ["user", { user: buildCurrentUser({ id: "user-2" }) }],
  ])("does not restore the text for another %s", async (_, options) => {
    await writeReply("Half a thought");

    await renderReply(options);

    expect(screen.getByLabelText("Post text")).toHaveDisplayValue("");
  });

  test("reopens a listed draft in the composer", async () => {
    await writeReply("Half a thought");
    await renderScreen(DraftListScreen);

    await pressButton("Half a thought");

    expect(await waitForNavigation("Composer")).toEqual(REPLY_TARGET);
  });

  test("deletes the draft when its text is removed", async () => {
    await writeReply("gg");

    await typeText("Post text", "");

    expect(screen.queryByText(/Draft saved/)).not.toBeOnTheScreen();
  });

  test("deletes the draft once it is posted", async () => {
    fakeServer.setResponse("POST /posts", buildPost());
    await writeReply("gg");
    await pressButton("Post");
    await waitForNavigation("PreviousScreen");

    await renderScreen(DraftListScreen);

    expect(await screen.findByText("No drafts")).toBeOnTheScreen();
  });

  test.each([
    [404, "This topic is no longer available"],
    [413, "This is too large to send"],
    [429, "You're sending too fast"],
  ])("keeps the text and shows the message of a %d", async (status, message) => {
    fakeServer.setError("POST /posts", status, { message });
    await writeReply("Worth keeping");

    await pressButton("Post");

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText("Post text")).toHaveDisplayValue("Worth keeping");
  });

  test("repeats the idempotency key after a lost response and a restart", async () => {
    fakeServer.setNetworkError("POST /posts");
    await writeReply("gg");
    await pressButton("Post");
    const firstKey = (await fakeServer.waitForRequest("POST /posts")).headers["Idempotency-Key"];
    await renderReply();

    await pressButton("Post");

    expect(firstKey).toEqual(expect.any(String));
    expect((await fakeServer.waitForRequest("POST /posts", 1)).headers["Idempotency-Key"]).toBe(
      firstKey,
    );
  });
});

describe("editing", () => {
  test("wraps the selection in the chosen format", async () => {
    await writeReply("rush B now");
    await selectText("Post text", "B");

    await pressButton("Bold");

    expect(screen.getByLabelText("Post text")).toHaveDisplayValue("rush [b]B[/b] now");
  });

  test("counts an inserted emoji as one character", async () => {
    await writeReply("gg");

    await pressButton("Smiley picker");
    await pressButton("🔥");

    expect(screen.getByText("3 / 20,000")).toBeOnTheScreen();
  });

  test("previews the body as the server parses it", async () => {
    fakeServer.setResponse("POST /markup/preview", { bodyNodes: [buildParagraph("Parsed text")] });
    await writeReply("[b]gg[/b]");

    await pressButton("Preview");

    expect(await screen.findByText("Parsed text")).toBeOnTheScreen();
  });

  test("keeps the images of an edited post", async () => {
    const post = buildPost({ images: [buildImage()] });
    fakeServer.setResponse(`GET /posts/${post.id}`, post);
    await renderScreen(ComposerScreen, { params: { postId: post.id } });

    await typeText("Post text", "Corrected");
    await pressButton("Save");

    expect((await fakeServer.waitForRequest(`PUT /posts/${post.id}`)).body).toEqual({
      body: "Corrected",
      imageIds: [post.images[0].id],
    });
  });

  test("creates a topic in the chosen section", async () => {
    fakeServer.setResponse("GET /sections", buildPage([{ id: "section-1", title: "The lounge" }]));
    fakeServer.setResponse("POST /topics", buildTopic());
    await renderScreen(ComposerScreen);
    await pressButton("Section");
    await pressControl("radio", "The lounge");
    await typeText("Title", "Hello");
    await typeText("Post text", "I am back");

    await pressButton("Post");

    await waitForNavigation("Thread");
    expect(fakeServer.getRequests("POST /topics")[0].body).toEqual({
      sectionId: "section-1",
      title: "Hello",
      body: "I am back",
      imageIds: [],
    });
  });
});

describe("images", () => {
  test("disables Post during an upload", async () => {
    fakeServer.setResponse("POST /uploads", () => new Promise(() => {}));
    await writeReply("Screenshot");

    await pressButton("Add images");

    await screen.findByLabelText("Uploading: 0%");
    expect(screen.getByRole("button", { name: "Post" })).toBeDisabled();
  });

  test("attaches an image whose upload succeeds on retry", async () => {
    const image = buildImage();
    fakeServer.setError("POST /uploads", 500, { message: "Upload failed" });
    await writeReply("Screenshot");
    await pressButton("Add images");
    await screen.findByText("Upload failed");
    fakeServer.setResponse("POST /uploads", image);

    await pressButton("Retry upload");
    await screen.findByText("1 of 5 images");
    await pressButton("Post");

    expect((await fakeServer.waitForRequest("POST /posts")).body.imageIds).toEqual([image.id]);
  });

  test("refuses a sixth image", async () => {
    fakeServer.setResponse("POST /uploads", () => buildImage());
    const { services } = await renderReply();
    services.imagePicker.pickImages.mockResolvedValue(
      Array.from({ length: 5 }, () => ({ uri: "file:///image.jpeg" })),
    );
    await pressButton("Add images");
    await screen.findByText("5 of 5 images");

    await pressButton("Add images");

    expect(await screen.findByText("You can add up to 5 images")).toBeOnTheScreen();
  });

  test("offers Settings when photo permission is denied", async () => {
    const { services } = await renderReply();
    services.imagePicker.requestPermission.mockResolvedValue(false);

    await pressButton("Add images");
    await pressButton("Open Settings");

    expect(Linking.openSettings).toHaveBeenCalled();
  });
});
