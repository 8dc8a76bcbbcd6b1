import Inbox from "lucide-react-native/icons/inbox";
import { useState } from "react";
import { ChipGroup, PaginatedList, QueryBoundary, Screen, ScreenHeader } from "@shared/components";
import { ContactMessageCard } from "../components/ContactMessageCard";
import { useContactInbox } from "../hooks/useContactMessages";

const STATUS_OPTIONS = [
  { value: "open", label: "Open" },
  { value: "resolved", label: "Resolved" },
];

const EMPTY_STATES = {
  open: {
    icon: Inbox,
    title: "All answered",
    message: "Messages from the contact form arrive here.",
  },
  resolved: {
    icon: Inbox,
    title: "Nothing resolved yet",
    message: "Resolve a message once it has its answer.",
  },
};

const CONTENT_STYLE = { paddingTop: 6 };

const renderCard = ({ item }) => <ContactMessageCard key={item.id} contactMessage={item} />;

export function ContactInboxScreen() {
  const [status, setStatus] = useState("open");
  const query = useContactInbox(status);
  return (
    <Screen glow="blue" header={<ScreenHeader title="Contact inbox" />}>
      <ChipGroup options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      <QueryBoundary query={query}>
        <PaginatedList
          key={status}
          query={query}
          contentContainerStyle={CONTENT_STYLE}
          emptyState={EMPTY_STATES[status]}
          renderItem={renderCard}
        />
      </QueryBoundary>
    </Screen>
  );
}
