import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { SkeletonRows } from '@/components/SkeletonRows';
import { StatusView } from '@/components/StatusView';
import { UnpinnedOfflineView } from '@/components/UnpinnedOfflineView';
import { describeFailure } from '@/domain/describeFailure';
import type { RequestState } from '@/hooks/useRequest';

interface BrowseStatusProps {
  request: RequestState<unknown>;
  isOffline: boolean;
  isPinned: boolean;
  onRetry: () => void;
}

/** What Browse shows when it has no rows. */
export function BrowseStatus({
  request,
  isOffline,
  isPinned,
  onRetry,
}: BrowseStatusProps): ReactNode {
  const navigation = useNavigation();
  if (isOffline && !isPinned) return <UnpinnedOfflineView />;
  if (isOffline) {
    return (
      <StatusView
        icon="wifi-off"
        tone="warning"
        title="You’re offline"
        message="The pinned folder is still in your library."
        actions={[{ label: 'Go back', onPress: navigation.goBack }]}
      />
    );
  }

  switch (request.status) {
    case 'failed':
      return (
        <StatusView
          icon="folder-alert-outline"
          tone="error"
          title="Can’t open this folder"
          message={describeFailure(request.failure)}
          actions={[{ label: 'Retry', icon: 'refresh', onPress: onRetry }]}
        />
      );
    case 'succeeded':
      return (
        <StatusView
          icon="folder-open-outline"
          title="No .mp4, .m4v or .mkv files here."
          message="Films are usually in a folder called Video or Movies."
          actions={[{ label: 'Go back', onPress: navigation.goBack }]}
        />
      );
    default:
      return <SkeletonRows label="Loading the folder…" />;
  }
}
