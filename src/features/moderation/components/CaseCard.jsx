import ArrowUpRight from "lucide-react-native/icons/arrow-up-right";
import Ban from "lucide-react-native/icons/ban";
import { View } from "react-native";
import {
  ActionButton,
  Card,
  IconButton,
  StatusBadge,
  Typography,
  UserIdentity,
} from "@shared/components";
import { formatAge, formatCount, joinDetails } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";
import { ImageGrid } from "@shared/images";
import { MarkupBody } from "@shared/markup";
import { openScreen } from "@shared/navigation";
import { useModerateContent } from "../hooks/useModerationMutations";
import { buildTargetOpener, getTargetNoun } from "../services/targetTypes";
/** @import { ModerationCase } from "@shared/http/schema" */

/** @param {{ moderationCase: ModerationCase }} props */
export function CaseCard({ moderationCase }) {
  const { targetType, openReportCount, latestReports, content } = moderationCase;
  return (
    <Card className="mx-4 my-1 gap-3 px-4 pb-2 pt-4">
      <View className="flex-row flex-wrap gap-1.5">
        <StatusBadge variant="neutral" label={getTargetNoun(targetType)} />
        {openReportCount > 0 && (
          <StatusBadge variant="danger" label={formatCount(openReportCount, "report")} />
        )}
        {content?.hidden && <StatusBadge variant="gold" label="Hidden" />}
      </View>
      {content ? (
        <CaseContent content={content} />
      ) : (
        <Typography tone="textMuted">Its author has deleted it.</Typography>
      )}
      {latestReports.length > 0 && (
        <View className="gap-2 rounded-thumbnail bg-cardBackground px-3 py-2">
          {latestReports.map((report) => (
            <View key={report.id}>
              <Typography variant="label">{report.reason}</Typography>
              <Typography variant="metadata" tone="textMuted">
                {joinDetails(report.reporter.username, formatAge(report.createdAt))}
              </Typography>
            </View>
          ))}
        </View>
      )}
      <DecisionButtons moderationCase={moderationCase} />
    </Card>
  );
}

function CaseContent({ content }) {
  const { author, title, bodyNodes, images, hidden, contextType, contextId } = content;
  const isLargeText = useIsLargeText();
  const openContext = buildTargetOpener(contextType, contextId);
  return (
    <>
      <View className="-mr-3 flex-row flex-wrap items-center justify-end">
        {author && (
          <UserIdentity
            user={author}
            avatarSize={36}
            className={isLargeText ? "w-full" : "flex-1"}
          />
        )}
        {author && !author.isDeleted && (
          <IconButton
            isWrite
            icon={Ban}
            label={`Ban ${author.username}`}
            size={20}
            tone="textMuted"
            onPress={() =>
              openScreen("BanEditor", { userId: author.id, username: author.username })
            }
          />
        )}
        {openContext && !hidden && (
          <IconButton
            icon={ArrowUpRight}
            label={`Open the ${getTargetNoun(contextType)}`}
            tone="textAccent"
            onPress={openContext}
          />
        )}
      </View>
      {title !== "" && <Typography variant="bodyBold">{title}</Typography>}
      {bodyNodes.length > 0 && <MarkupBody nodes={bodyNodes} />}
      <ImageGrid images={images} />
    </>
  );
}

function DecisionButtons({ moderationCase: { targetType, targetId, openReportCount, content } }) {
  const { mutate: moderateContent, isPending } = useModerateContent();
  const buttons = [
    content && !content.hidden && { decision: "hide", label: "Hide", variant: "destructive" },
    content?.hidden && { decision: "restore", label: "Restore", variant: "secondary" },
    openReportCount > 0 && { decision: "resolve", label: "Resolve", variant: "secondary" },
    openReportCount > 0 && { decision: "reject", label: "Reject", variant: "outline" },
  ].filter(Boolean);
  return (
    <View className="-mt-1 flex-row flex-wrap gap-x-2">
      {buttons.map(({ decision, ...buttonProps }) => (
        <ActionButton
          key={decision}
          isCompact
          isWrite
          disabled={isPending}
          {...buttonProps}
          onPress={() => moderateContent({ targetType, targetId, decision })}
        />
      ))}
    </View>
  );
}
