export type ServicesReason = never;

export const servicesCalls = {};
