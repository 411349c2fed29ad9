import type { AxiosResponse } from 'axios';
import * as z from 'zod';

/** No real source lives on this machine, so what comes from it is never credited to one. */
export function isSampleSource(url: string): boolean {
  return /^(127(\.\d+){3}|localhost|\[::1\])$/.test(new URL(url).hostname);
}

export function bodyOf({ status, data }: AxiosResponse<Buffer>): Buffer {
  if (status !== 200) throw new Error(`HTTP ${status}`);
  return data;
}

export function parseReply<S extends z.ZodType>(schema: S, json: Buffer | string): z.output<S> {
  const reply = schema.safeParse(JSON.parse(json.toString()));
  if (!reply.success) throw new Error(z.prettifyError(reply.error).slice(0, 500));
  return reply.data;
}

/** Lets every source finish, then fails the job if any did. */
export async function settleSources(work: Record<string, Promise<unknown>>): Promise<void> {
  const failures: string[] = [];
  await Promise.all(
    Object.entries(work).map(([source, done]) =>
      // Only the message: a failed request carries its headers, and with them any key.
      done.catch((error: Error) => failures.push(`${source}: ${error.message}`)),
    ),
  );
  if (failures.length > 0) throw new Error(failures.join('\n'));
}
