export interface ImageCacheEntry {
  url: string;
  /** Relative to the image directory, because the iOS container moves on update. */
  localPath: string;
  bytes: number;
  lastUsedAt: number;
}

export function sumImageBytes(entries: ImageCacheEntry[]): number {
  return entries.reduce((totalBytes, entry) => totalBytes + entry.bytes, 0);
}

/** Returns the least recently used entries whose removal brings the total to `limitBytes` or less. */
export function findEntriesToEvict(
  entries: ImageCacheEntry[],
  limitBytes: number,
): ImageCacheEntry[] {
  let excessBytes = sumImageBytes(entries) - limitBytes;
  if (excessBytes <= 0) return [];

  const oldestFirst = [...entries].sort((a, b) => a.lastUsedAt - b.lastUsedAt);
  const evictedEntries: ImageCacheEntry[] = [];
  for (const entry of oldestFirst) {
    if (excessBytes <= 0) break;
    evictedEntries.push(entry);
    excessBytes -= entry.bytes;
  }
  return evictedEntries;
}
