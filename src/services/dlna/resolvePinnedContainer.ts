import { decodeContainerPath } from '@/domain/containerPath';
import { ServiceError } from '@/domain/failure';
import type { DlnaSource } from '@/domain/source';
import { type DlnaListing, ROOT_CONTAINER_ID } from './types';

/**
 * Returns the current id of the container at `pinnedPath`. After a database
 * rebuild `pinnedContainerId` can belong to another container, so it only
 * chooses between containers whose paths are equal.
 */
export async function resolvePinnedContainer(
  browseContainer: (containerId: string) => Promise<DlnaListing>,
  source: Pick<DlnaSource, 'pinnedPath' | 'pinnedContainerId'>,
): Promise<string> {
  const { pinnedPath = '', pinnedContainerId } = source;
  let matchingIds = [ROOT_CONTAINER_ID];
  for (const title of decodeContainerPath(pinnedPath)) {
    const listings = await Promise.all(matchingIds.map(browseContainer));
    const childIds = listings
      .flatMap(listing => listing.containers)
      .filter(container => container.title === title)
      .map(container => container.id);
    matchingIds = [...new Set(childIds)];
  }

  const containerId =
    matchingIds.find(id => id === pinnedContainerId) ?? matchingIds[0];
  if (containerId === undefined) {
    throw new ServiceError(
      { kind: 'pinnedContainerMissing' },
      `The server has no such container: pinnedPath=${pinnedPath}`,
    );
  }
  return containerId;
}
