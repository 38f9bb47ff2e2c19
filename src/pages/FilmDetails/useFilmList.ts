import { useState } from 'react';
import type { FilmListName } from '@/domain/film';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectListFilmIds } from '@/store/library/selectors';

/**
 * Returns the list's film ids, always including `filmId`. If the film leaves the
 * list, as on removing its highlight, the last list that had it stays in use.
 */
export function useFilmList(listName: FilmListName, filmId: string): string[] {
  const currentIds = useAppSelector(state =>
    selectListFilmIds(state, listName),
  );
  const [lastIds, setLastIds] = useState([filmId]);

  if (currentIds !== lastIds && currentIds.includes(filmId)) {
    setLastIds(currentIds);
    return currentIds;
  }
  return lastIds;
}
