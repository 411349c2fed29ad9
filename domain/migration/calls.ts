export type MigrationReason = never;

export const migrationCalls = {};
