import ShieldCheck from "lucide-react-native/icons/shield-check";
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
import { CaseCard } from "../components/CaseCard";
import { useModerationCases } from "../hooks/useModerationQueries";

const FILTER_OPTIONS = buildOptions({ open: "Open", hidden: "Hidden", closed: "Closed" });

const EMPTY_STATES = {
  open: { title: "No open reports", message: "The site is behaving itself." },
  hidden: {
    title: "Nothing is hidden",
    message: "Hidden content waits here, so that it can be restored.",
  },
  closed: { title: "No closed reports", message: "Resolved and rejected reports end up here." },
};

export function ModerationQueueScreen() {
  const [filter, setFilter] = useState("open");
  const casesQuery = useModerationCases(filter);
  return (
    <Screen glow="red" header={<ScreenHeader title="Reports" />}>
      <ChipGroup options={FILTER_OPTIONS} value={filter} onChange={setFilter} />
      <QueryBoundary query={casesQuery} skeleton={<CardSkeleton />}>
        <PaginatedList
          key={filter}
          query={casesQuery}
          emptyState={{ icon: ShieldCheck, ...EMPTY_STATES[filter] }}
          keyExtractor={(item) => item.targetId}
          renderItem={({ item }) => <CaseCard key={item.targetId} moderationCase={item} />}
        />
      </QueryBoundary>
    </Screen>
  );
}
