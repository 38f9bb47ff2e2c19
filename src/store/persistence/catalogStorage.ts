import type { KeyValueStorage } from '@/services/storage/types';
import { type CatalogState, EMPTY_CATALOG } from '../catalog/slice';
import { EMPTY_TABLE, type Shard, type Table } from '../catalog/table';

/** Part of every storage key, so that no release reads rows of another format. */
const CATALOG_VERSION = 1;

const STORED_TABLE_NAMES = [
  'movies',
  'films',
  'images',
  'formats',
  'lastSeenAt',
] as const;

function getShardKey(tableName: string, shardIndex: number): string {
  return `catalog:v${CATALOG_VERSION}:${tableName}:${shardIndex}`;
}

export async function readCatalog(
  storage: KeyValueStorage,
): Promise<CatalogState> {
  const tables = await Promise.all(
    STORED_TABLE_NAMES.map(async name => [
      name,
      await readTable(storage, name),
    ]),
  );
  return { ...EMPTY_CATALOG, ...Object.fromEntries(tables) };
}

function readTable(
  storage: KeyValueStorage,
  tableName: string,
): Promise<Table<unknown>> {
  return Promise.all(
    EMPTY_TABLE.map((_, shardIndex) =>
      readShard(storage, getShardKey(tableName, shardIndex)),
    ),
  );
}

async function readShard(
  storage: KeyValueStorage,
  shardKey: string,
): Promise<Shard<unknown>> {
  try {
    return JSON.parse((await storage.getItem(shardKey)) ?? 'null') ?? {};
  } catch {
    // The catalog is a cache: the next scan and lookup restore an unreadable shard.
    return {};
  }
}

/** Writes the shards of `catalog` that differ from those of `storedCatalog`. */
export async function writeCatalog(
  storage: KeyValueStorage,
  catalog: CatalogState,
  storedCatalog: CatalogState,
): Promise<void> {
  for (const tableName of STORED_TABLE_NAMES) {
    for (const [shardIndex, shard] of catalog[tableName].entries()) {
      if (shard === storedCatalog[tableName][shardIndex]) continue;
      const shardKey = getShardKey(tableName, shardIndex);
      await storage.setItem(shardKey, JSON.stringify(shard));
    }
  }
}

export async function deleteCatalog(storage: KeyValueStorage): Promise<void> {
  const shardKeys = STORED_TABLE_NAMES.flatMap(tableName =>
    EMPTY_TABLE.map((_, shardIndex) => getShardKey(tableName, shardIndex)),
  );
  await Promise.all(shardKeys.map(shardKey => storage.removeItem(shardKey)));
}
