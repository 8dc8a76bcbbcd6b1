import Beer from "lucide-react-native/icons/beer";
import FilePlay from "lucide-react-native/icons/file-play";
import House from "lucide-react-native/icons/house";
import MessageSquare from "lucide-react-native/icons/message-square";
import Newspaper from "lucide-react-native/icons/newspaper";
import Shield from "lucide-react-native/icons/shield";
import Swords from "lucide-react-native/icons/swords";
import Trophy from "lucide-react-native/icons/trophy";
import { ROLE_LABELS } from "@features/esport";
import { formatCount, formatDate, joinDetails } from "@shared/format";
import { openScreen } from "@shared/navigation";
/** @import * as Api from "@shared/http/schema" */

const PLACING_LABELS = { 1: "Champion", 2: "Runner-up", 3: "Third place" };

/** The singular and plural nouns of each StoryCountKind. */
const COUNT_NOUNS = {
  posts: ["post", "posts"],
  matches: ["match", "matches"],
  tournaments: ["tournament", "tournaments"],
  lobbies: ["5v5 game", "5v5 games"],
  demos: ["demo", "demos"],
  photos: ["photo", "photos"],
  articles: ["article", "articles"],
  predictions: ["prediction", "predictions"],
  beers: ["beer", "beers"],
};

/** By the API's StoryEventKind. Each returns the props of an event's card. */
const EVENT_DESCRIBERS = {
  joined: () => ({ icon: House, title: "Joined the community" }),
  first_post: ({ name, refId }) => ({
    icon: MessageSquare,
    title: "First post",
    detail: name,
    onPress: () => openScreen("Post", { postId: refId }),
  }),
  medal: ({ name, detail }) => ({ title: `${name} medal`, detail, isHighlight: true }),
  team_joined: ({ name, detail, refId }) => ({
    icon: Shield,
    title: `Joined ${name}`,
    detail: ROLE_LABELS[detail],
    onPress: () => openScreen("Team", { teamId: refId }),
  }),
  team_left: ({ name, refId }) => ({
    icon: Shield,
    title: `Left ${name}`,
    onPress: () => openScreen("Team", { teamId: refId }),
  }),
  // name is empty when the giver's account is deleted.
  first_beer: ({ name, refId }) => ({
    icon: Beer,
    title: `First beer, from ${name || "a former member"}`,
    onPress: name ? () => openScreen("UserDetail", { userId: refId }) : undefined,
  }),
  placing: ({ name, detail, refId }) => ({
    icon: Trophy,
    title: PLACING_LABELS[detail],
    detail: name,
    onPress: () => openScreen("Tournament", { tournamentId: refId }),
  }),
  first_lobby: ({ name, refId }) => ({
    icon: Swords,
    title: "First 5v5",
    detail: name,
    onPress: () => openScreen("Lobby", { lobbyId: refId }),
  }),
  first_article: ({ name, refId }) => ({
    icon: Newspaper,
    title: "First article",
    detail: name,
    onPress: () => openScreen("Article", { articleId: refId }),
  }),
  demo: ({ name, detail, refId }) => ({
    icon: FilePlay,
    title: name,
    detail: joinDetails("Demo", detail),
    date: undefined,
    onPress: () => openScreen("Demo", { demoId: refId }),
  }),
};

/**
 * Skips the kinds that a newer server has added.
 *
 * @param {Api.StoryYear} storyYear
 */
export function describeEvents({ events }) {
  return events
    .filter((event) => event.kind in EVENT_DESCRIBERS)
    .map((event) => ({
      imageUrl: event.imageUrl,
      // The server groups by UTC year, so the UTC date is shown.
      date: formatDate(event.occurredAt.split("T")[0]),
      ...EVENT_DESCRIBERS[event.kind](event),
    }));
}

/** @param {Api.StoryYear} storyYear */
export function formatCounts({ counts }) {
  return joinDetails(
    ...counts.map(
      ({ kind, count }) => COUNT_NOUNS[kind] && formatCount(count, ...COUNT_NOUNS[kind]),
    ),
  );
}

/** Returns the photo events of storyYear in the form that PhotoStrip takes. */
export function listPhotos({ year, events }) {
  return events
    .filter((event) => event.kind === "photo")
    .map(({ refId, name, imageUrl }) => ({
      id: refId,
      year,
      caption: name,
      image: { thumbnailUrl: imageUrl },
    }));
}

/** @param {Api.StoryYear | undefined} storyYear */
export function getPostCount(storyYear) {
  return storyYear?.counts.find(({ kind }) => kind === "posts")?.count ?? 0;
}
