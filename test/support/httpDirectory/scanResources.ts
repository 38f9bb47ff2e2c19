import { axiosHttpClient } from '@/services/http/axiosHttpClient';
import { createHttpDirectoryClient } from '@/services/httpDirectory/createHttpDirectoryClient';
import { startDirectoryServer } from './startDirectoryServer';

/** Serves `resources` as `startDirectoryServer` does, and scans them with the real client. */
export async function scanResources(
  resources,
  { httpClient = axiosHttpClient, ...options } = {},
) {
  const { baseUrl, requests } = await startDirectoryServer(resources);
  const files = await createHttpDirectoryClient(httpClient).scanDirectory({
    baseUrl,
    includeSubdirectories: true,
    ...options,
  });
  const relativePaths = files.map(file => file.relativePath);
  return { baseUrl, requests, files, relativePaths };
}

export function createEmptyFiles(relativePaths) {
  return Object.fromEntries(relativePaths.map(path => [path, '']));
}
