/** A sentence for each reason. The plain key is the plural, and `_one` adds a singular. */
export type Wording<Reason extends string> = Record<Reason, string> &
  Partial<Record<`${Reason}_one`, string>>;
