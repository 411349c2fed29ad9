export type BlogReason = never;

export const blogCalls = {};
