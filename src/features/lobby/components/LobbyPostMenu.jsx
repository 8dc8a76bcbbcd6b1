import { useNavigation } from "@react-navigation/native";
import Pencil from "lucide-react-native/icons/pencil";
import Share from "lucide-react-native/icons/share";
import { ActionMenu } from "@shared/components";
import { useShareLink } from "@shared/links";
import { buildDeleteAction, buildReportAction } from "@shared/menuActions";
import { openScreen } from "@shared/navigation";
import { useCurrentUser } from "@shared/session";
import { useLobbyAction } from "../hooks/useLobbyMutations";
import { deleteLobbyPost } from "../services/lobbyRequests";

export function LobbyPostMenu({ post: { id: postId, title, author, isExpired } }) {
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const { runAction } = useLobbyAction();
  const isAuthor = useCurrentUser()?.id === author.id;

  async function deleteAndGoBack() {
    await deleteLobbyPost(postId);
    navigation.goBack();
  }

  const actions = [
    {
      icon: Share,
      label: "Share",
      onPress: () => shareLink({ title, path: `lobby-posts/${postId}` }),
    },
    isAuthor && {
      icon: Pencil,
      label: isExpired ? "Edit and renew" : "Edit post",
      isWrite: true,
      onPress: () => openScreen("LobbyPostEditor", { postId }),
    },
    isAuthor &&
      buildDeleteAction({
        noun: "post",
        message: "Its comments are removed too.",
        onConfirm: () => runAction(deleteAndGoBack),
      }),
    !isAuthor && buildReportAction("lobby_post", postId),
  ];
  return (
    <ActionMenu label="Post options" title="Post" subtitle={author.username} actions={actions} />
  );
}
