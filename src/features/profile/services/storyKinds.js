import Beer from "lucide-react-native/icons/beer";
import House from "lucide-react-native/icons/house";
import Medal from "lucide-react-native/icons/medal";
import MessageSquare from "lucide-react-native/icons/message-square";
import Shield from "lucide-react-native/icons/shield";
import { formatCount, formatDate, joinDetails } from "@shared/format";
import { openScreen } from "@shared/navigation";
/** @import * as Api from "@shared/http/schema" */

const TEAM_ROLE_LABELS = {
  captain: "Captain",
  player: "Player",
  substitute: "Substitute",
  coach: "Coach",
};

/** The singular and plural nouns of each StoryCountKind. */
const COUNT_NOUNS = { posts: ["post", "posts"], beers: ["beer", "beers"] };

/** By the API's StoryEventKind. Each returns the props of an event's card. */
const EVENT_DESCRIBERS = {
  joined: () => ({ icon: House, title: "Joined the community" }),
  first_post: ({ name, refId }) => ({
    icon: MessageSquare,
    title: "First post",
    detail: name,
    onPress: () => openScreen("Post", { postId: refId }),
  }),
  medal: ({ name, detail }) => ({ icon: Medal, title: `${name} medal`, detail, isHighlight: true }),
  team_joined: ({ name, detail, refId }) => ({
    icon: Shield,
    title: `Joined ${name}`,
    detail: TEAM_ROLE_LABELS[detail],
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

/** @param {Api.StoryYear | undefined} storyYear */
export function getPostCount(storyYear) {
  return storyYear?.counts.find(({ kind }) => kind === "posts")?.count ?? 0;
}
