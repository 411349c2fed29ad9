import type { AxiosResponse } from 'axios';
import type * as z from 'zod';
import { SECOND } from '@domain/common/time';
import { fetchSource, type SourceRequest } from '../../platform/fetchSource';
import { StoreOutage } from './verifier';

export type StoreReply = Pick<AxiosResponse<unknown>, 'status' | 'headers' | 'data'>;

/** Null for anything else, such as a gateway's error page. */
export function jsonIn(bytes: Buffer): unknown {
  try {
    return JSON.parse(bytes.toString());
  } catch {
    return null;
  }
}

export async function storeRequest(url: string, request: SourceRequest): Promise<StoreReply> {
  const { status, headers, data } = await fetchSource(url, {
    ...request,
    timeout: 10 * SECOND,
  }).catch((error: { code?: string }) => {
    // The error itself holds the request, with our credentials and the purchase token.
    throw new StoreOutage(`No reply from the store: ${error.code}`);
  });
  return { status, headers, data: jsonIn(data) };
}

export function bodyOf<S extends z.ZodType>(reply: StoreReply, schema: S): z.output<S> {
  if (reply.status >= 300) throw new StoreOutage(`The store answered ${reply.status}`);
  const parsed = schema.safeParse(reply.data);
  if (!parsed.success) throw new StoreOutage('The store answered outside its contract');
  return parsed.data;
}
