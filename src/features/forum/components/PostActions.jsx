import Pencil from "lucide-react-native/icons/pencil";
import Quote from "lucide-react-native/icons/quote";
import Reply from "lucide-react-native/icons/reply";
import Share from "lucide-react-native/icons/share";
import TextCursorInput from "lucide-react-native/icons/text-cursor-input";
import UsersRound from "lucide-react-native/icons/users-round";
import { ActionList, Card, Icon, TileGrid, Typography } from "@shared/components";
import { formatNumber } from "@shared/format";
import { useShareLink } from "@shared/links";
import { buildCopyAction, buildDeleteAction, buildReportAction } from "@shared/menuActions";
import { openScreen } from "@shared/navigation";
import { requireWriteAccess, useCurrentUser } from "@shared/session";
import { useIsTopicWritable } from "../hooks/useIsTopicWritable";
import { useDeletePost } from "../hooks/usePostMutations";
import { openQuoteComposer, openReplyComposer } from "../services/composerNavigation";

export function PostActions({ topic, post, onQuotePart, onClose }) {
  const isOwnPost = useCurrentUser()?.id === post.author.id;
  const isTopicWritable = useIsTopicWritable(topic);
  const shareLink = useShareLink();
  const { mutate: deletePost } = useDeletePost();
  const reactionCount = post.reactions.reduce((sum, { count }) => sum + count, 0);

  const actions = [
    reactionCount > 0 && {
      icon: UsersRound,
      label: "See who reacted",
      detail: formatNumber(reactionCount),
      onPress: () => openScreen("ReactionList", { postId: post.id }),
    },
    buildCopyAction(post.plainText),
    {
      icon: Share,
      label: "Share post",
      onPress: () => shareLink({ title: topic.title, path: `posts/${post.id}` }),
    },
    isOwnPost &&
      isTopicWritable && {
        icon: Pencil,
        label: "Edit post",
        onPress: () => openScreen("Composer", { postId: post.id, topicTitle: topic.title }),
      },
    isOwnPost &&
      buildDeleteAction({
        noun: "post",
        message: "Its text and images are removed for everyone.",
        onConfirm: () => deletePost(post),
      }),
    !isOwnPost && buildReportAction("post", post.id, "Report post"),
  ];
  return (
    <>
      {isTopicWritable && (
        <ReplyTiles topic={topic} post={post} onQuotePart={onQuotePart} onClose={onClose} />
      )}
      <ActionList actions={actions} onClose={onClose} />
    </>
  );
}

function ReplyTiles({ topic, post, onQuotePart, onClose }) {
  const hasQuotableText = post.plainText !== "";
  const tiles = [
    { icon: Reply, label: "Reply", onPress: () => openReplyComposer(post, topic.title) },
    hasQuotableText && {
      icon: Quote,
      label: "Quote all",
      onPress: () => openQuoteComposer(post, topic.title, post.body.trim()),
    },
    hasQuotableText && { icon: TextCursorInput, label: "Quote a part", onPress: onQuotePart },
  ].filter(Boolean);

  function selectTile({ onPress }) {
    onClose();
    if (requireWriteAccess()) onPress();
  }

  return (
    <TileGrid columnCount={tiles.length}>
      {tiles.map((tile) => (
        <Card
          key={tile.label}
          className="min-h-[76px] grow items-center justify-center gap-1.5 p-1"
          onPress={() => selectTile(tile)}
        >
          <Icon icon={tile.icon} tone="textAccent" />
          <Typography variant="label" className="text-center">
            {tile.label}
          </Typography>
        </Card>
      ))}
    </TileGrid>
  );
}
