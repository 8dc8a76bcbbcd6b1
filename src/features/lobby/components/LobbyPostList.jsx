import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import { useState } from "react";
import { View } from "react-native";
import {
  Card,
  CardSkeleton,
  ChipGroup,
  PaginatedList,
  QueryBoundary,
  Typography,
  UserIdentity,
} from "@shared/components";
import { formatAge, formatCount, joinDetails } from "@shared/format";
import { openScreen } from "@shared/navigation";
import { useRefetchOnFocus } from "@shared/query";
import { useLobbyPostGames, useLobbyPostList } from "../hooks/useLobbyQueries";
import { LobbyPostLabels } from "./LobbyPostLabels";

const ALL_GAMES = "";

export function LobbyPostList({ filter: kind, emptyState }) {
  const [game, setGame] = useState(ALL_GAMES);
  const postsQuery = useLobbyPostList({ kind, game });
  useRefetchOnFocus(postsQuery);
  // The selected game stays an option after its last post has gone.
  const games = new Set([ALL_GAMES, ...(useLobbyPostGames(kind).data?.items ?? []), game]);
  return (
    <>
      <View className="py-1.5">
        {games.size > 1 && (
          <ChipGroup
            options={Array.from(games, (value) => ({ value, label: value || "All games" }))}
            value={game}
            onChange={setGame}
          />
        )}
      </View>
      <QueryBoundary query={postsQuery} skeleton={<CardSkeleton />}>
        <PaginatedList
          key={game}
          query={postsQuery}
          emptyState={{ icon: Gamepad2, ...emptyState }}
          renderItem={({ item }) => <LobbyPostSummary post={item} />}
        />
      </QueryBoundary>
    </>
  );
}

function LobbyPostSummary({ post }) {
  return (
    <Card
      className="mx-4 mb-2.5 gap-1.5 px-3.5 pb-2 pt-3.5"
      onPress={() => openScreen("LobbyPost", { postId: post.id })}
    >
      <LobbyPostLabels post={post} />
      <Typography variant="title">{post.title}</Typography>
      <Typography variant="footnote" tone="textSecondary" numberOfLines={2}>
        {post.plainText}
      </Typography>
      <UserIdentity
        isLinked={false}
        user={post.author}
        avatarSize={32}
        detail={joinDetails(
          formatAge(post.createdAt),
          post.commentCount > 0 && formatCount(post.commentCount, "comment"),
        )}
      />
    </Card>
  );
}
