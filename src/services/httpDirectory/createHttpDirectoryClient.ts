import type { HttpClient } from '../http/types';
import { createRequestContext } from './directoryRequests';
import { fetchRootListing } from './fetchRootListing';
import { scanDirectoryTree } from './scanDirectoryTree';
import type { HttpDirectoryClient } from './types';

export function createHttpDirectoryClient(
  httpClient: HttpClient,
): HttpDirectoryClient {
  return {
    async checkDirectory(options) {
      const context = createRequestContext(httpClient, options);
      await fetchRootListing(context, options.baseUrl);
    },
    scanDirectory: options => scanDirectoryTree(httpClient, options),
  };
}
