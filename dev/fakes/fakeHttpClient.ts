import {
  createAuthorizationHeader,
  type Credentials,
} from '@/domain/credentials';
import { ServiceError } from '@/domain/failure';
import type {
  HttpClient,
  HttpRequest,
  HttpResponse,
} from '@/services/http/types';
import { renderDirectoryListing } from '../demo/renderDirectoryListing';
import { FaultInjector } from './faultInjector';

/** By relative path: a file's text, or the size in bytes of a file that has none. */
export type FakeFiles = Record<string, string | number>;

interface FakeDirectory {
  files: FakeFiles;
  credentials?: Credentials;
}

/** Serves directories from memory, with listings in nginx's format. */
export class FakeHttpClient extends FaultInjector implements HttpClient {
  readonly requests: HttpRequest[] = [];
  private readonly directoriesByUrl = new Map<string, FakeDirectory>();

  /** `upstream` receives the requests for every other URL. Without it, they fail as unreachable. */
  constructor(private readonly upstream?: HttpClient) {
    super();
  }

  setDirectory(
    baseUrl: string,
    files: FakeFiles,
    credentials?: Credentials,
  ): void {
    this.directoriesByUrl.set(baseUrl, { files, credentials });
  }

  async requestText(request: HttpRequest): Promise<HttpResponse<string>> {
    const response = await this.createResponse(request);
    return response ?? this.getUpstream(request).requestText(request);
  }

  async requestBytes(request: HttpRequest): Promise<HttpResponse<Uint8Array>> {
    const response = await this.createResponse(request);
    return response
      ? { ...response, body: new TextEncoder().encode(response.body) }
      : this.getUpstream(request).requestBytes(request);
  }

  private getUpstream({ url }: HttpRequest): HttpClient {
    if (this.upstream) return this.upstream;
    throw new ServiceError({ kind: 'unreachable' }, `No server: url=${url}`);
  }

  private async createResponse(
    request: HttpRequest,
  ): Promise<HttpResponse<string> | undefined> {
    this.requests.push(request);
    await this.applyFaults(request.signal);

    for (const [baseUrl, { files, credentials }] of this.directoriesByUrl) {
      if (!request.url.startsWith(baseUrl)) continue;
      const response = {
        headers: { 'content-type': 'text/html' },
        finalUrl: request.url,
      };
      if (
        credentials &&
        request.headers?.Authorization !==
          createAuthorizationHeader(credentials)
      ) {
        return { ...response, status: 401, body: '' };
      }
      const path = decodeURIComponent(request.url.slice(baseUrl.length));
      const body = files[path] ?? renderListing(files, path);
      return { ...response, status: body ? 200 : 404, body: String(body) };
    }
    return undefined;
  }
}

/** Returns an empty string if `directoryPath` does not exist. */
function renderListing(files: FakeFiles, directoryPath: string): string {
  const entryNames = new Set(
    Object.keys(files)
      .filter(path => path.startsWith(directoryPath))
      .map(path => path.slice(directoryPath.length).replace(/\/.*/, '/')),
  );
  if (entryNames.size === 0 && directoryPath !== '') return '';
  return renderDirectoryListing(`/${directoryPath}`, [...entryNames], name => {
    const content = files[directoryPath + name] ?? '';
    return typeof content === 'number' ? content : content.length;
  });
}
