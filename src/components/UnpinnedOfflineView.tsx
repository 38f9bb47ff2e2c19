import type { ReactNode } from 'react';
import { useOpenTab } from '@/hooks/useOpenTab';
import { StatusView } from './StatusView';

export function UnpinnedOfflineView(): ReactNode {
  const openTab = useOpenTab();
  return (
    <StatusView
      icon="cloud-off-outline"
      tone="warning"
      title="Offline – pin a folder to keep it available."
      message="You can browse this server again once you’re back on your home network."
      actions={[
        {
          label: 'Open Downloads',
          icon: 'download',
          onPress: () => openTab('Downloads'),
        },
      ]}
    />
  );
}
