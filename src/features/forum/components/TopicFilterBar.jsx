import CheckCheck from "lucide-react-native/icons/check-check";
import { Chip, ChipGroup, confirmAction } from "@shared/components";
import { buildOptions } from "@shared/options";
import { requireSession } from "@shared/session";
import { useMarkAllRead } from "../hooks/useTopicMutations";

const FILTER_OPTIONS = buildOptions({
  all: "All",
  unread: "Unread",
  following: "Following",
  mine: "My topics",
});

export function TopicFilterBar({ sectionId, filter, onChange }) {
  const { mutate: markAllRead } = useMarkAllRead(sectionId);

  function selectFilter(value) {
    if (value === "all" || requireSession()) {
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
    <ChipGroup options={FILTER_OPTIONS} value={filter} onChange={selectFilter}>
      <Chip isWrite label="Mark all read" trailingIcon={CheckCheck} onPress={confirmMarkAllRead} />
    </ChipGroup>
  );
}
