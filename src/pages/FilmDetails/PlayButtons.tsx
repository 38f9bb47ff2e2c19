import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { useAppSelector } from '@/hooks/useAppStore';
import { usePlaybackActions } from '@/hooks/usePlaybackActions';
import { selectIsOffline } from '@/store/app/slice';
import { selectFilm } from '@/store/catalog/selectors';
import { selectDownloadedFilmIds } from '@/store/downloads/selectors';

export function PlayButtons({ filmId }: { filmId: string }): ReactNode {
  const { playHere, requestCast } = usePlaybackActions();
  const film = useAppSelector(state => selectFilm(state, filmId));
  const isOffline = useAppSelector(selectIsOffline);
  const isDownloaded = useAppSelector(selectDownloadedFilmIds).has(filmId);
  const canStream = film !== undefined && !isOffline;

  return (
    <>
      <ActionButton
        label={film?.positionSec ? 'Resume here' : 'Play here'}
        icon="play"
        isPrimary
        disabled={!canStream && !isDownloaded}
        onPress={() => playHere(filmId)}
        style={styles.play}
      />
      <ActionButton
        label="Cast"
        icon="cast"
        disabled={!canStream}
        onPress={() => requestCast({ filmId })}
        style={styles.cast}
      />
    </>
  );
}

const styles = StyleSheet.create({
  play: { flex: 3 },
  cast: { flex: 2 },
});
