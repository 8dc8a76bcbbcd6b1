import { View } from "react-native";
import { CommentList } from "@features/comment";
import {
  QueryBoundary,
  Screen,
  ScreenHeader,
  SectionHeader,
  Typography,
  UserIdentity,
} from "@shared/components";
import { formatDateTime } from "@shared/format";
import { MarkupBody } from "@shared/markup";
import { PostLabels } from "../components/PostList";
import { PostMenu } from "../components/PostMenu";
import { usePost } from "../hooks/useLobbyQueries";
import { POST_KINDS } from "../services/postKinds";

export function LobbyPostScreen({ route }) {
  const { postId } = route.params;
  const postQuery = usePost(postId);
  const post = postQuery.data;
  const header = (
    <ScreenHeader isCompact title={post ? POST_KINDS[post.kind].label : "Post"}>
      {post && <PostMenu post={post} />}
    </ScreenHeader>
  );
  return (
    <Screen isKeyboardAvoiding glow="violet" header={header}>
      <QueryBoundary query={postQuery}>
        <CommentList
          targetType="lobby_post"
          targetId={postId}
          header={<PostContent post={post} />}
          onRefresh={postQuery.refetch}
        />
      </QueryBoundary>
    </Screen>
  );
}

function PostContent({ post }) {
  return (
    <View className="gap-2.5 px-4 pt-2">
      <PostLabels post={post} />
      <Typography role="heading" variant="display">
        {post.title}
      </Typography>
      <UserIdentity user={post.author} detail={formatDateTime(post.createdAt)} />
      <MarkupBody nodes={post.bodyNodes} />
      <SectionHeader title="Comments" />
    </View>
  );
}
