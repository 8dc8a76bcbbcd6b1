import { HeaderAddButton } from "@shared/components";
import { openTopicComposer } from "../services/composerNavigation";

export function NewTopicButton({ sectionId }) {
  return <HeaderAddButton label="New topic" onPress={() => openTopicComposer(sectionId)} />;
}
