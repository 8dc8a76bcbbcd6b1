import { useIsFocused } from "@react-navigation/native";
import { BlurView } from "expo-blur";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RemoteImage, Typography } from "@shared/components";
import { useAndroidBack, useIsShortWindow, useIsTablet } from "@shared/hooks";
import { requireWriteAccess } from "@shared/session";
import { useSetReaction } from "../hooks/usePostMutations";
import { PostActions } from "./PostActions";
import { PostHeader } from "./PostHeader";
import { ReactionMenu } from "./ReactionMenu";

/** What a long press opens: the reactions above the lifted post, and its actions below. */
export function PostMenu({ topic, post, onQuotePart, onClose }) {
  const insets = useSafeAreaInsets();
  const isTablet = useIsTablet();
  const isShortWindow = useIsShortWindow();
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
        contentContainerClassName="grow items-center justify-center"
      >
        <Pressable
          role="button"
          aria-label="Close post menu"
          className="absolute inset-0"
          onPress={onClose}
        />
        <View
          className={`w-full max-w-[480px] gap-2 ${isTablet ? "pb-2" : "my-auto px-4 pb-4"}`}
          style={{ paddingTop: insets.top + 16, pointerEvents: "box-none" }}
        >
          <ReactionMenu selectedKind={post.ownReaction} onSelect={selectReaction} />
          <View className="gap-2 rounded-hero border border-borderSubtle bg-sheetBackground p-3.5">
            <PostHeader post={post} isAuthorLinked={false} />
            <Typography numberOfLines={isShortWindow ? 1 : 3}>{post.plainText}</Typography>
            {post.images.length > 0 && !isShortWindow && (
              <RemoteImage
                uri={post.images[0].thumbnailUrl}
                className="h-28 rounded-control bg-controlBackground"
              />
            )}
          </View>
        </View>
        <View
          className={`w-full max-w-[480px] gap-3 bg-sheetBackground p-4 ${isTablet ? "rounded-sheet" : "rounded-t-sheet"}`}
          style={{ paddingBottom: 16 + (isTablet ? 0 : insets.bottom) }}
        >
          <PostActions topic={topic} post={post} onQuotePart={onQuotePart} onClose={onClose} />
        </View>
      </ScrollView>
    </Animated.View>
  );
}
