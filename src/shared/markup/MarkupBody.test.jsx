import { screen } from "@testing-library/react-native";
import { buildParagraph, pressButton, renderScreen } from "@test";
import { MarkupBody } from "./MarkupBody";

const renderNode = (node) => renderScreen(() => <MarkupBody nodes={[node]} />);

test("hides a spoiler until it is pressed", async () => {
  await renderNode({ type: "spoiler", children: [buildParagraph("We lost")] });
  expect(screen.queryByText("We lost")).not.toBeOnTheScreen();

  await pressButton("Show spoiler");

  expect(screen.getByText("We lost")).toBeOnTheScreen();
});

test("loads a remote image only after a tap", async () => {
  await renderNode({ type: "image", url: "https://example.org/ace.png" });
  expect(screen.queryByLabelText("Linked image")).not.toBeOnTheScreen();

  await pressButton("From example.org");

  expect(screen.getByLabelText("Linked image")).toBeOnTheScreen();
});

test("renders a remote image whose address is malformed", async () => {
  await renderNode({ type: "image", url: "https://example.org:99999/ace.png" });

  expect(screen.getByText("From another site")).toBeOnTheScreen();
});

test("draws a classic smiley as its emoji", async () => {
  await renderNode({
    type: "paragraph",
    children: [
      { type: "text", text: "gg " },
      { type: "smiley", text: ":)", emoji: "🙂" },
    ],
  });

  expect(screen.getByText("gg 🙂")).toBeOnTheScreen();
});
