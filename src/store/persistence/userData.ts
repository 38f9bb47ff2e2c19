import type { Reducer, UnknownAction } from '@reduxjs/toolkit';
import {
  createMigrate,
  createTransform,
  KEY_PREFIX,
  type MigrationManifest,
  persistReducer,
} from 'redux-persist';
import { z } from 'zod';
import { savedCastSchema } from '@/domain/cast';
import { downloadSchema } from '@/domain/download';
import { filmUserDataSchema } from '@/domain/filmUserData';
import { settingsSchema } from '@/domain/settings';
import { sourceSchema } from '@/domain/source';
import type { KeyValueStorage } from '@/services/storage/types';
import type { RootState } from '../types';

const PERSIST_KEY = 'userData';
const STORAGE_KEY = KEY_PREFIX + PERSIST_KEY;
const USER_DATA_VERSION = 1;

/** The entry with key N converts version N − 1 to version N. */
export const MIGRATIONS: MigrationManifest = {};

const userDataSchema = z.object({
  sources: z.object({
    items: z.array(sourceSchema),
    activeSourceId: z.string().optional(),
  }),
  settings: settingsSchema,
  filmUserData: z.record(z.string(), filmUserDataSchema),
  downloads: z.array(downloadSchema),
  // An invalid value costs only a rejoin, so it does not block the launch.
  savedCast: savedCastSchema.nullable().catch(null),
});

// Data from a later release is refused, since opening it would drop its new fields.
const versionedSchema = z.looseObject({
  _persist: z.object({
    version: z.number().max(USER_DATA_VERSION),
    rehydrated: z.boolean(),
  }),
});

type UserData = z.infer<typeof userDataSchema>;

export const USER_DATA_SLICE_NAMES = userDataSchema.keyof().options;

/**
 * Reads, migrates and validates the user data. Resolves with undefined on a
 * first launch, and rejects on any fault. redux-persist's own read would answer
 * a fault by overwriting the stored data with the initial state.
 */
export async function readUserData(
  storage: KeyValueStorage,
): Promise<UserData | undefined> {
  const json = await storage.getItem(STORAGE_KEY);
  if (json === null) return undefined;

  const migrateState = createMigrate(MIGRATIONS);
  const versionedState = versionedSchema.parse(JSON.parse(json));
  return userDataSchema.parse(
    await migrateState(versionedState, USER_DATA_VERSION),
  );
}

type RootReducer = Reducer<RootState, UnknownAction, Partial<RootState>>;

/** Makes redux-persist write the user data. The store starts from `readUserData`, so it reads nothing. */
export function persistUserData(
  reducer: RootReducer,
  storage: KeyValueStorage,
): RootReducer {
  const persistedReducer = persistReducer<RootState>(
    {
      key: PERSIST_KEY,
      version: USER_DATA_VERSION,
      whitelist: USER_DATA_SLICE_NAMES,
      getStoredState: async () => undefined,
      timeout: 0,
      // redux-persist transforms only the slices that changed. Its own format
      // would then escape each slice's JSON a second time, at twice the cost.
      transforms: [createTransform(slice => JSON.stringify(slice))],
      serialize: false,
      storage: {
        ...storage,
        setItem: (key: string, jsonBySliceName: Record<string, string>) =>
          storage.setItem(key, joinJsonFields(jsonBySliceName)),
      },
    },
    reducer,
  );
  // The state gains a `_persist` field, which nothing else reads.
  return persistedReducer as RootReducer;
}

function joinJsonFields(jsonByName: Record<string, string>): string {
  const fields = Object.entries(jsonByName).map(
    ([name, json]) => `"${name}":${json}`,
  );
  return `{${fields.join(',')}}`;
}

export function deleteUserData(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(STORAGE_KEY);
}
