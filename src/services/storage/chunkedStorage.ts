import PQueue from 'p-queue';
import { z } from 'zod';
import type { KeyValueStorage } from './types';

// Android cannot read a value above about 2 MB. A UTF-16 code unit takes at
// most 3 bytes in UTF-8, so a chunk stays below 1 MB.
const MAX_CHUNK_LENGTH = 330_000;
const MANIFEST_PREFIX = 'chunks:';

const manifestSchema = z.object({
  slot: z.enum(['a', 'b']),
  chunkCount: z.number(),
});

type Manifest = z.infer<typeof manifestSchema>;

/**
 * Stores values of any length in `storage`. A long value is written in chunks
 * to the unused one of two slots, and its key then receives a manifest that
 * names the slot. An interrupted write therefore leaves the previous value.
 */
export function createChunkedStorage(
  storage: KeyValueStorage,
): KeyValueStorage {
  const writeQueue = new PQueue({ concurrency: 1 });
  // Saves a read before each write of a value that is known to have no chunks.
  const unchunkedKeys = new Set<string>();

  async function readValue(key: string): Promise<string | null> {
    const storedValue = await storage.getItem(key);
    const manifest = parseManifest(storedValue);
    if (!manifest) {
      unchunkedKeys.add(key);
      return storedValue;
    }

    const chunks = await Promise.all(
      getChunkKeys(key, manifest).map(chunkKey => storage.getItem(chunkKey)),
    );
    if (chunks.includes(null)) throw new Error(`Missing chunk: key=${key}`);
    return chunks.join('');
  }

  async function writeValue(key: string, value: string | null): Promise<void> {
    const previousManifest = unchunkedKeys.has(key)
      ? undefined
      : parseManifest(await storage.getItem(key));
    if (value === null) {
      await storage.removeItem(key);
    } else if (value.length <= MAX_CHUNK_LENGTH) {
      await storage.setItem(key, value);
    } else {
      unchunkedKeys.delete(key);
      const slot = previousManifest?.slot === 'a' ? 'b' : 'a';
      await writeChunks(key, slot, splitIntoChunks(value));
    }
    if (!previousManifest) return;
    for (const chunkKey of getChunkKeys(key, previousManifest)) {
      await storage.removeItem(chunkKey);
    }
  }

  async function writeChunks(
    key: string,
    slot: Manifest['slot'],
    chunks: string[],
  ): Promise<void> {
    for (const [chunkIndex, chunk] of chunks.entries()) {
      await storage.setItem(getChunkKey(key, slot, chunkIndex), chunk);
    }
    await storage.setItem(key, `${MANIFEST_PREFIX}${slot}:${chunks.length}`);
  }

  return {
    getItem: readValue,
    setItem: (key, value) => writeQueue.add(() => writeValue(key, value)),
    removeItem: key => writeQueue.add(() => writeValue(key, null)),
  };
}

function parseManifest(storedValue: string | null): Manifest | undefined {
  if (!storedValue?.startsWith(MANIFEST_PREFIX)) return undefined;
  const [, slot, chunkCount] = storedValue.split(':');
  return manifestSchema.safeParse({ slot, chunkCount: Number(chunkCount) })
    .data;
}

function getChunkKey(key: string, slot: string, chunkIndex: number): string {
  return `${key}#${slot}${chunkIndex}`;
}

function getChunkKeys(key: string, { slot, chunkCount }: Manifest): string[] {
  return Array.from({ length: chunkCount }, (_, chunkIndex) =>
    getChunkKey(key, slot, chunkIndex),
  );
}

function splitIntoChunks(value: string): string[] {
  const chunks: string[] = [];
  let startIndex = 0;
  while (startIndex < value.length) {
    let endIndex = startIndex + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair does not survive the conversion to UTF-8.
    if (/[\uDC00-\uDFFF]/.test(value.charAt(endIndex))) endIndex += 1;
    chunks.push(value.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunks;
}
