import { useMemo, useState } from 'react';
import type { LibraryEntry } from '@/domain/libraryEntry';

/** A usual library fits in one batch. */
const BATCH_SIZE = 2000;

interface LoadedEntries {
  loadedEntries: LibraryEntry[];
  loadMoreEntries: () => void;
}

/** FlashList lays out every row that it is given, so a long list reaches it in batches as the viewer scrolls. */
export function useLoadedEntries(entries: LibraryEntry[]): LoadedEntries {
  const [loadedCount, setLoadedCount] = useState(BATCH_SIZE);
  const loadedEntries = useMemo(
    () => entries.slice(0, loadedCount),
    [entries, loadedCount],
  );

  function loadMoreEntries(): void {
    if (loadedCount < entries.length) setLoadedCount(loadedCount + BATCH_SIZE);
  }

  return { loadedEntries, loadMoreEntries };
}
