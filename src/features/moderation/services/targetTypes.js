import { openScreen } from "@shared/navigation";

/** By the API's target type: its name for users, and the route and parameter that show it. */
const TARGET_TYPES = {
  post: { noun: "post", routeName: "Post", paramName: "postId" },
  topic: { noun: "topic", routeName: "Thread", paramName: "topicId" },
  comment: { noun: "comment" },
  message: { noun: "message" },
  guestbook_entry: { noun: "guestbook entry" },
  user: { noun: "profile", routeName: "UserDetail", paramName: "userId" },
  ad: { noun: "ad", routeName: "Ad", paramName: "adId" },
  team: { noun: "clan", routeName: "Clan", paramName: "teamId" },
  lobby: { noun: "lobby", routeName: "Lobby", paramName: "lobbyId" },
  lobby_post: { noun: "lobby post", routeName: "LobbyPost", paramName: "postId" },
  clan_challenge: { noun: "clan match", routeName: "ClanChallenge", paramName: "challengeId" },
  article: { noun: "article", routeName: "Article", paramName: "articleId" },
  match: { noun: "match", routeName: "Match", paramName: "matchId" },
  tournament: { noun: "tournament", routeName: "Tournament", paramName: "tournamentId" },
  photo: { noun: "photo", routeName: "Photo", paramName: "photoId" },
  demo: { noun: "demo", routeName: "Demo", paramName: "demoId" },
  gallery: { noun: "memorial", routeName: "Memorial", paramName: "galleryId" },
};

export function getTargetNoun(targetType) {
  return TARGET_TYPES[targetType]?.noun ?? "content";
}

/** Returns the function that opens a target, or undefined when no screen shows it. */
export function buildTargetOpener(targetType, targetId) {
  const { routeName, paramName } = TARGET_TYPES[targetType] ?? {};
  return routeName && (() => openScreen(routeName, { [paramName]: targetId }));
}
