import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { isConnectionFailure } from '@/domain/failure';
import type { Film } from '@/domain/film';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectIsOffline } from '@/store/app/slice';
import { selectDownloadedFilmIds } from '@/store/downloads/selectors';
import { selectCastDevice, selectCastItem } from '@/store/playback/slice';
import { selectScanStatus } from '@/store/scan/slice';
import { selectSource } from '@/store/sources/slice';

/** Says that the film cannot be streamed just now. */
export function AvailabilityNotice({ film }: { film: Film }): ReactNode {
  const isOffline = useAppSelector(selectIsOffline);
  const source = useAppSelector(state => selectSource(state, film.sourceId));
  const failure = useAppSelector(
    state => selectScanStatus(state, film.sourceId).failure,
  );
  const isDownloaded = useAppSelector(selectDownloadedFilmIds).has(film.id);
  const isUnreachable = failure !== undefined && isConnectionFailure(failure);
  if (!isOffline && !isUnreachable) return null;

  return (
    <Notice
      icon={isOffline ? 'wifi-off' : 'cloud-off-outline'}
      tone="warning"
      title={isOffline ? 'You’re offline' : `Can’t reach ${source?.name}`}
      message={
        isDownloaded
          ? 'This film plays from its copy on this device.'
          : 'This film can play once you’re connected again.'
      }
    />
  );
}

/** Stands in for the mini controller, which belongs to the tabs. */
export function CastNotice({ filmId }: { filmId: string }): ReactNode {
  const navigation = useNavigation();
  const item = useAppSelector(selectCastItem);
  const device = useAppSelector(selectCastDevice);
  if (!item || !device) return null;

  return (
    <Notice
      icon="cast-connected"
      title={`Casting to ${device.name}`}
      message={
        item.filmId === filmId
          ? 'This film is on the TV now.'
          : `Playing this film stops ${item.title}.`
      }
      action={{ label: 'Remote', onPress: () => navigation.navigate('Player') }}
    />
  );
}
