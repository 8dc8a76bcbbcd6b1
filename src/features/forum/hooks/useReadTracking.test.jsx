import { screen, waitFor } from "@testing-library/react-native";
import { useState } from "react";
import { ActionButton } from "@shared/components";
import { buildPage, fakeServer, pressButton, renderScreen } from "@test";
import { buildTopic } from "@test/builders/forum";
import { SectionListScreen } from "../screens/SectionListScreen";
import { useReadTracking } from "./useReadTracking";

const topic = buildTopic();

function setLatestTopic(latestTopic) {
  const section = {
    id: topic.sectionId,
    kind: "game",
    title: "Games",
    description: "",
    latestTopic,
  };
  fakeServer.setResponse("GET /sections", buildPage([section]));
}

function Thread({ onClose }) {
  const markPostSeen = useReadTracking(topic.id);

  function readAndClose() {
    markPostSeen(1);
    onClose();
  }

  return <ActionButton label="Read and close" onPress={readAndClose} />;
}

function SectionsUnderThread() {
  const [isThreadOpen, setIsThreadOpen] = useState(true);
  return (
    <>
      <SectionListScreen />
      {isThreadOpen && <Thread onClose={() => setIsThreadOpen(false)} />}
    </>
  );
}

test("a topic that is left at once loses its mark in the section list", async () => {
  setLatestTopic({ ...topic, isNew: true });
  fakeServer.setResponse(`GET /topics/${topic.id}`, topic);
  fakeServer.setResponse(`PUT /topics/${topic.id}/read`, () => setLatestTopic(topic));
  await renderScreen(SectionsUnderThread);
  await screen.findByText("New");

  await pressButton("Read and close");

  await waitFor(() => expect(screen.queryByText("New")).not.toBeOnTheScreen());
});
