import type { Day } from '../common/time';

/** Where a legal fact can be checked, and the last day on which it is known to have held. */
export interface Source {
  url: string;
  asOf: Day;
}
