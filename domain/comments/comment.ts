import * as z from 'zod';
import { documentId, paragraphs } from '../common/schemas';
import { cleanLine, fold } from '../common/text';
import { HOUR } from '../common/time';

export const COMMENT_MAX = 1000;
export const commentBody = paragraphs(1, COMMENT_MAX);

export const commentTarget = z.object({
  targetType: z.enum(['news', 'post', 'campaign']),
  targetId: documentId,
});
export type CommentTarget = z.output<typeof commentTarget>;

export type CommentStatus = 'visible' | 'flagged' | 'removed';

/** comments/{id}. It holds no name: readers take that from the author's profile. */
export interface Comment extends CommentTarget {
  /** Null once the author has deleted their account. */
  userId: string | null;
  body: string;
  status: CommentStatus;
  createdAt: number;
}

/** How a change of status moves the target's `commentCount`, which counts what readers see. */
export function countChange(from: CommentStatus, to: CommentStatus): number {
  return Number(to === 'visible') - Number(from === 'visible');
}

const SLOGAN_MAX = 40;
const COPIES_ALLOWED = 2;

/** Whether the author just said this here, or is pasting it everywhere. A slogan may travel. */
export function repeatsItself(comment: Comment, earlier: readonly Comment[]): boolean {
  const gist = ({ body }: Comment) => fold(cleanLine(body));
  const copies = earlier.filter(
    (other) => comment.createdAt - other.createdAt < HOUR && gist(other) === gist(comment),
  );
  if (copies.some(({ targetId }) => targetId === comment.targetId)) return true;
  return comment.body.length > SLOGAN_MAX && copies.length >= COPIES_ALLOWED;
}
