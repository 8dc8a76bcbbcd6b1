import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { View } from "react-native";
import {
  IconButton,
  PaginatedList,
  QueryBoundary,
  Screen,
  ScreenHeader,
  Typography,
  UserAvatar,
} from "@shared/components";
import { formatDateTime, joinDetails } from "@shared/format";
import { useAuditLog } from "../hooks/useModerationQueries";
import { findAuditTarget, formatIdentifier } from "../services/auditEntries";
import { buildTargetOpener, getTargetNoun } from "../services/targetTypes";

const EMPTY_STATE = {
  icon: ScrollText,
  title: "Nothing logged yet",
  message: "Every change that a moderator makes is listed here.",
};

export function AuditLogScreen() {
  const entriesQuery = useAuditLog();
  return (
    <Screen glow="red" header={<ScreenHeader title="Audit log" />}>
      <QueryBoundary query={entriesQuery}>
        <PaginatedList
          query={entriesQuery}
          emptyState={EMPTY_STATE}
          renderItem={({ item }) => <AuditRow entry={item} />}
        />
      </QueryBoundary>
    </Screen>
  );
}

function AuditRow({ entry }) {
  const { targetType, targetId } = findAuditTarget(entry);
  const openTarget = targetId && buildTargetOpener(targetType, targetId);
  const shownFields = Object.entries(entry.details).filter(
    ([name, value]) => value !== "" && !(openTarget && name === "targetId"),
  );
  return (
    <View className="flex-row gap-3 border-b border-borderSubtle py-3.5 pl-4 pr-2">
      <UserAvatar user={entry.moderator} size={32} />
      <View className="flex-1 gap-0.5">
        <Typography variant="bodyBold">{formatIdentifier(entry.operationId)}</Typography>
        <Typography variant="metadata" tone="textAccent" className="mb-1">
          {joinDetails(entry.moderator.username, formatDateTime(entry.createdAt))}
        </Typography>
        {shownFields.map(([name, value]) => (
          <Typography key={name} variant="footnote" tone="textSecondary">
            {formatIdentifier(name)}: {value}
          </Typography>
        ))}
        {Boolean(targetId) && !openTarget && (
          <Typography selectable variant="metadata" tone="textMuted">
            {entry.path}
          </Typography>
        )}
      </View>
      {openTarget && (
        <IconButton
          icon={ArrowUpRight}
          label={`Open the ${getTargetNoun(targetType)}`}
          tone="textAccent"
          onPress={openTarget}
        />
      )}
    </View>
  );
}
