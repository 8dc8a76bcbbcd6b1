import Compass from "lucide-react-native/icons/compass";
import Gamepad2 from "lucide-react-native/icons/gamepad-2";
import Newspaper from "lucide-react-native/icons/newspaper";

/** By the API's ArticleKind. */
export const ARTICLE_KINDS = {
  news: {
    title: "News",
    noun: "article",
    icon: Newspaper,
    glow: "violet",
    emptyMessage: "Results, transfers and community news will appear here.",
  },
  review: {
    title: "Reviews",
    noun: "review",
    icon: Gamepad2,
    glow: "gold",
    emptyMessage: "Our verdicts on games and gear will appear here.",
  },
  guide: {
    title: "Guides",
    noun: "guide",
    icon: Compass,
    glow: "teal",
    emptyMessage: "Tactics, configs and how-tos will appear here.",
  },
};

/** Returns the kind that a route's parameters name. A deep link may have none, or an unknown one. */
export function parseKind(params) {
  return Object.keys(ARTICLE_KINDS).find((kind) => kind === params?.kind) ?? "news";
}
