import type { ReactNode } from 'react';
import { Notice } from '@/components/Notice';
import { describeFailure } from '@/domain/describeFailure';
import { type Failure, isConnectionFailure } from '@/domain/failure';

interface FailureNoticeProps {
  failure: Failure;
  hasCredentials: boolean;
  /** Offered when the server gave no answer, since it may only be switched off. */
  onSaveAnyway?: () => void;
}

export function FailureNotice({
  failure,
  hasCredentials,
  onSaveAnyway,
}: FailureNoticeProps): ReactNode {
  if (failure.kind === 'unauthorized' && !hasCredentials) {
    return (
      <Notice
        icon="lock"
        tone="warning"
        title="This folder needs a login"
        message="It’s stored securely and only ever sent to this server."
      />
    );
  }
  return (
    <Notice
      icon="alert-circle"
      tone="error"
      title="Can’t open this folder"
      message={describeFailure(failure)}
      action={
        onSaveAnyway && isConnectionFailure(failure)
          ? { label: 'Save anyway', onPress: onSaveAnyway }
          : undefined
      }
    />
  );
}
