import type * as z from 'zod';
import type { Capability } from '../access/table';

export interface RateLimit {
  max: number;
  /** The window, in milliseconds. */
  per: number;
}

/** Holds nothing: it only carries the type of a callable's reply. */
type Reply<Output> = Output[];

export interface Contract<Needs = Capability, Input = z.ZodType, Output = unknown> {
  needs: Needs;
  input: Input;
  output?: Reply<Output>;
  /** An exact limit for each caller, across instances. It costs a write a call. */
  limit?: RateLimit;
}

/** What one callable takes and gives, and who may call it. */
export function contract<Needs extends Capability, Input extends z.ZodType, Output = void>(
  terms: Contract<Needs, Input, Output>,
) {
  return terms;
}

export function reply<Output>(): Reply<Output> {
  return [];
}
