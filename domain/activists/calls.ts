export type ActivistsReason = never;

export const activistsCalls = {};
