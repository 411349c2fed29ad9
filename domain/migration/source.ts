/** Where a legal fact can be checked, and when it is last known to have held. */
export interface Source {
  url: string;
  /** YYYY-MM-DD, or YYYY-MM where only the month is known. */
  asOf: string;
}
