import { View } from "react-native";
import { CommentList } from "@features/comment";
import {
  QueryBoundary,
  Screen,
  ScreenHeader,
  SectionHeader,
  TextSkeleton,
  Typography,
  UserIdentity,
} from "@shared/components";
import { formatDateTime } from "@shared/format";
import { MarkupBody } from "@shared/markup";
import { LobbyPostLabels } from "../components/LobbyPostLabels";
import { LobbyPostMenu } from "../components/LobbyPostMenu";
import { useLobbyPost } from "../hooks/useLobbyQueries";
import { LOBBY_POST_KINDS } from "../services/lobbyPostKinds";

export function LobbyPostScreen({ route }) {
  const { postId } = route.params;
  const postQuery = useLobbyPost(postId);
  const post = postQuery.data;
  const header = (
    <ScreenHeader isCompact title={post ? LOBBY_POST_KINDS[post.kind].label : "Post"}>
      {post && <LobbyPostMenu post={post} />}
    </ScreenHeader>
  );
  return (
    <Screen isKeyboardAvoiding glow="violet" header={header}>
      <QueryBoundary query={postQuery} skeleton={<TextSkeleton />}>
        <CommentList
          targetType="lobby_post"
          targetId={postId}
          header={<LobbyPostContent post={post} />}
          onRefresh={postQuery.refetch}
        />
      </QueryBoundary>
    </Screen>
  );
}

function LobbyPostContent({ post }) {
  return (
    <View className="gap-2.5 px-4 pt-2">
      <LobbyPostLabels post={post} />
      <Typography role="heading" variant="display">
        {post.title}
      </Typography>
      <UserIdentity user={post.author} detail={formatDateTime(post.createdAt)} />
      <MarkupBody nodes={post.bodyNodes} />
      <SectionHeader title="Comments" />
    </View>
  );
}
