import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { Page } from '@/components/Page';
import { PageContent } from '@/components/PageContent';
import { StatusView } from '@/components/StatusView';

interface UnreadableDataPageProps {
  onRetry: () => void;
  onReset: () => void;
}

export function UnreadableDataPage({
  onRetry,
  onReset,
}: UnreadableDataPageProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Page>
      <PageContent>
        <StatusView
          icon="database-alert-outline"
          tone="error"
          title="Your library couldn’t be opened"
          message="Nothing has been changed or deleted. Try again, and if that doesn’t help, restart this device or update Reelbeam."
          actions={[
            { label: 'Retry', icon: 'refresh', onPress: onRetry },
            { label: 'Reset Reelbeam…', onPress: () => setIsConfirming(true) },
          ]}
        />
      </PageContent>
      {isConfirming && (
        <ConfirmSheet
          title="Reset Reelbeam?"
          message="This erases your sources, highlights, fixed matches and watch history for good. Films copied to this device are kept."
          actions={[{ label: 'Erase and reset', onPress: onReset }]}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </Page>
  );
}
