import { isSystemEntry } from '@/domain/videoFile';
import {
  findChild,
  findChildren,
  getText,
  parseXml,
  type XmlElement,
} from '../upnp/xml';
import {
  type DidlContext,
  parseDidlItem,
  parsePositiveInteger,
} from './parseDidlItem';
import type { DlnaContainer, DlnaListing } from './types';

export interface DidlContent extends DlnaListing {
  /** The id of every item and container, including those that are not listed. */
  objectIds: string[];
}

/** Parses the Result of a Browse. It omits system entries and every item that is not a film. */
export function parseDidl(didl: string, context: DidlContext): DidlContent {
  // Some servers send an empty Result for an empty container.
  const root = didl.trim() ? parseXml(didl, 'DIDL-Lite') : undefined;
  const containers = findChildren(root, 'container');
  const items = findChildren(root, 'item');
  return {
    objectIds: [...containers, ...items].map(getObjectId),
    containers: containers
      .map(parseContainer)
      .filter(({ id, title }) => id !== '' && !isSystemEntry(title)),
    files: items
      .map(item => parseDidlItem(item, context))
      .filter(file => file !== undefined),
  };
}

function parseContainer(container: XmlElement): DlnaContainer {
  return {
    id: getObjectId(container),
    title: getText(findChild(container, 'title')).normalize('NFC'),
    childCount: parsePositiveInteger(container.attributes.childCount),
  };
}

function getObjectId(element: XmlElement): string {
  return element.attributes.id ?? '';
}
