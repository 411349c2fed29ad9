export type CommentsReason = never;

export const commentsCalls = {};
