export type ModerationReason = never;

export const moderationCalls = {};
