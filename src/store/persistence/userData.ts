import {
  createMigrate,
  getStoredState,
  KEY_PREFIX,
  type MigrationManifest,
} from 'redux-persist';
import { z } from 'zod';
import { savedCastSchema } from '@/domain/cast';
import { downloadSchema } from '@/domain/download';
import { filmUserDataSchema } from '@/domain/filmUserData';
import { settingsSchema } from '@/domain/settings';
import { sourceSchema } from '@/domain/source';
import type { KeyValueStorage } from '@/services/storage/types';

export const USER_DATA_KEY = 'userData';
export const USER_DATA_VERSION = 1;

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
  savedCast: savedCastSchema.nullable(),
});

// Data from a later release is refused, since opening it would drop its new fields.
const versionedSchema = z.looseObject({
  _persist: z.object({
    version: z.number().max(USER_DATA_VERSION),
    rehydrated: z.boolean(),
  }),
});

export type UserData = z.infer<typeof userDataSchema>;

export const USER_DATA_SLICE_NAMES = userDataSchema.keyof().options;

/**
 * Reads, migrates and validates the user data. Resolves with undefined on a
 * first launch, and rejects on any fault. redux-persist's own read would answer
 * a fault by overwriting the stored data with the initial state.
 */
export async function readUserData(
  storage: KeyValueStorage,
): Promise<UserData | undefined> {
  const storedState = await getStoredState({ key: USER_DATA_KEY, storage });
  if (!storedState) return undefined;

  const migrateState = createMigrate(MIGRATIONS);
  const versionedState = versionedSchema.parse(storedState);
  return userDataSchema.parse(
    await migrateState(versionedState, USER_DATA_VERSION),
  );
}

/** Makes the next launch a first launch. Only the viewer's confirmed choice may lead here. */
export function resetUserData(storage: KeyValueStorage): Promise<void> {
  return storage.removeItem(KEY_PREFIX + USER_DATA_KEY);
}
