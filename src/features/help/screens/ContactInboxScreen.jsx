import Inbox from "lucide-react-native/icons/inbox";
import { useState } from "react";
import {
  CardSkeleton,
  ChipGroup,
  PaginatedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
} from "@shared/components";
import { buildOptions } from "@shared/options";
import { ContactMessageCard } from "../components/ContactMessageCard";
import { useContactInbox } from "../hooks/useContactMessages";

const STATUS_OPTIONS = buildOptions({ open: "Open", resolved: "Resolved" });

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

export function ContactInboxScreen() {
  const [status, setStatus] = useState("open");
  const messagesQuery = useContactInbox(status);
  return (
    <Screen glow="blue" header={<ScreenHeader title="Contact inbox" />}>
      <ChipGroup options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      <QueryBoundary query={messagesQuery} skeleton={<CardSkeleton />}>
        <PaginatedList
          key={status}
          query={messagesQuery}

          emptyState={EMPTY_STATES[status]}
          renderItem={({ item }) => <ContactMessageCard key={item.id} contactMessage={item} />}
        />
      </QueryBoundary>
    </Screen>
  );
}
