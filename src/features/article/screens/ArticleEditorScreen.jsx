import { FormQueryBoundary } from "@shared/forms";
import { ArticleForm } from "../components/ArticleForm";
import { useEditedArticle } from "../hooks/useArticleQueries";
import { parseKind } from "../services/articleKinds";

export function ArticleEditorScreen({ navigation, route }) {
  if (route.params?.articleId) {
    return <ExistingArticleForm articleId={route.params.articleId} />;
  }
  return (
    <ArticleForm
      article={{ kind: parseKind(route.params) }}
      onSuccess={({ id }) => navigation.replace("Article", { articleId: id })}
    />
  );
}

function ExistingArticleForm({ articleId }) {
  return (
    <FormQueryBoundary query={useEditedArticle(articleId)} title="Edit article" glow="violet">
      {(article) => <ArticleForm article={article} />}
    </FormQueryBoundary>
  );
}
