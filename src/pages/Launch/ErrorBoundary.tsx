import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { Page } from '@/components/Page';
import { PageContent } from '@/components/PageContent';
import { StatusView } from '@/components/StatusView';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Restart mounts the children anew, which reopens the store from the stored data. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Page>
        <PageContent>
          <StatusView
            icon="movie-off-outline"
            tone="error"
            title="Something went wrong"
            message="Reelbeam had to stop. Your sources, highlights and copied films are safe."
            actions={[
              {
                label: 'Restart',
                icon: 'restart',
                onPress: () => this.setState({ hasError: false }),
              },
            ]}
          />
        </PageContent>
      </Page>
    );
  }
}
