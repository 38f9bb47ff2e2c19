import { type ReactNode, useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { useServices } from '@/hooks/useServices';
import { commonStyles } from '@/theme/commonStyles';
import { FilmSummary } from './FilmSummary';
import { fitWindow, moveWindow, type PagerWindow } from './pagerWindow';

interface FilmPagerProps {
  filmIds: string[];
  filmIndex: number;
  onFilmSelected: (filmId: string) => void;
}

/** The pager reports a page only once it has settled, and a second swipe can start before that. */
const MOUNTED_PAGES_PER_SIDE = 2;

/** Mounts the current film and its nearest neighbours. The other slots are empty views. */
export function FilmPager({
  filmIds,
  filmIndex,
  onFilmSelected,
}: FilmPagerProps): ReactNode {
  const { Pager } = useServices().components;
  const [storedWindow, setStoredWindow] = useState<PagerWindow>();
  const window = fitWindow(storedWindow, filmIndex, filmIds.length);
  if (window !== storedWindow) setStoredWindow(window);

  // The neighbours follow in a second render, so that the page opens sooner.
  const maxMountedOffset = useDeferredValue(MOUNTED_PAGES_PER_SIDE, 0);

  function handlePageSelected(slotIndex: number): void {
    const offset = slotIndex - window.beforeCount;
    const filmId = filmIds[filmIndex + offset];
    if (offset === 0 || !filmId) return;
    setStoredWindow(moveWindow(window, offset));
    onFilmSelected(filmId);
  }

  const slotCount = window.beforeCount + 1 + window.afterCount;
  return (
    <Pager
      key={window.generation}
      initialPage={window.beforeCount}
      onPageSelected={handlePageSelected}
    >
      {Array.from({ length: slotCount }, (_, slotIndex) => {
        const offset = slotIndex - window.beforeCount;
        const filmId = filmIds[filmIndex + offset];
        return (
          <View
            key={slotIndex}
            collapsable={false}
            aria-hidden={offset !== 0}
            style={commonStyles.fill}
          >
            {Math.abs(offset) <= maxMountedOffset && filmId !== undefined && (
              <FilmSummary key={filmId} filmId={filmId} />
            )}
          </View>
        );
      })}
    </Pager>
  );
}
