import { createChunkedStorage } from '@/services/storage/chunkedStorage';
import type { KeyValueStorage } from '@/services/storage/types';
import { deleteCatalog } from './catalogStorage';
import { deleteUserData } from './userData';

/** Deletes the user data and the catalog. Only the viewer's confirmed choice may lead here. */
export async function resetStoredData(storage: KeyValueStorage): Promise<void> {
  const chunkedStorage = createChunkedStorage(storage);
  await deleteCatalog(chunkedStorage);
  await deleteUserData(chunkedStorage);
}
