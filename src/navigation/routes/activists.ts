import type { Routes } from '../route';

export type ActivistsParams = Record<never, never>;

export const activistsRoutes: Routes<ActivistsParams> = {};
