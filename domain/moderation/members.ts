import type { Breach } from './reports';

export const BLOCKED_MAX = 500;

/** blockLists/{uid}: the people whom its owner doesn't want to read, oldest first. */
export interface BlockList {
  userIds: string[];
}

export const SUSPENSION_DAYS = [1, 7, 30, 365] as const;
export type SuspensionDays = (typeof SUSPENSION_DAYS)[number];

/** suspensions/{uid}: lets staff see who is suspended without reading private accounts. */
export interface Suspension {
  reason: Breach;
  until: number;
}
