import type { Routes } from '../route';

export type MigrationParams = Record<never, never>;

export const migrationRoutes: Routes<MigrationParams> = {};
