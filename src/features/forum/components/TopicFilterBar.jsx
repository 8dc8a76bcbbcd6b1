import CheckCheck from "lucide-react-native/icons/check-check";
import { Chip, ChipRow, confirmAction } from "@shared/components";
import { playHaptic } from "@shared/feedback";
import { requireSession } from "@shared/session";
import { useMarkAllRead } from "../hooks/useTopicMutations";

const FILTER_LABELS = { all: "All", unread: "Unread", following: "Following", mine: "My topics" };

export function TopicFilterBar({ sectionId, filter, onChange }) {
  const { mutate: markAllRead } = useMarkAllRead(sectionId);

  function selectFilter(value) {
    if (value === "all" || requireSession()) {
      playHaptic("selection");
      onChange(value);
    }
  }

  async function confirmMarkAllRead() {
    const message = `Every topic in ${sectionId ? "this section" : "the forum"} will open at its last post.`;
    const isConfirmed = await confirmAction({
      title: "Mark all read?",
      message,
      confirmLabel: "Mark read",
      isDestructive: false,
    });
    if (isConfirmed) markAllRead();
  }

  return (
    <ChipRow>
      {Object.entries(FILTER_LABELS).map(([value, label]) => (
        <Chip
          key={value}
          label={label}
          isSelected={value === filter}
          onPress={() => selectFilter(value)}
        />
      ))}
      <Chip isWrite label="Mark all read" trailingIcon={CheckCheck} onPress={confirmMarkAllRead} />
    </ChipRow>
  );
}
