import { type ReactNode, useState } from 'react';
import { ActionBar } from '@/components/ActionBar';
import { ActionButton } from '@/components/ActionButton';
import { DlnaAddressDialog } from '@/components/DlnaAddressDialog';
import { Page } from '@/components/Page';
import { PageContent } from '@/components/PageContent';
import { StackHeader } from '@/components/StackHeader';
import { StatusView } from '@/components/StatusView';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import type { PageProps } from '@/router/routes';
import type { DlnaServer } from '@/services/dlna/types';
import { selectConnectionType } from '@/store/app/slice';
import { saveDlnaSource } from '@/store/sources/thunks';
import { commonStyles } from '@/theme/commonStyles';
import { ServerSearch } from './ServerSearch';

export function DlnaDiscoveryPage({
  navigation,
}: PageProps<'DlnaDiscovery'>): ReactNode {
  const dispatch = useAppDispatch();
  const isOnLan = useAppSelector(selectConnectionType) === 'lan';
  // Each retry mounts a new search. Android can report mobile data while on a
  // Wi-Fi without internet, so a retry also overrides the network check.
  const [retryCount, setRetryCount] = useState(0);
  const [isEnteringAddress, setIsEnteringAddress] = useState(false);

  function retrySearch(): void {
    setRetryCount(retryCount + 1);
  }

  function openServer(server: DlnaServer): void {
    const source = dispatch(saveDlnaSource(server));
    navigation.replace('Browse', { sourceId: source.id });
  }

  return (
    <Page>
      <StackHeader title="Find DLNA servers" />
      <PageContent>
        {isOnLan || retryCount > 0 ? (
          <ServerSearch
            key={retryCount}
            onSelect={openServer}
            onRetry={retrySearch}
          />
        ) : (
          <StatusView
            icon="wifi-off"
            tone="warning"
            title="Connect to Wi-Fi"
            message="Join your home Wi-Fi and the search starts automatically."
            actions={[{ label: 'Search anyway', onPress: retrySearch }]}
          />
        )}
      </PageContent>
      <ActionBar>
        <ActionButton
          label="Enter an address instead"
          onPress={() => setIsEnteringAddress(true)}
          style={commonStyles.fill}
        />
      </ActionBar>
      {isEnteringAddress && (
        <DlnaAddressDialog
          onServerFound={openServer}
          onDismiss={() => setIsEnteringAddress(false)}
        />
      )}
    </Page>
  );
}
