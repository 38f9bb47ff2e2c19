import { type Failure, ServiceError } from '@/domain/failure';
import type { HttpHeaders, HttpResponse } from './types';

/** Throws the `ServiceError` that corresponds to a status outside 2xx. */
export function assertSuccessStatus({
  status,
  headers,
}: HttpResponse<unknown>): void {
  if (status < 200 || status > 299) {
    throw new ServiceError(
      getStatusFailure(status, headers),
      `Unsuccessful HTTP response: status=${status}`,
    );
  }
}

export function getStatusFailure(
  status: number,
  headers: HttpHeaders = {},
): Failure {
  switch (status) {
    case 401:
      return { kind: 'unauthorized' };
    case 403:
      return { kind: 'forbidden' };
    case 404:
    case 410:
      return { kind: 'notFound' };
    case 429:
      return {
        kind: 'rateLimited',
        retryAfterMs: parseRetryAfter(headers['retry-after'] ?? ''),
      };
    default:
      return { kind: 'serverError' };
  }
}

/** Retry-After is either a number of seconds or an HTTP date. */
function parseRetryAfter(headerValue: string): number | undefined {
  const delayMs = /^\d+(\.\d+)?$/.test(headerValue)
    ? Number(headerValue) * 1000
    : Date.parse(headerValue) - Date.now();
  return delayMs >= 0 ? delayMs : undefined;
}
