export type AccountReason = never;

export const accountCalls = {};
