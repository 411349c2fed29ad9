export const REACTION_KINDS = ['like', 'angry', 'sad', 'hopeful'] as const;
export type ReactionKind = (typeof REACTION_KINDS)[number];
export type ReactionCounts = Record<ReactionKind, number>;

/** reactions/{newsId}_{userId}: read by its owner alone. */
export interface Reaction {
  userId: string;
  newsId: string;
  kind: ReactionKind;
}

export const reactionId = (newsId: string, userId: string) => `${newsId}_${userId}`;

export const NO_REACTIONS: ReactionCounts = { like: 0, angry: 0, sad: 0, hopeful: 0 };

/** The counts once one person has changed their reaction. Null is no reaction. */
export function moveReaction(
  counts: ReactionCounts,
  from: ReactionKind | null,
  to: ReactionKind | null,
): ReactionCounts {
  const moved = { ...counts };
  if (from) moved[from] = Math.max(0, moved[from] - 1);
  if (to) moved[to] += 1;
  return moved;
}
