import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { adapters } from '@adapters/server';
import { SECOND } from '@domain/common/time';

export interface SourceRequest extends Pick<
  AxiosRequestConfig,
  'method' | 'headers' | 'params' | 'data'
> {
  maxBytes?: number;
  /** For the whole exchange, so a source that drips bytes is cut off too. */
  timeout?: number;
}

/** Calls an outside source at a public address. Any HTTP status is an answer, not an error. */
export async function fetchSource(
  url: string,
  { maxBytes = 2 * 1024 * 1024, timeout = 15 * SECOND, headers, ...request }: SourceRequest = {},
): Promise<AxiosResponse<Buffer>> {
  const [{ default: axios }, agents] = await Promise.all([
    import('axios'),
    import('request-filtering-agent'),
  ]);
  const filter = { allowIPAddressList: adapters.privateSourceAddresses };
  return axios.request({
    ...request,
    url,
    headers: { 'User-Agent': 'Mozilla/5.0 (compatible; Orillas/1.0)', ...headers },
    responseType: 'arraybuffer',
    maxContentLength: maxBytes,
    maxRedirects: 5,
    signal: AbortSignal.timeout(timeout),
    validateStatus: null,
    // Through a proxy, the filter would see only the proxy's address.
    proxy: false,
    httpAgent: new agents.RequestFilteringHttpAgent(filter),
    httpsAgent: new agents.RequestFilteringHttpsAgent(filter),
  });
}
