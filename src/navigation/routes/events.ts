import type { Routes } from '../route';

export type EventsParams = Record<never, never>;

export const eventsRoutes: Routes<EventsParams> = {};
