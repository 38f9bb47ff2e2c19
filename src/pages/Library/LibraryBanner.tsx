import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { describeFailure } from '@/domain/describeFailure';
import { isConnectionFailure } from '@/domain/failure';
import { formatAge, formatCount, formatNumber } from '@/domain/formatting';
import type { Source } from '@/domain/source';
import { useAppSelector } from '@/hooks/useAppStore';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { selectIsOffline } from '@/store/app/slice';
import { selectLastSeenAt } from '@/store/catalog/selectors';
import { selectFilmCount, selectLacksCovers } from '@/store/library/selectors';
import { selectApiKeyStatus, selectLookupProgress } from '@/store/lookup/slice';
import { selectScanStatus } from '@/store/scan/slice';
import { useRecoveryActions } from './useRecoveryActions';

/** Shows the most important thing that there is to say about a library that has films. */
export function LibraryBanner({ source }: { source: Source }): ReactNode {
  const isOffline = useAppSelector(selectIsOffline);
  const filmCount = useAppSelector(selectFilmCount);
  const lastSeenAt = useAppSelector(state =>
    selectLastSeenAt(state, source.id),
  );
  const { isScanning, failure } = useAppSelector(state =>
    selectScanStatus(state, source.id),
  );
  const [recoveryAction] = useRecoveryActions(source, failure);
  const now = useCurrentTime();
  const cacheMessage = lastSeenAt
    ? `Showing the list saved ${formatAge(now - lastSeenAt)}`
    : 'Showing the films found so far';

  if (isOffline) {
    return (
      <Notice
        icon="wifi-off"
        tone="warning"
        title="You’re offline"
        message={cacheMessage}
      />
    );
  }
  if (failure) {
    const isUnreachable = isConnectionFailure(failure);
    return (
      <Notice
        icon={isScanning ? undefined : 'cloud-off-outline'}
        tone="warning"
        title={`Can’t ${isUnreachable ? 'reach' : 'refresh'} ${source.name}`}
        message={isUnreachable ? cacheMessage : describeFailure(failure)}
        action={recoveryAction}
      />
    );
  }
  if (isScanning && !lastSeenAt) {
    return (
      <Notice
        title="Finding your films…"
        message={`${formatCount(filmCount, 'film')} so far`}
      />
    );
  }
  return <LookupBanner />;
}

function LookupBanner(): ReactNode {
  const navigation = useNavigation();
  const progress = useAppSelector(selectLookupProgress);
  const apiKeyStatus = useAppSelector(selectApiKeyStatus);
  const lacksCovers = useAppSelector(
    state => apiKeyStatus === 'missing' && selectLacksCovers(state),
  );

  function openApiKeyPage(): void {
    navigation.navigate('ApiKey');
  }

  if (progress) {
    const { doneCount, totalCount } = progress;
    return (
      <Notice
        icon="image-search-outline"
        title="Getting covers and details…"
        message={`${formatNumber(doneCount)} of ${formatCount(totalCount, 'film')}`}
        progress={doneCount / totalCount}
      />
    );
  }
  if (apiKeyStatus === 'rejected') {
    return (
      <Notice
        icon="key-alert"
        tone="warning"
        title="Your movie database key was rejected"
        message="New films get no covers or details"
        action={{ label: 'Fix key', onPress: openApiKeyPage }}
      />
    );
  }
  return (
    lacksCovers && (
      <Notice
        icon="key"
        title="Get covers and details"
        message="Add a free movie database key"
        action={{ label: 'Add key', onPress: openApiKeyPage }}
      />
    )
  );
}
