import type { LimitName } from '@/domain/limits';

export type HttpHeaders = Record<string, string>;

/** The address of a file, with the headers that its server requires. */
export interface RemoteFile {
  url: string;
  headers: HttpHeaders;
}

export interface HttpRequest {
  url: string;
  method?: 'GET' | 'HEAD' | 'POST';
  headers?: HttpHeaders;
  body?: string;
  /** Covers the whole exchange, including the response body. */
  timeoutMs: number;
  /** The limit on the size of the response body. Defaults to `responseBytes`. */
  limitName?: Extract<LimitName, `${string}Bytes`>;
  signal?: AbortSignal;
}

export interface HttpResponse<Body> {
  status: number;
  /** Header names are in lower case. */
  headers: HttpHeaders;
  body: Body;
  /** The URL after redirects. */
  finalUrl: string;
}

/**
 * The transport of every protocol client. A request resolves with any status
 * (see `assertSuccessStatus`) and rejects with a `ServiceError` otherwise.
 */
export interface HttpClient {
  requestText(request: HttpRequest): Promise<HttpResponse<string>>;
  requestBytes(request: HttpRequest): Promise<HttpResponse<Uint8Array>>;
}
