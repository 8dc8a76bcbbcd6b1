import Share from "lucide-react-native/icons/share";
import { CommentList } from "@features/comment";
import { IconButton, QueryBoundary, Screen, ScreenHeader } from "@shared/components";
import { isClientError } from "@shared/http";
import { useShareLink } from "@shared/links";
import { useIsModerator } from "@shared/session";
import { useArticle } from "../hooks/useArticleQueries";
import { ARTICLE_KINDS } from "../services/articleKinds";
import { ArticleContent } from "./ArticleContent";
import { ArticleMenu } from "./ArticleMenu";
import { ArticleSkeleton } from "./ArticleSkeletons";

/** An article and its comments, as a screen or a tablet's detail pane. */
export function ArticleView({ articleId, onDeleted }) {
  const query = useArticle(articleId);
  const isModerator = useIsModerator();
  const shareLink = useShareLink();
  const article = isClientError(query.error) ? undefined : query.data;
  const { title = "Article", glow = "violet" } = ARTICLE_KINDS[article?.kind] ?? {};

  const header = (
    <ScreenHeader isCompact title={title}>
      {article?.isPublished && (
        <IconButton
          icon={Share}
          label="Share"
          onPress={() => shareLink({ title: article.title, path: `articles/${articleId}` })}
        />
      )}
      {article && isModerator && <ArticleMenu article={article} onDeleted={onDeleted} />}
    </ScreenHeader>
  );
  return (
    <Screen isKeyboardAvoiding glow={glow} header={header}>
      <QueryBoundary query={query} skeleton={<ArticleSkeleton />}>
        <CommentList
          targetType="article"
          targetId={articleId}
          header={<ArticleContent article={article} />}
          onRefresh={query.refetch}
        />
      </QueryBoundary>
    </Screen>
  );
}
