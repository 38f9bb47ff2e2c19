import type { KeyValueStorage } from '@/services/storage/types';
import { deleteCatalog } from './catalogStorage';
import { deleteUserData } from './userData';

/** Makes the next launch a first launch. Only the viewer's confirmed choice may lead here. */
export async function resetStoredData(storage: KeyValueStorage): Promise<void> {
  await deleteCatalog(storage);
  await deleteUserData(storage);
}
