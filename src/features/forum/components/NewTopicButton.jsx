import { HeaderAddButton } from "@shared/components";
import { openScreen } from "@shared/navigation";
import { requireSession } from "@shared/session";

/** Needs a session but no connection, since a topic can be drafted offline. */
export function openTopicComposer(sectionId) {
  if (requireSession()) {
    openScreen("Composer", { sectionId });
  }
}

export function NewTopicButton({ sectionId }) {
  return <HeaderAddButton label="New topic" onPress={() => openTopicComposer(sectionId)} />;
}
