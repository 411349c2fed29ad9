import axios, { isAxiosError, type AxiosRequestConfig, type AxiosResponse } from 'axios';
import type * as z from 'zod';
import { SECOND } from '@domain/common/time';
import { StoreOutage } from './verifier';

const TIMEOUT = 10 * SECOND;
const MAX_REPLY_BYTES = 2 ** 20;

export type StoreReply = AxiosResponse<unknown>;

/** Resolves with any status, because the stores' errors carry meaning. */
export async function storeRequest(request: AxiosRequestConfig): Promise<StoreReply> {
  try {
    return await axios.request({
      ...request,
      signal: AbortSignal.timeout(TIMEOUT),
      maxContentLength: MAX_REPLY_BYTES,
      maxRedirects: 0,
      validateStatus: null,
    });
  } catch (error) {
    // The error itself holds the request, with our credentials and the purchase token.
    throw new StoreOutage(`No reply from the store: ${isAxiosError(error) ? error.code : 'error'}`);
  }
}

export function bodyOf<S extends z.ZodType>(reply: StoreReply, schema: S): z.output<S> {
  if (reply.status >= 300) throw new StoreOutage(`The store answered ${reply.status}`);
  const parsed = schema.safeParse(reply.data);
  if (!parsed.success) throw new StoreOutage('The store answered outside its contract');
  return parsed.data;
}
