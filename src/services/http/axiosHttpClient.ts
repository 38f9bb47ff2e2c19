import axios, { type AxiosResponse } from 'axios';
import { escapeUrl } from '@/domain/escapeUrl';
import { type Failure, ServiceError } from '@/domain/failure';
import { parseHttpUrl } from '@/domain/httpUrl';
import { LIMITS } from '@/domain/limits';
import { subscribeToAbort } from '../cancellation';
import type { HttpClient, HttpRequest, HttpResponse } from './types';

export const axiosHttpClient: HttpClient = {
  requestText: request => sendRequest<string>(request, 'text'),
  async requestBytes(request) {
    const response = await sendRequest<ArrayBuffer>(request, 'arraybuffer');
    return { ...response, body: new Uint8Array(response.body) };
  },
};

// On the phone axios ignores `maxContentLength`, and on iOS its `timeout`
// counts idle time only. Both limits therefore abort the request themselves.
async function sendRequest<Body>(
  request: HttpRequest,
  responseType: 'text' | 'arraybuffer',
): Promise<HttpResponse<Body>> {
  const { url, method = 'GET', limitName = 'responseBytes' } = request;
  const controller = new AbortController();
  let abortCause: Failure | undefined;

  function abortRequest(cause: Failure): void {
    abortCause ??= cause;
    controller.abort();
  }

  const timer = setTimeout(
    () => abortRequest({ kind: 'timeout' }),
    request.timeoutMs,
  );
  const unsubscribe = subscribeToAbort(request.signal, () =>
    abortRequest({ kind: 'cancelled' }),
  );

  try {
    const response = await axios.request<Body>({
      url: escapeUrl(url),
      method,
      headers: request.headers,
      data: request.body,
      responseType,
      signal: controller.signal,
      validateStatus: null,
      onDownloadProgress: ({ loaded, total = 0 }) => {
        // The Content-Length of a HEAD response describes a body that is not sent.
        const bodyBytes = method === 'HEAD' ? 0 : Math.max(loaded, total);
        if (bodyBytes > LIMITS[limitName]) {
          abortRequest({ kind: 'limitExceeded', limitName });
        }
      },
    });
    return {
      status: response.status,
      headers: Object.fromEntries(Object.entries(response.headers)),
      body: response.data,
      finalUrl: getFinalUrl(response) || url,
    };
  } catch {
    const failure = abortCause ?? { kind: 'unreachable' };
    // A query can contain an API key, so the message names the host only.
    throw new ServiceError(
      failure,
      `${method} request failed: host=${parseHttpUrl(url)?.host}, cause=${failure.kind}`,
    );
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}

/** `request` is an XMLHttpRequest on the phone and a ClientRequest in Node. */
function getFinalUrl({ request }: AxiosResponse): string | undefined {
  return request.responseURL ?? request.res?.responseUrl;
}
