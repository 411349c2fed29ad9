import type { Routes } from '../route';

export type InboxParams = Record<never, never>;

export const inboxRoutes: Routes<InboxParams> = {};
