import type { Routes } from '../route';

export type ModerationParams = Record<never, never>;

export const moderationRoutes: Routes<ModerationParams> = {};
