import axios, { type AxiosResponse } from 'axios';
import { escapeUrl } from '@/domain/escapeUrl';
import { type Failure, ServiceError } from '@/domain/failure';
import { parseHttpUrl } from '@/domain/httpUrl';
import { LIMITS } from '@/domain/limits';
import { subscribeToAbort } from '../cancellation';
import type { HttpClient, HttpRequest, HttpResponse } from './types';

interface BodyProgress {
  loaded: number;
  total?: number;
}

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

  function checkBodySize({ loaded, total = 0 }: BodyProgress): void {
    // The Content-Length of a HEAD response describes a body that is not sent.
    if (method !== 'HEAD' && Math.max(loaded, total) > LIMITS[limitName]) {
      abortRequest({ kind: 'limitExceeded', limitName });
    }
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
      maxContentLength: LIMITS[limitName],
      onDownloadProgress(progress) {
        checkBodySize(progress);
        // axios passes on 3 events a second, but the XMLHttpRequest behind it
        // reports each one. Adding the same listener again has no effect.
        progress.event?.target?.addEventListener('progress', checkBodySize);
      },
    });
    return {
      status: response.status,
      headers: Object.fromEntries(Object.entries(response.headers)),
      body: response.data,
      finalUrl: getFinalUrl(response) || url,
    };
  } catch (error) {
    const failure: Failure =
      abortCause ??
      (isContentLengthError(error)
        ? { kind: 'limitExceeded', limitName }
        : { kind: 'unreachable' });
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

/** This error shares its code with that of a cut connection, so only the text identifies it. */
function isContentLengthError(error: unknown): boolean {
  return String(error).includes('maxContentLength');
}

/** `request` is an XMLHttpRequest on the phone and a ClientRequest in Node. */
function getFinalUrl({ request }: AxiosResponse): string | undefined {
  return request.responseURL ?? request.res?.responseUrl;
}
