import EyeOff from "lucide-react-native/icons/eye-off";
import Pencil from "lucide-react-native/icons/pencil";
import { ActionMenu } from "@shared/components";
import { buildDeleteAction } from "@shared/menuActions";
import { openScreen } from "@shared/navigation";
import { useDeleteArticle, useSetPublished } from "../hooks/useArticleMutations";
import { ARTICLE_KINDS } from "../services/articleKinds";

/** A moderator's header button and its actions. */
export function ArticleMenu({ article, onDeleted }) {
  const { mutate: setPublished } = useSetPublished(article);
  const { mutate: deleteArticle } = useDeleteArticle();
  const { noun } = ARTICLE_KINDS[article.kind];

  const actions = [
    {
      icon: Pencil,
      label: `Edit ${noun}`,
      isWrite: true,
      onPress: () => openScreen("ArticleEditor", { articleId: article.id }),
    },
    article.isPublished && {
      icon: EyeOff,
      label: "Move to drafts",
      isWrite: true,
      onPress: () => setPublished(false),
    },
    buildDeleteAction({
      noun,
      message: "Its comments go with it. This can’t be undone.",
      onConfirm: () => deleteArticle(article.id, { onSuccess: onDeleted }),
    }),
  ];
  return <ActionMenu label="Editor actions" title={article.title} actions={actions} />;
}
