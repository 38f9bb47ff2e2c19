import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import type { Download } from '@/domain/download';
import type { Film } from '@/domain/film';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useDownloadStatus } from '@/hooks/useDownloadStatus';
import { selectIsOffline } from '@/store/app/slice';
import { selectFilmDownload } from '@/store/downloads/selectors';
import { downloadCancelled } from '@/store/downloads/slice';
import { requestDownload } from '@/store/downloads/thunks';
import {
  lookupsRequested,
  selectApiKeyStatus,
  selectLookupProgress,
} from '@/store/lookup/slice';
import { selectCastItem } from '@/store/playback/slice';
import { selectScanStatus } from '@/store/scan/slice';
import { AvailabilityNotice, CastNotice } from './ConnectionNotices';
import { ResumeNotice } from './ResumeNotice';

export function FilmNotices({ film }: { film: Film }): ReactNode {
  const isOffline = useAppSelector(selectIsOffline);
  const download = useAppSelector(state => selectFilmDownload(state, film.id));
  const isBeingCast = useAppSelector(selectCastItem)?.filmId === film.id;
  const isDownloaded = download?.state === 'done';

  return (
    <>
      <AvailabilityNotice film={film} />
      <CastNotice filmId={film.id} />
      {!!film.positionSec && !isBeingCast && <ResumeNotice film={film} />}
      {download && !isDownloaded && <DownloadNotice download={download} />}
      {film.metadata.provider === 'fallback' && !isOffline && (
        <MatchNotice film={film} />
      )}
    </>
  );
}

function DownloadNotice({ download }: { download: Download }): ReactNode {
  const dispatch = useAppDispatch();
  const { description, progress } = useDownloadStatus(download);

  if (download.state === 'failed') {
    return (
      <Notice
        icon="alert-circle"
        tone="error"
        title="The copy failed"
        message={description}
        action={{
          label: 'Retry',
          onPress: () => dispatch(requestDownload(download.filmId)),
        }}
      />
    );
  }
  const isQueued = download.state === 'queued';
  return (
    <Notice
      icon={isQueued ? 'clock-outline' : 'download'}
      title={isQueued ? 'In the queue for copying' : 'Copying to this device'}
      message={description}
      progress={progress}
      action={{
        label: 'Cancel',
        onPress: () => dispatch(downloadCancelled(download.id)),
      }}
    />
  );
}

/** Says why a film has no details. */
function MatchNotice({ film }: { film: Film }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const hasApiKey = useAppSelector(selectApiKeyStatus) === 'present';
  const isLookupPending = useAppSelector(
    state =>
      selectLookupProgress(state) !== undefined ||
      selectScanStatus(state, film.sourceId).isScanning,
  );

  if (film.metadata.matchState === 'not_found') {
    return (
      <Notice
        icon="help-circle-outline"
        tone="warning"
        title="No match in the movie database"
        message="You can look for it by its title."
        action={{
          label: 'Find it',
          onPress: () => navigation.navigate('FixMatch', { filmId: film.id }),
        }}
      />
    );
  }
  if (!hasApiKey) {
    return (
      <Notice
        icon="key"
        title="No details yet"
        message="They need a free movie database key."
        action={{
          label: 'Add key',
          onPress: () => navigation.navigate('ApiKey'),
        }}
      />
    );
  }
  if (isLookupPending) {
    return (
      <Notice
        title="Getting details…"
        message="You can already play the film."
      />
    );
  }
  return (
    <Notice
      icon="cloud-off-outline"
      tone="warning"
      title="No details yet"
      message="The movie database couldn’t be reached."
      action={{ label: 'Retry', onPress: () => dispatch(lookupsRequested()) }}
    />
  );
}
