export type ProReason = never;

export const proCalls = {};
