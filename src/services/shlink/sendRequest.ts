import axios, { type AxiosResponse } from 'axios';

import { REQUEST_TIMEOUT_MS } from '../../constants/timeouts';
import { isRedirectedUrl } from './isRedirectedUrl';
import { ShlinkRequestError } from './ShlinkRequestError';

export type HttpMethod = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

interface ShlinkRequest {
  method: HttpMethod;
  url: string;
  headers: Record<string, string>;
  body?: object;
  /** Any of them aborts the request. */
  signals: AbortSignal[];
}

export interface ShlinkResponse {
  status: number;
  /** The parsed JSON, or the text if it is not JSON. */
  body: unknown;
}

const httpClient = axios.create({
  withCredentials: false,
  // XMLHttpRequest ignores this option, so the Android and iOS projects refuse redirects natively.
  maxRedirects: 0,
  validateStatus: null,
});

function isAborted(signals: AbortSignal[]): boolean {
  return signals.some(signal => signal.aborted);
}

/** Axios's `timeout` is only an idle timeout on iOS, so an `AbortController` enforces the deadline. */
async function requestWithDeadline({
  signals,
  body,
  ...config
}: ShlinkRequest): Promise<AxiosResponse<unknown>> {
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  const deadlineTimer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  signals.forEach(signal => signal.addEventListener('abort', abortRequest));

  try {
    return await httpClient.request({ ...config, data: body, signal: controller.signal });
  } catch {
    if (isAborted(signals)) throw new ShlinkRequestError({ kind: 'cancelled' });
    throw new ShlinkRequestError({
      kind: 'unreachable',
      cause: controller.signal.aborted ? 'timeout' : 'network',
    });
  } finally {
    clearTimeout(deadlineTimer);
    signals.forEach(signal => signal.removeEventListener('abort', abortRequest));
  }
}

/** Resolves for every status. Rejects only if the requested URL gave no response. */
export async function sendRequest(request: ShlinkRequest): Promise<ShlinkResponse> {
  if (isAborted(request.signals)) throw new ShlinkRequestError({ kind: 'cancelled' });

  const response = await requestWithDeadline(request);
  const responseUrl = (response.request as { responseURL?: string } | undefined)?.responseURL;
  if (responseUrl && isRedirectedUrl(request.url, responseUrl)) {
    throw new ShlinkRequestError({ kind: 'redirected' });
  }
  return { status: response.status, body: response.data };
}
