import {
  type AxiosRequestConfig,
  type AxiosResponse,
  create,
  type CreateAxiosDefaults,
  isAxiosError,
} from 'axios';
import { errorSchema } from '@/models/protocol';
import { type Clock, SECOND } from '@/models/time';
import { ApiError } from './apiError';

const REQUEST_TIMEOUT = 15 * SECOND;

export type HttpRequest = Omit<AxiosRequestConfig, 'signal'> & {
  url: string;
  signal?: AbortSignal;
};
export type Send = (request: HttpRequest) => Promise<AxiosResponse<unknown>>;

function toFailure({ status, headers, data }: AxiosResponse<unknown>): ApiError {
  const stated = errorSchema.safeParse(data).data;
  if (status >= 500)
    return ApiError.refused(status, 'server_error', `The server had a problem (${status}).`);
  if (stated) return ApiError.refused(status, stated.code, stated.message);
  if (status === 413)
    return ApiError.refused(status, 'too_large', 'This is larger than the server accepts.');
  // A HEAD, a tus reply and a download carry no parsed body, so their headers must vouch for them.
  const bodiless = data === '' || data instanceof ArrayBuffer || ArrayBuffer.isView(data);
  const fromServer =
    'tus-resumable' in headers || (bodiless && /json/.test(String(headers['content-type'])));
  return fromServer
    ? ApiError.refused(status, 'refused', `The server refused this (${status}).`)
    : ApiError.unreadable();
}

function wasRedirected({ config, request }: AxiosResponse<unknown>): boolean {
  // XMLHttpRequest follows redirects whatever it is told, and only this shows that it did.
  const landed = (request as Partial<XMLHttpRequest> | undefined)?.responseURL;
  return Boolean(landed) && landed?.split('?')[0] !== config.url;
}

/** Phones put the system's reason, such as an untrusted certificate, where the reply would be. */
function nativeReason(error: unknown): string | undefined {
  const request = isAxiosError(error)
    ? (error.request as Partial<XMLHttpRequest> | undefined)
    : undefined;
  // After a failure `response` is empty, and `responseText` throws on a request for bytes.
  return (request?.responseType === '' && request.responseText) || undefined;
}

export function createHttpClient(clock: Clock, defaults?: CreateAxiosDefaults): Send {
  const http = create({
    headers: { Accept: 'application/json' },
    // Cookies would be shared between profiles.
    withCredentials: false,
    maxRedirects: 0,
    validateStatus: () => true,
    ...defaults,
  });
  http.interceptors.response.use((response: AxiosResponse<unknown>) => {
    if (wasRedirected(response)) throw ApiError.unreadable();
    if (response.status >= 300) throw toFailure(response);
    return response;
  });

  return async ({ signal, ...request }) => {
    if (signal?.aborted) throw ApiError.cancelled();
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    signal?.addEventListener('abort', abort);
    // Android reports axios's own timeout as a network error, and iOS counts only idle time.
    const cancelTimer = clock.after(REQUEST_TIMEOUT, abort);
    try {
      return await http.request({ ...request, signal: controller.signal });
    } catch (error) {
      if (error instanceof ApiError) throw error;
      if (signal?.aborted) throw ApiError.cancelled();
      throw controller.signal.aborted
        ? ApiError.timeout()
        : ApiError.unreachable(nativeReason(error));
    } finally {
      cancelTimer();
      signal?.removeEventListener('abort', abort);
    }
  };
}
