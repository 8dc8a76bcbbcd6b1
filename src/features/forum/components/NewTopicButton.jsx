import Plus from "lucide-react-native/icons/plus";
import { ActionButton, IconButton } from "@shared/components";
import { useIsLargeText, useIsTablet } from "@shared/hooks";
import { openScreen } from "@shared/navigation";
import { requireSession } from "@shared/session";

/** Needs a session but no connection, since a topic can be drafted offline. */
export function openTopicComposer(sectionId) {
  if (requireSession()) {
    openScreen("Composer", { sectionId });
  }
}

export function NewTopicButton({ sectionId }) {
  const isLargeText = useIsLargeText();
  const isTablet = useIsTablet();
  const buttonProps = {
    icon: Plus,
    label: "New topic",
    onPress: () => openTopicComposer(sectionId),
  };
  return isLargeText || isTablet ? (
    <IconButton surface="accent" tone="onAccent" {...buttonProps} />
  ) : (
    <ActionButton isCompact variant="confirm" className="mr-2" {...buttonProps} />
  );
}
