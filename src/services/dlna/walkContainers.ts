import type { ScannedFile } from '@/domain/film';
import { findExtras } from '@/domain/filmExtras';
import { isSystemEntry } from '@/domain/videoFile';
import { addIfAbsent } from '../addIfAbsent';
import { assertWithinLimit } from '../assertWithinLimit';
import { getFileKey, listDistinctFiles } from './fileIdentity';
import type { DlnaContainer, DlnaListing } from './types';

interface WalkOptions {
  maxDepth: number;
  onFiles?: (files: ScannedFile[]) => void;
}

interface PendingContainer extends DlnaContainer {
  /** Its files are extras. It is browsed so that views such as "All Video" can omit them too. */
  isExtra: boolean;
}

interface ContainerContent {
  films: ScannedFile[];
  extras: ScannedFile[];
  children: PendingContainer[];
}

/**
 * Lists each film in and below `rootId` once. It proceeds level by level, so
 * the result does not depend on the order in which responses arrive.
 */
export async function walkContainers(
  browseContainer: (containerId: string) => Promise<DlnaListing>,
  rootId: string,
  { maxDepth, onFiles }: WalkOptions,
): Promise<ScannedFile[]> {
  const containerIds = new Set([rootId]);
  const filmKeys = new Set<string>();

  async function readContainer(
    container: PendingContainer,
    depth: number,
  ): Promise<ContainerContent> {
    const listing = await browseContainer(container.id);
    const content = classifyEntries(listing, container, depth);
    const children = content.children.filter(
      child => depth < maxDepth && addIfAbsent(containerIds, child.id),
    );
    const newFilms = content.films.filter(film =>
      addIfAbsent(filmKeys, getFileKey(film)),
    );
    assertWithinLimit('directoryCount', containerIds.size - 1);
    assertWithinLimit('filmCount', filmKeys.size);
    if (newFilms.length > 0) onFiles?.(newFilms);
    return { ...content, children };
  }

  const root = await readContainer(
    { id: rootId, title: '', isExtra: false },
    0,
  );
  const levels: ContainerContent[][] = [];
  let pendingContainers = root.children;
  while (pendingContainers.length > 0) {
    const depth = levels.length + 1;
    const level = await Promise.all(
      pendingContainers.map(container => readContainer(container, depth)),
    );
    levels.push(level);
    pendingContainers = level.flatMap(content => content.children);
  }
  return listDistinctFiles([...root.films, ...listFilms(levels.flat())]);
}

function classifyEntries(
  listing: DlnaListing,
  container: PendingContainer,
  depth: number,
): ContainerContent {
  const files = listing.files.filter(file => !isSystemEntry(file.fileName));
  const children = listing.containers.filter(
    child => !isSystemEntry(child.title),
  );
  const extraNames =
    depth === 0
      ? new Set()
      : findExtras(
          container.title,
          files.map(file => file.fileName),
          children.map(child => child.title),
        );
  const isExtra = (entryName: string): boolean =>
    container.isExtra || extraNames.has(entryName);

  return {
    films: files.filter(file => !isExtra(file.fileName)),
    extras: files.filter(file => isExtra(file.fileName)),
    children: children.map(child => ({
      ...child,
      isExtra: isExtra(child.title),
    })),
  };
}

/** A file that is an extra in one container is an extra in every container. */
function listFilms(contents: ContainerContent[]): ScannedFile[] {
  const extraKeys = new Set(
    contents.flatMap(content => content.extras).map(getFileKey),
  );
  return contents
    .flatMap(content => content.films)
    .filter(film => !extraKeys.has(getFileKey(film)));
}
