export const FOLLOWS_MAX = 90;

/** follows/{followerId}_{authorId}. Only the follower reads it: whom one reads is private. */
export interface Follow {
  followerId: string;
  authorId: string;
}

export function followId({ followerId, authorId }: Follow): string {
  return `${followerId}_${authorId}`;
}
