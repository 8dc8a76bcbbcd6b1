import { ArticleView } from "../components/ArticleView";

export function ArticleScreen({ navigation, route }) {
  const { articleId } = route.params;
  return (
    <ArticleView key={articleId} articleId={articleId} onDeleted={() => navigation.goBack()} />
  );
}
