import Archive from "lucide-react-native/icons/archive";
import Coins from "lucide-react-native/icons/coins";
import Gift from "lucide-react-native/icons/gift";
import MessageSquare from "lucide-react-native/icons/message-square";
import ShoppingBag from "lucide-react-native/icons/shopping-bag";
import Target from "lucide-react-native/icons/target";
import Trophy from "lucide-react-native/icons/trophy";
import { View } from "react-native";
import {
  Icon,
  ListRow,
  PaginatedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  SignInPlaceholder,
  Typography,
} from "@shared/components";
import { formatDay, formatNumber, joinDetails } from "@shared/format";
import { openTab } from "@shared/navigation";
import { useBalance, usePointEntries } from "../hooks/useShopQueries";

/** By the API's PointReason. */
const REASONS = {
  prediction: { icon: Target, label: "Prediction" },
  daily_post: { icon: MessageSquare, label: "Forum" },
  tournament: { icon: Trophy, label: "Tournament" },
  grant: { icon: Gift, label: "From the staff" },
  purchase: { icon: ShoppingBag, label: "Shop" },
  import: { icon: Archive, label: "Archive" },
};

const EMPTY_STATE = {
  isCompact: true,
  icon: Coins,
  title: "No points yet",
  message: "Write a post to earn your first one.",
  action: { label: "Open the forum", onPress: () => openTab("ForumTab") },
};

export function PointHistoryScreen() {
  const balance = useBalance();
  return (
    <Screen glow="gold" header={<ScreenHeader title="Your points" />}>
      {balance === undefined ? (
        <SignInPlaceholder
          title="Points are for members"
          message="Earn them by posting and predicting."
        />
      ) : (
        <EntryList balance={balance} />
      )}
    </Screen>
  );
}

function EntryList({ balance }) {
  const entriesQuery = usePointEntries();
  return (
    <QueryBoundary query={entriesQuery}>
      <PaginatedList
        query={entriesQuery}
        emptyState={EMPTY_STATE}
        ListHeaderComponent={<BalanceCard balance={balance} />}
        renderItem={({ item }) => <EntryRow entry={item} />}
      />
    </QueryBoundary>
  );
}

function BalanceCard({ balance }) {
  return (
    <View className="mx-4 mb-2 mt-1 gap-1 rounded-card border border-goldBorder bg-goldTint p-4">
      <View className="flex-row items-center gap-3">
        <Icon icon={Coins} size={32} tone="gold" />
        <Typography variant="scoreLarge" tone="gold">
          {formatNumber(balance)}
        </Typography>
      </View>
      <Typography variant="footnote" tone="textSecondary">
        Earn 1 for your first post each day, 1 for picking a winner, 3 for an exact score, and more
        in tournaments.
      </Typography>
    </View>
  );
}

function EntryRow({ entry }) {
  const { icon, label } = REASONS[entry.reason];
  const isCredit = entry.amount > 0;
  return (
    <View className="border-b border-borderSubtle py-1">
      <ListRow
        icon={icon}
        label={entry.description}
        description={joinDetails(label, formatDay(entry.createdAt))}
        trailing={
          <Typography
            variant="score"
            tone={isCredit ? "textAccent" : "textSecondary"}
          >{`${isCredit ? "+" : "−"}${formatNumber(Math.abs(entry.amount))}`}</Typography>
        }
      />
    </View>
  );
}
