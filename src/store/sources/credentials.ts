import {
  createAuthorizationHeader,
  type Credentials,
} from '@/domain/credentials';
import { parseHttpUrl } from '@/domain/httpUrl';
import type { HttpSource } from '@/domain/source';
import type { RemoteFile } from '@/services/http/types';
import type { AsyncAppThunk, RootState } from '../types';
import { selectSources } from './slice';

function getSecretKey(sourceId: string): string {
  return `credentials.${sourceId}`;
}

export function readCredentials(
  source: HttpSource,
): AsyncAppThunk<Credentials | undefined> {
  return async (_dispatch, _getState, { secretStore }) => {
    if (!source.hasCredentials) return undefined;
    const json = await secretStore.getItem(getSecretKey(source.id));
    return json ? (JSON.parse(json) as Credentials) : undefined;
  };
}

/** Deletes the stored credentials if `credentials` is undefined. */
export function writeCredentials(
  sourceId: string,
  credentials: Credentials | undefined,
): AsyncAppThunk {
  return (_dispatch, _getState, { secretStore }) =>
    credentials
      ? secretStore.setItem(getSecretKey(sourceId), JSON.stringify(credentials))
      : secretStore.removeItem(getSecretKey(sourceId));
}

/** Adds a source's credentials to `url` only if both have the same origin. */
export function authorizeUrl(url: string): AsyncAppThunk<RemoteFile> {
  return async (dispatch, getState): Promise<RemoteFile> => {
    const source = findSourceOfUrl(getState(), url);
    const credentials = source && (await dispatch(readCredentials(source)));
    if (!credentials) return { url, headers: {} };
    return {
      url,
      headers: { Authorization: createAuthorizationHeader(credentials) },
    };
  };
}

/** One server can host several sources, so the closest enclosing directory wins. */
function findSourceOfUrl(
  state: RootState,
  url: string,
): HttpSource | undefined {
  const origin = parseHttpUrl(url)?.origin;
  const sources = selectSources(state)
    .filter(source => source.mode === 'http')
    .filter(source => new URL(source.baseUrl).origin === origin)
    .sort((a, b) => b.baseUrl.length - a.baseUrl.length);
  return (
    sources.find(source => url.startsWith(source.baseUrl)) ??
    sources.find(source => source.hasCredentials)
  );
}
