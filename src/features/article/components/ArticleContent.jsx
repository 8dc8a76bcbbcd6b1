import { View } from "react-native";
import {
  ActionButton,
  RemoteImage,
  SectionHeader,
  Typography,
  UserIdentity,
} from "@shared/components";
import { formatDateTime, joinDetails } from "@shared/format";
import { MarkupBody } from "@shared/markup";
import { useSetPublished } from "../hooks/useArticleMutations";
import { VerdictCard } from "./ReviewScore";

/** Everything above an article's comments. */
export function ArticleContent({ article }) {
  const { author, bodyNodes, category, cover, listedAt, readingMinutes, score, summary } = article;
  return (
    <View className="gap-4 px-4 pt-1.5">
      {!article.isPublished && <DraftNotice article={article} />}
      {cover && (
        <RemoteImage
          uri={cover.thumbnailUrl}
          className="aspect-[2/1] rounded-hero bg-controlBackground"
        >
          <RemoteImage uri={cover.url} className="flex-1" />
        </RemoteImage>
      )}
      <View className="gap-2">
        <Typography variant="overline" tone="textAccent">
          {category}
        </Typography>
        <Typography role="heading" variant="display">
          {article.title}
        </Typography>
        {summary !== "" && <Typography tone="textSecondary">{summary}</Typography>}
      </View>
      <View className="border-y border-borderSubtle pb-2 pt-3">
        <UserIdentity
          user={author}
          avatarSize={36}
          detail={joinDetails(formatDateTime(listedAt), `${readingMinutes} min read`)}
        />
      </View>
      {score !== undefined && <VerdictCard score={score} />}
      <MarkupBody nodes={bodyNodes} />
      <SectionHeader title="Comments" className="border-t border-borderSubtle pt-2" />
    </View>
  );
}

function DraftNotice({ article }) {
  const { mutate: setPublished, isPending } = useSetPublished(article);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 rounded-control border border-goldBorder bg-goldTint px-4 py-2">
      <View className="min-w-36 flex-1">
        <Typography variant="label" tone="gold">
          Draft preview
        </Typography>
        <Typography variant="metadata" tone="textSecondary">
          Only moderators can see this
        </Typography>
      </View>
      <ActionButton
        isCompact
        isWrite
        label="Publish"
        isLoading={isPending}
        onPress={() => setPublished(true)}
      />
    </View>
  );
}
