export type BusinessReason = never;

export const businessCalls = {};
