import type * as z from 'zod';
import type { Capability } from '../access/table';

export interface RateLimit {
  max: number;
  /** The window, in milliseconds. */
  per: number;
}

export interface Contract<Input extends z.ZodType = z.ZodType, Output = unknown> {
  needs: Capability;
  input: Input;
  /** Only carries the reply's type: see `reply`. */
  output?: Output;
  /** An exact limit for each caller, across instances. It costs a write a call. */
  limit?: RateLimit;
}

/** What one callable takes and gives, and who may call it. */
export function contract<Input extends z.ZodType, Output = void>(terms: Contract<Input, Output>) {
  return terms;
}

export function reply<Output>(): Output | undefined {
  return undefined;
}
