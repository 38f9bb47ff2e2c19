import { type ReactNode, useEffect, useState } from 'react';
import { View } from 'react-native';
import { ActionBar } from '@/components/ActionBar';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import type { PageProps } from '@/router/routes';
import { priorityFilmsChanged } from '@/store/lookup/slice';
import { loadMediaFormat } from '@/store/stream/loadMediaFormat';
import { commonStyles } from '@/theme/commonStyles';
import { DetailsHeader } from './DetailsHeader';
import { FilmPager } from './FilmPager';
import { PlayButtons } from './PlayButtons';
import { useFilmList } from './useFilmList';

export function FilmDetailsPage({
  route,
}: PageProps<'FilmDetails'>): ReactNode {
  const dispatch = useAppDispatch();
  const isLandscape = useIsLandscape();
  const [filmId, setFilmId] = useState(route.params.filmId);
  const filmIds = useFilmList(route.params.listName, filmId);
  const filmIndex = filmIds.indexOf(filmId);

  useEffect(() => {
    const controller = new AbortController();
    dispatch(priorityFilmsChanged([filmId]));
    void dispatch(loadMediaFormat(filmId, controller.signal));
    return () => controller.abort();
  }, [dispatch, filmId]);

  return (
    <View style={commonStyles.fill}>
      <DetailsHeader
        filmId={filmId}
        filmIndex={filmIndex}
        filmCount={filmIds.length}
      />
      <FilmPager
        filmIds={filmIds}
        filmIndex={filmIndex}
        onFilmSelected={setFilmId}
      />
      {!isLandscape && (
        <ActionBar>
          <PlayButtons filmId={filmId} />
        </ActionBar>
      )}
    </View>
  );
}
