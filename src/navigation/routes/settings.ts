import type { Routes } from '../route';

export type SettingsParams = Record<never, never>;

export const settingsRoutes: Routes<SettingsParams> = {};
