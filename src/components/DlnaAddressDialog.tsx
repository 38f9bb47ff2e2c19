import type { ReactNode } from 'react';
import { describeFailure } from '@/domain/describeFailure';
import type { Failure } from '@/domain/failure';
import { useRequest } from '@/hooks/useRequest';
import { useServices } from '@/hooks/useServices';
import type { DlnaServer } from '@/services/dlna/types';
import { PromptDialog } from './PromptDialog';

interface DlnaAddressDialogProps {
  initialAddress?: string;
  onServerFound: (server: DlnaServer) => void;
  onDismiss: () => void;
}

export function DlnaAddressDialog({
  initialAddress,
  onServerFound,
  onDismiss,
}: DlnaAddressDialogProps): ReactNode {
  const { dlnaClient } = useServices();
  const { request, startRequest, resetRequest } = useRequest<DlnaServer>();

  async function connectToServer(address: string): Promise<void> {
    const outcome = await startRequest(signal =>
      dlnaClient.describeServer(address, signal),
    );
    if (outcome.status !== 'succeeded') return;
    onDismiss();
    onServerFound(outcome.result);
  }

  return (
    <PromptDialog
      title="Enter the server’s address"
      message="Your NAS or router shows it in its network settings. Add the port if you know it."
      label="Server address"
      initialText={initialAddress}
      inputProps={{
        inputMode: 'url',
        onChange: resetRequest,
        placeholder: 'e.g. 192.168.1.20:8200',
      }}
      error={
        request.status === 'failed'
          ? describeAddressFailure(request.failure)
          : undefined
      }
      submitLabel="Connect"
      isBusy={request.status === 'pending'}
      onSubmit={connectToServer}
      onDismiss={onDismiss}
    />
  );
}

function describeAddressFailure(failure: Failure): string {
  return failure.kind === 'invalidUrl'
    ? 'Enter an address such as 192.168.1.20.'
    : describeFailure(failure);
}
