import PQueue from 'p-queue';
import type { ScannedFile } from '@/domain/film';
import { MAX_DIRECTORY_DEPTH } from '@/domain/limits';
import type { DlnaSource } from '@/domain/source';
import { throwIfAborted } from '../cancellation';
import { runInAbortScope } from '../runInAbortScope';
import { resolvePinnedContainer } from './resolvePinnedContainer';
import type { DlnaClient, DlnaListing, DlnaServer } from './types';
import { walkContainers } from './walkContainers';

const MAX_CONCURRENT_BROWSES = 4;

interface ScanOptions {
  signal?: AbortSignal;
  /** Receives provisional results. The final list can omit a file or change its `relativePath`. */
  onFiles?: (files: ScannedFile[]) => void;
}

/** Lists every film in the pinned container of `source`, or rejects. */
export function scanPinnedContainer(
  client: DlnaClient,
  server: DlnaServer,
  source: Pick<
    DlnaSource,
    'pinnedPath' | 'pinnedContainerId' | 'includeSubdirectories'
  >,
  { signal, onFiles }: ScanOptions = {},
): Promise<{ containerId: string; files: ScannedFile[] }> {
  return runInAbortScope(signal, async scope => {
    const queue = new PQueue({ concurrency: MAX_CONCURRENT_BROWSES });

    function browseContainer(containerId: string): Promise<DlnaListing> {
      return queue.add(() => {
        throwIfAborted(scope.signal);
        return client.browseContainer(server, containerId, scope.signal);
      });
    }

    try {
      const containerId = await resolvePinnedContainer(browseContainer, source);
      const files = await walkContainers(browseContainer, containerId, {
        maxDepth: source.includeSubdirectories ? MAX_DIRECTORY_DEPTH : 0,
        onFiles,
      });
      return { containerId, files };
    } finally {
      queue.clear();
    }
  });
}
