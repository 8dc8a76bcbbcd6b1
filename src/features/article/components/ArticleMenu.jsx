import Ellipsis from "lucide-react-native/icons/ellipsis";
import EyeOff from "lucide-react-native/icons/eye-off";
import Pencil from "lucide-react-native/icons/pencil";
import { ActionSheet, IconButton } from "@shared/components";
import { useDisclosure } from "@shared/hooks";
import { buildDeleteAction } from "@shared/menuActions";
import { openScreen } from "@shared/navigation";
import { useDeleteArticle, useSetPublished } from "../hooks/useArticleMutations";
import { ARTICLE_KINDS } from "../services/articleKinds";

/** A moderator's header button and its actions. */
export function ArticleMenu({ article, onDeleted }) {
  const menu = useDisclosure();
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
  return (
    <>
      <IconButton icon={Ellipsis} label="Editor actions" onPress={menu.onOpen} />
      <ActionSheet {...menu} title={article.title} actions={actions} />
    </>
  );
}
