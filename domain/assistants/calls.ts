export type AssistantsReason = never;

export const assistantsCalls = {};
