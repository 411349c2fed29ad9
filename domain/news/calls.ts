export type NewsReason = never;

export const newsCalls = {};
