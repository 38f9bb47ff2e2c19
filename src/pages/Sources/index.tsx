import type { ReactNode } from 'react';
import { Page } from '@/components/Page';
import { PageContent } from '@/components/PageContent';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { TabHeader } from '@/components/TabHeader';
import { WelcomeView } from '@/components/WelcomeView';
import { useAddSourceActions } from '@/hooks/useAddSourceActions';
import { useAppSelector } from '@/hooks/useAppStore';
import { useBottomInset } from '@/hooks/useBottomInset';
import { selectSources } from '@/store/sources/slice';
import { SourceRow } from './SourceRow';

export function SourcesPage(): ReactNode {
  const hasSources = useAppSelector(selectSources).length > 0;
  const bottomInset = useBottomInset();
  return (
    <Page>
      <TabHeader title={hasSources ? 'Sources' : 'Reelbeam'} />
      <PageContent bottomInset={bottomInset}>
        {hasSources ? <SourceList /> : <WelcomeView title="No sources yet" />}
      </PageContent>
    </Page>
  );
}

function SourceList(): ReactNode {
  const sources = useAppSelector(selectSources);
  const addActions = useAddSourceActions();
  return (
    <>
      <Section label="Your sources">
        <RowGroup>
          {sources.map(source => (
            <SourceRow key={source.id} source={source} />
          ))}
        </RowGroup>
      </Section>
      <Section label="Add a source">
        <RowGroup>
          {addActions.map(({ label, ...action }) => (
            <Row
              key={label}
              title={label}
              trailingIcon="chevron-right"
              {...action}
            />
          ))}
        </RowGroup>
      </Section>
    </>
  );
}
