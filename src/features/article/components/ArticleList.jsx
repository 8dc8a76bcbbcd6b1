import { View } from "react-native";
import { PaginatedList, QueryBoundary } from "@shared/components";
import { useIsLargeText } from "@shared/hooks";
import { useRefetchOnFocus } from "@shared/query";
import { useArticleList } from "../hooks/useArticleQueries";
import { ARTICLE_KINDS } from "../services/articleKinds";
import { ArticleSkeleton, CardListSkeleton } from "./ArticleSkeletons";
import { GuideTile } from "./GuideTile";
import { NewsItem } from "./NewsItem";
import { ReviewCard } from "./ReviewCard";

const LAYOUTS = {
  news: { Item: NewsItem, Placeholder: ArticleSkeleton, maxColumnCount: 1 },
  review: { Item: ReviewCard, Placeholder: CardListSkeleton, maxColumnCount: 1 },
  guide: { Item: GuideTile, Placeholder: CardListSkeleton, maxColumnCount: 2 },
};

// With each item's own padding, this makes the screen's gutter.
const CONTENT_STYLE = { paddingHorizontal: 10, paddingBottom: 10 };

export function ArticleList({ kind, filter, emptyAction, selectedArticleId, onOpen }) {
  const query = useArticleList(kind, filter);
  useRefetchOnFocus(query);
  const { Item, Placeholder, maxColumnCount } = LAYOUTS[kind];
  const columnCount = useIsLargeText() ? 1 : maxColumnCount;

  const renderArticle = ({ item, index }) => (
    <View
      className={`grow rounded-hero p-1.5 ${item.id === selectedArticleId ? "bg-selectedRow" : "bg-transparent"}`}
    >
      <Item article={item} index={index} onPress={() => onOpen({ articleId: item.id })} />
    </View>
  );

  return (
    <QueryBoundary query={query} skeleton={<Placeholder columnCount={columnCount} />}>
      <PaginatedList
        query={query}
        numColumns={columnCount}
        contentContainerStyle={CONTENT_STYLE}
        emptyState={{ ...describeEmptyList(kind, filter), action: emptyAction }}
        renderItem={renderArticle}
      />
    </QueryBoundary>
  );
}

function describeEmptyList(kind, { isDraft }) {
  const { title, icon, emptyMessage } = ARTICLE_KINDS[kind];
  return isDraft
    ? { icon, title: "No drafts", message: "What you save without publishing waits here." }
    : { icon, title: `No ${title.toLowerCase()} yet`, message: emptyMessage };
}
