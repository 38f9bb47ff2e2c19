import type { PlaybackItem } from '@/domain/playbackItem';
import { getVideoMimeType, removeVideoExtension } from '@/domain/videoFile';
import { selectFilm } from '../catalog/selectors';
import { selectFilmDownload } from '../downloads/selectors';
import type { RootState } from '../types';

export function createFileItem(localPath: string): PlaybackItem {
  return {
    localPath,
    mimeType: getVideoMimeType(localPath),
    title: removeVideoExtension(localPath),
  };
}

/** A download stays playable after its film has left the catalog. */
export function createFilmItem(
  state: RootState,
  filmId: string,
): PlaybackItem | undefined {
  const film = selectFilm(state, filmId);
  const download = selectFilmDownload(state, filmId);
  const localPath = download?.state === 'done' ? download.localPath : undefined;

  if (film) {
    const { title, year, posterUri, backdropUri } = film.metadata;
    const { mimeType } = film;
    return { filmId, localPath, mimeType, title, year, posterUri, backdropUri };
  }
  if (download && localPath) {
    const { title, year, posterUri } = download;
    return { ...createFileItem(localPath), filmId, title, year, posterUri };
  }
  return undefined;
}
