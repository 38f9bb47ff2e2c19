import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Page } from '@/components/Page';
import { PageContent } from '@/components/PageContent';
import { StatusView } from '@/components/StatusView';
import { TabHeader } from '@/components/TabHeader';
import { UnpinnedOfflineView } from '@/components/UnpinnedOfflineView';
import { WelcomeView } from '@/components/WelcomeView';
import { hasLibrary, type Source } from '@/domain/source';
import { useAppSelector } from '@/hooks/useAppStore';
import { useBottomInset } from '@/hooks/useBottomInset';
import { selectIsOffline } from '@/store/app/slice';
import { selectActiveSource } from '@/store/sources/slice';
import { FilmGrid } from './FilmGrid';
import { LibraryHeader } from './LibraryHeader';

export function LibraryPage(): ReactNode {
  const source = useAppSelector(selectActiveSource);
  const bottomInset = useBottomInset();

  if (!source) {
    return (
      <Page>
        <TabHeader title="Library" />
        <PageContent bottomInset={bottomInset}>
          <WelcomeView title="Your films will appear here" />
        </PageContent>
      </Page>
    );
  }
  return (
    <Page>
      <LibraryHeader source={source} />
      {hasLibrary(source) ? (
        <FilmGrid key={source.id} source={source} />
      ) : (
        <PageContent bottomInset={bottomInset}>
          <UnpinnedView source={source} />
        </PageContent>
      )}
    </Page>
  );
}

function UnpinnedView({ source }: { source: Source }): ReactNode {
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  if (isOffline) return <UnpinnedOfflineView />;

  return (
    <StatusView
      icon="pin-outline"
      title="Pin a folder"
      message={`Choose the folder on ${source.name} that holds your films. It opens here from then on.`}
      actions={[
        {
          label: 'Browse folders',
          icon: 'folder-open',
          onPress: () => navigation.navigate('Browse', { sourceId: source.id }),
        },
      ]}
    />
  );
}
