import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';

/** One kind of staff work: a chip on the Moderation screen, and what fills the screen under it. */
export interface Queue {
  id: string;
  label: ParseKeys;
  /** How many wait. Read again after any write that refreshes ['moderation']. */
  count?(): Promise<number>;
  List: ComponentType;
}
