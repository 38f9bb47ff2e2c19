import { concatArrays } from '@/domain/concatArrays';

const SHARD_COUNT = 256;

export type Shard<Row> = Readonly<Record<string, Row>>;

/**
 * An immutable map whose rows are spread over SHARD_COUNT objects by a hash of
 * their key. An update copies only the shards that it touches, and each shard
 * is one storage value, so the cost of a change does not grow with the table.
 */
export type Table<Row> = readonly Shard<Row>[];

export const EMPTY_TABLE: Table<never> = Array(SHARD_COUNT).fill({});

/** Part of the stored format: a change requires a new CATALOG_VERSION. */
function getShardIndex(key: string): number {
  let hash = 0;
  for (let index = 0; index < key.length; index += 1) {
    hash = (hash * 31 + key.charCodeAt(index)) % 1_000_003;
  }
  return hash % SHARD_COUNT;
}

export function getRow<Row>(table: Table<Row>, key: string): Row | undefined {
  return table[getShardIndex(key)]?.[key];
}

export function listRows<Row>(table: Table<Row>): Row[] {
  return concatArrays(table.map(shard => Object.values(shard)));
}

export function listKeys(table: Table<unknown>): string[] {
  return concatArrays(table.map(shard => Object.keys(shard)));
}

/** Returns the keys whose row was added, replaced or deleted. It visits only the shards that differ. */
export function listChangedKeys<Row>(
  oldTable: Table<Row>,
  newTable: Table<Row>,
): string[] {
  return concatArrays(
    newTable.map((newShard, shardIndex) =>
      listChangedRecordKeys(oldTable[shardIndex] ?? {}, newShard),
    ),
  );
}

export function listChangedRecordKeys(
  oldRecord: Record<string, unknown>,
  newRecord: Record<string, unknown>,
): string[] {
  if (oldRecord === newRecord) return [];
  return [
    ...Object.keys(newRecord).filter(key => newRecord[key] !== oldRecord[key]),
    ...Object.keys(oldRecord).filter(key => !(key in newRecord)),
  ];
}

/** A key with its new row, or with undefined to delete the row. */
export type RowChange<Row> = readonly [key: string, row: Row | undefined];

/** Returns `table` itself if no row changes. */
export function applyChanges<Row>(
  table: Table<Row>,
  changes: RowChange<Row>[] = [],
): Table<Row> {
  const copiedShards: Record<string, Row>[] = [];
  for (const [key, row] of changes) {
    const shardIndex = getShardIndex(key);
    if (row === (copiedShards[shardIndex] ?? table[shardIndex])?.[key])
      continue;
    const shard = (copiedShards[shardIndex] ??= { ...table[shardIndex] });
    if (row === undefined) {
      delete shard[key];
    } else {
      shard[key] = row;
    }
  }
  if (copiedShards.length === 0) return table;
  return table.map((shard, shardIndex) => copiedShards[shardIndex] ?? shard);
}

export function createDeletions(keys: string[]): RowChange<never>[] {
  return keys.map(key => [key, undefined]);
}
