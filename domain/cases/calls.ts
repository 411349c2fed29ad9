export type CasesReason = never;

export const casesCalls = {};
