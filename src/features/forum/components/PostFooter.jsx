import Ellipsis from "lucide-react-native/icons/ellipsis";
import Reply from "lucide-react-native/icons/reply";
import ThumbsUp from "lucide-react-native/icons/thumbs-up";
import { View } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";
import { IconButton, PressableArea, Typography } from "@shared/components";
import { formatNumber } from "@shared/format";
import { useSetReaction } from "../hooks/usePostMutations";
import { openReplyComposer } from "../services/composerNavigation";
import { REACTIONS } from "../services/reactions";
import { ReactionSymbol } from "./ReactionSymbol";

const SELECTION_ANIMATION = {
  animationName: { "50%": { transform: [{ scale: 1.2 }] } },
  animationDuration: "240ms",
};

export function PostFooter({ post, topicTitle, isTopicWritable, onOpenMenu }) {
  const toggleReaction = useSetReaction(post);
  const hasOwnThumb = post.ownReaction === "thumb";
  return (
    <View className="-mr-3 -mt-1.5 flex-row flex-wrap items-center gap-x-1.5">
      {post.reactions.map(({ kind, count }) => (
        <ReactionChip
          key={kind}
          kind={kind}
          count={count}
          isOwn={kind === post.ownReaction}
          onPress={() => toggleReaction(kind)}
        />
      ))}
      <View className="ml-auto flex-row">
        <IconButton
          isWrite
          icon={ThumbsUp}
          label={hasOwnThumb ? "Remove thumbs up" : "Give a thumbs up"}
          size={18}
          tone={hasOwnThumb ? "textAccent" : "textMuted"}
          onPress={() => toggleReaction("thumb")}
        />
        {isTopicWritable && (
          <IconButton
            isWrite
            icon={Reply}
            label={`Reply to post ${post.postNumber}`}
            size={18}
            tone="textMuted"
            onPress={() => openReplyComposer(post, topicTitle)}
          />
        )}
        <IconButton
          icon={Ellipsis}
          label={`Reactions and actions for post ${post.postNumber}`}
          size={18}
          tone="textMuted"
          onPress={onOpenMenu}
        />
      </View>
    </View>
  );
}

function ReactionChip({ kind, count, isOwn, onPress }) {
  const isMotionReduced = useReducedMotion();
  const surface = isOwn ? "border-accent bg-accentTint" : "border-transparent bg-controlBackground";
  return (
    <PressableArea
      isWrite
      aria-label={`${REACTIONS[kind].label}: ${count}`}
      aria-selected={isOwn}
      className="min-h-11 min-w-11 justify-center"
      onPress={onPress}
    >
      <Animated.View style={isOwn && !isMotionReduced ? SELECTION_ANIMATION : undefined}>
        <View
          className={`min-h-[30px] flex-row items-center gap-1 rounded-full border px-2 ${surface}`}
        >
          <ReactionSymbol kind={kind} />
          <Typography variant="label" tone={isOwn ? "textAccent" : "textSecondary"}>
            {formatNumber(count)}
          </Typography>
        </View>
      </Animated.View>
    </PressableArea>
  );
}
