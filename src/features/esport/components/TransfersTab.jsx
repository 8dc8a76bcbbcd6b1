import ArrowLeftRight from "lucide-react-native/icons/arrow-left-right";
import { View } from "react-native";
import { PaginatedList, QueryBoundary } from "@shared/components";
import { useTransferList } from "../hooks/useEsportQueries";
import { TransferCard } from "./TransferCard";

export function TransfersTab({ selectedId, addAction, onOpen }) {
  const transfersQuery = useTransferList();
  return (
    <QueryBoundary query={transfersQuery}>
      <PaginatedList
        query={transfersQuery}
        emptyState={{
          icon: ArrowLeftRight,
          title: "No transfers yet",
          message: "Signings and departures appear here.",
          action: addAction,
        }}
        ListHeaderComponent={<View className="h-3.5" />}
        renderItem={({ item }) => (
          <View className="px-4 pb-2.5">
            <TransferCard
              transfer={item}
              isSelected={item.player.id === selectedId}
              onPress={() => onOpen(item.player.id)}
            />
          </View>
        )}
      />
    </QueryBoundary>
  );
}
