export type EventsReason = never;

export const eventsCalls = {};
