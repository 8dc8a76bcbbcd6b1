/** @import { ReactionKind, ReactionState } from "@shared/http/schema" */

/** By ReactionKind, in display order. "gg" is drawn as text. */
export const REACTIONS = {
  thumb: { label: "Thumbs up", emoji: "👍" },
  laugh: { label: "Laugh", emoji: "😂" },
  fire: { label: "Fire", emoji: "🔥" },
  heart: { label: "Heart", emoji: "❤️" },
  gg: { label: "GG" },
  wow: { label: "Wow", emoji: "😮" },
  sad: { label: "Sad", emoji: "😢" },
};

/**
 * Predicts the server's answer, for the optimistic update.
 *
 * @param {ReactionState} state
 * @param {ReactionKind | null} newKind
 * @returns {ReactionState}
 */
export function replaceOwnReaction({ reactions, ownReaction }, newKind) {
  const counts = Object.fromEntries(reactions.map(({ kind, count }) => [kind, count]));
  if (ownReaction) counts[ownReaction] -= 1;
  if (newKind) counts[newKind] = (counts[newKind] ?? 0) + 1;
  const kindsInUse = Object.keys(REACTIONS).filter((kind) => counts[kind] > 0);
  return {
    reactions: kindsInUse.map((kind) => ({ kind, count: counts[kind] })),
    ownReaction: newKind,
  };
}
