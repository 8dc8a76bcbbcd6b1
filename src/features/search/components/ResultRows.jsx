import Newspaper from "lucide-react-native/icons/newspaper";
import Tag from "lucide-react-native/icons/tag";
import { View } from "react-native";
import { AdPrice } from "@features/marketplace";
import {
  CoverImage,
  HighlightedParts,
  PressableArea,
  SearchSnippet,
  TeamBadge,
  Typography,
  UserAvatar,
} from "@shared/components";
import { formatAge, formatCount, formatMonth, joinDetails } from "@shared/format";
import { useIsLargeText } from "@shared/hooks";

/** By the API's SearchType. Each takes `result` and `onPress`. */
export const RESULT_ROWS = {
  topics: TopicRow,
  posts: PostRow,
  users: UserRow,
  news: NewsRow,
  ads: AdRow,
};

function TopicRow(props) {
  const { category, createdAt, replyCount, user } = props.result;
  const details = joinDetails(
    category,
    formatCount(replyCount, "reply", "replies"),
    formatAge(createdAt),
  );
  return <ResultRow picture={<UserAvatar user={user} />} details={details} {...props} />;
}

function PostRow(props) {
  const { createdAt, postNumber, user } = props.result;
  const details = joinDetails(user.username, `#${postNumber}`, formatAge(createdAt));
  return <ResultRow picture={<UserAvatar user={user} />} details={details} {...props} />;
}

function UserRow(props) {
  const { createdAt, user } = props.result;
  return (
    <ResultRow
      picture={<UserAvatar user={user} />}
      titleTone={user.goldNick ? "gold" : "text"}
      badge={user.team && <TeamBadge team={user.team} />}
      details={`Joined ${formatMonth(createdAt)}`}
      {...props}
    />
  );
}

function NewsRow(props) {
  const { category, createdAt, thumbnailUrl } = props.result;
  return (
    <ResultRow
      picture={
        <CoverImage uri={thumbnailUrl} icon={Newspaper} className="size-[72px] rounded-thumbnail" />
      }
      details={joinDetails(category, formatAge(createdAt))}
      {...props}
    />
  );
}

function AdRow(props) {
  const { createdAt, isSold, thumbnailUrl, user } = props.result;
  return (
    <ResultRow
      picture={
        <CoverImage uri={thumbnailUrl} icon={Tag} className="size-[72px] rounded-thumbnail" />
      }
      details={joinDetails(user.username, formatAge(createdAt))}
      {...props}
    >
      <AdPrice ad={props.result} isSold={isSold} />
    </ResultRow>
  );
}

/** `badge` follows the title, and children come between the title and the snippet. */
function ResultRow({ result, picture, titleTone, badge, details, onPress, children }) {
  const isLargeText = useIsLargeText();
  return (
    <PressableArea
      className={`gap-3 border-b border-borderSubtle px-4 pb-3 pt-4 ${isLargeText ? "" : "flex-row"}`}
      onPress={onPress}
    >
      {picture}
      <View className="shrink gap-1">
        <View className="flex-row flex-wrap items-center gap-x-1.5">
          <Typography variant="bodyBold" tone={titleTone} className="max-w-full">
            <HighlightedParts parts={result.titleParts} />
          </Typography>
          {badge}
        </View>
        {children}
        {result.snippet !== "" && <SearchSnippet parts={result.snippetParts} />}
        <Typography variant="metadata" tone="textMuted">
          {details}
        </Typography>
      </View>
    </PressableArea>
  );
}
