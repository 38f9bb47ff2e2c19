import { type ReactNode, useEffect, useState } from 'react';
import { ActionButton } from '@/components/ActionButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { StatusView } from '@/components/StatusView';
import { formatCount } from '@/domain/formatting';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import type { DlnaServer } from '@/services/dlna/types';
import { SearchIndicator } from './SearchIndicator';

interface ServerSearchProps {
  onSelect: (server: DlnaServer) => void;
  onRetry: () => void;
}

/** Runs one search, from the moment it is mounted. */
export function ServerSearch({
  onSelect,
  onRetry,
}: ServerSearchProps): ReactNode {
  const { dlnaClient, sharing } = useServices();
  const { request, startRequest } = useRequest<void>();
  const [servers, setServers] = useState<DlnaServer[]>([]);

  useEffect(() => {
    void startRequest(signal =>
      dlnaClient.discoverServers(
        server => setServers(current => [...current, server]),
        signal,
      ),
    );
  }, [dlnaClient, startRequest]);

  const isSearching = request.status === 'idle' || request.status === 'pending';
  const retryAction = {
    label: 'Search again',
    icon: 'refresh',
    onPress: onRetry,
  };

  if (
    request.status === 'failed' &&
    request.failure.kind === 'permissionDenied'
  ) {
    return (
      <StatusView
        icon="shield-lock-outline"
        tone="warning"
        title="Allow local network access"
        message="Reelbeam needs it to find your NAS and TV. Turn it on in Settings. If it’s already on, enter the server’s address instead."
        actions={[
          {
            label: 'Open Settings',
            icon: 'cog',
            onPress: () => sharing.openAppSettings(),
          },
          retryAction,
        ]}
      />
    );
  }
  if (!isSearching && servers.length === 0) {
    return (
      <StatusView
        icon="server-network-off"
        title="No servers found"
        message="Check that your NAS is on, that its media server (DLNA) is enabled, and that it’s on this Wi-Fi."
        actions={[retryAction]}
      />
    );
  }
  return (
    <>
      <SearchIndicator isSearching={isSearching} />
      {servers.length > 0 && (
        <Section label={`${formatCount(servers.length, 'server')} found`}>
          <RowGroup>
            {servers.map(server => (
              <Row
                key={server.deviceUdn}
                icon="nas"
                title={server.friendlyName}
                description={server.host}
                trailingIcon="chevron-right"
                onPress={() => onSelect(server)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {!isSearching && <ActionButton {...retryAction} />}
    </>
  );
}
