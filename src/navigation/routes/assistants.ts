import type { Routes } from '../route';

export type AssistantsParams = Record<never, never>;

export const assistantsRoutes: Routes<AssistantsParams> = {};
