import type { ReactNode } from 'react';
import { useAddSourceActions } from '@/hooks/useAddSourceActions';
import { CoversIllustration } from './CoversIllustration';
import { StatusView } from './StatusView';

/** The empty state of an app without sources. */
export function WelcomeView({ title }: { title: string }): ReactNode {
  const actions = useAddSourceActions();
  return (
    <StatusView
      illustration={<CoversIllustration />}
      title={title}
      message="Connect the NAS or computer that holds your films, then play them here or on your TV."
      actions={actions}
    />
  );
}
