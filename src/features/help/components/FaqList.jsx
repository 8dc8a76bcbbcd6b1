import LifeBuoy from "lucide-react-native/icons/life-buoy";
import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash";
import { useState } from "react";
import { View } from "react-native";
import { ActionButton, confirmAction, EmptyPlaceholder, RowCard } from "@shared/components";
import { playHaptic } from "@shared/feedback";
import { MarkupBody } from "@shared/markup";
import { openScreen } from "@shared/navigation";
import { useDeleteResourceRow } from "@shared/query";
import { useIsModerator } from "@shared/session";
import { FAQS } from "../services/helpResources";
import { AccordionItem } from "./AccordionItem";

/** An accordion of the loaded entries of query, with one answer open at a time. */
export function FaqList({ query }) {
  const [expandedId, setExpandedId] = useState(null);
  const isModerator = useIsModerator();

  function toggleFaq(faqId) {
    playHaptic("selection");
    setExpandedId(faqId === expandedId ? null : faqId);
  }

  if (query.data.length === 0) {
    return (
      <EmptyPlaceholder
        isCompact
        icon={LifeBuoy}
        title="No questions yet"
        message="Write to us, and yours may be the first."
      />
    );
  }
  return (
    <View className="gap-3">
      <RowCard>
        {query.data.map((faq) => (
          <AccordionItem
            key={faq.id}
            title={faq.title}
            isExpanded={faq.id === expandedId}
            onToggle={() => toggleFaq(faq.id)}
          >
            <MarkupBody nodes={faq.bodyNodes} tone="textSecondary" />
            {isModerator && <FaqActions faq={faq} />}
          </AccordionItem>
        ))}
      </RowCard>
      {query.hasNextPage && (
        <ActionButton
          variant="secondary"
          label={query.isFetchNextPageError ? "Couldn’t load more. Retry" : "More questions"}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </View>
  );
}

function FaqActions({ faq }) {
  const { mutate: deleteFaq, isPending } = useDeleteResourceRow(FAQS);

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: "Delete this question?",
      message: faq.title,
      confirmLabel: "Delete",
    });
    if (isConfirmed) deleteFaq(faq.id);
  }

  return (
    <View className="flex-row flex-wrap gap-x-2">
      <ActionButton
        isCompact
        isWrite
        variant="secondary"
        icon={Pencil}
        label="Edit"
        onPress={() => openScreen("FaqEditor", { faqId: faq.id })}
      />
      <ActionButton
        isCompact
        isWrite
        variant="destructive"
        icon={Trash}
        label="Remove"
        isLoading={isPending}
        onPress={confirmDeletion}
      />
    </View>
  );
}
