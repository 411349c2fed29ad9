export type InboxReason = never;

export const inboxCalls = {};
