import { useIsFocused } from "@react-navigation/native";
import { BlurView } from "expo-blur";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RemoteImage, Typography } from "@shared/components";
import { useAndroidBack } from "@shared/hooks";
import { requireWriteAccess } from "@shared/session";
import { useSetReaction } from "../hooks/usePostMutations";
import { PostActions } from "./PostActions";
import { PostHeader } from "./PostHeader";
import { ReactionMenu } from "./ReactionMenu";

/** What a long press opens: the reactions above the lifted post, and its actions below. */
export function PostMenu({ topic, post, onQuotePart, onClose }) {
  const insets = useSafeAreaInsets();
  const toggleReaction = useSetReaction(post);
  useAndroidBack(useIsFocused(), onClose);

  function selectReaction(kind) {
    onClose();
    if (requireWriteAccess()) toggleReaction(kind);
  }

  return (
    <Animated.View
      entering={FadeIn.duration(120)}
      style={StyleSheet.absoluteFill}
      onAccessibilityEscape={onClose}
    >
      <BlurView tint="dark" intensity={70} style={StyleSheet.absoluteFill} />
      <ScrollView
        bounces={false}
        className="bg-scrim"
        contentContainerClassName="grow items-center justify-end"
      >
        <Pressable
          role="button"
          aria-label="Close post menu"
          className="absolute inset-0"
          onPress={onClose}
        />
        <View
          className="my-auto w-full max-w-[480px] gap-2 px-4 pb-4"
          style={{ paddingTop: insets.top + 44, pointerEvents: "box-none" }}
        >
          <ReactionMenu selectedKind={post.ownReaction} onSelect={selectReaction} />
          <View className="gap-2 rounded-hero border border-borderSubtle bg-sheetBackground p-3.5">
            <PostHeader post={post} isAuthorLinked={false} />
            <Typography numberOfLines={3}>{post.plainText}</Typography>
            {post.images.length > 0 && (
              <RemoteImage
                uri={post.images[0].thumbnailUrl}
                className="h-28 rounded-control bg-controlBackground"
              />
            )}
          </View>
        </View>
        <View
          className="w-full max-w-[480px] gap-3 rounded-t-sheet bg-sheetBackground p-4"
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          <PostActions topic={topic} post={post} onQuotePart={onQuotePart} onClose={onClose} />
        </View>
      </ScrollView>
    </Animated.View>
  );
}
