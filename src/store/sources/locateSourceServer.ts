import type { DlnaSource } from '@/domain/source';
import { locateServer } from '@/services/dlna/locateServer';
import type { DlnaServer } from '@/services/dlna/types';
import type { AsyncAppThunk } from '../types';
import { serverLocated } from './slice';

/** Finds the server of `source` and stores its current address. */
export function locateSourceServer(
  source: DlnaSource,
  signal?: AbortSignal,
): AsyncAppThunk<DlnaServer> {
  return async (dispatch, _getState, { dlnaClient }) => {
    const server = await locateServer(dlnaClient, source, signal);
    dispatch(serverLocated({ sourceId: source.id, server }));
    return server;
  };
}
