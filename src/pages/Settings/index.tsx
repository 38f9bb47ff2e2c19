import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Page } from '@/components/Page';
import { PageContent } from '@/components/PageContent';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { TabHeader } from '@/components/TabHeader';
import { useAppSelector } from '@/hooks/useAppStore';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useServices } from '@/hooks/useServices';
import { type ApiKeyStatus, selectApiKeyStatus } from '@/store/lookup/slice';
import { colors } from '@/theme/tokens';
import { CacheLimitRow, ClearCacheRow } from './CacheRows';
import { LanguageRow } from './LanguageRow';

const API_KEY_STATUS_TEXTS: Record<ApiKeyStatus, string> = {
  unknown: 'Checking…',
  missing: 'Not set. Add one for covers and details.',
  present: 'Connected',
  rejected: 'Rejected by TMDB. Enter a new key.',
};

export function SettingsPage(): ReactNode {
  const navigation = useNavigation();
  const { environment } = useServices();
  const apiKeyStatus = useAppSelector(selectApiKeyStatus);
  const bottomInset = useBottomInset();

  return (
    <Page>
      <TabHeader title="Settings" />
      <PageContent bottomInset={bottomInset}>
        <Section label="Film details">
          <RowGroup>
            <LanguageRow />
            <Row
              icon="key"
              title="Movie database key"
              description={API_KEY_STATUS_TEXTS[apiKeyStatus]}
              descriptionColor={
                apiKeyStatus === 'rejected' ? colors.error : undefined
              }
              trailingIcon="chevron-right"
              onPress={() => navigation.navigate('ApiKey')}
            />
          </RowGroup>
        </Section>
        <Section label="Storage">
          <RowGroup>
            <CacheLimitRow />
            <ClearCacheRow />
          </RowGroup>
        </Section>
        <Section label="About">
          <RowGroup>
            <Row
              icon="subtitles-outline"
              title="Subtitles are not supported"
              description="The TV plays the first audio track only."
            />
            <Row
              icon="information-outline"
              title="About Reelbeam"
              description={`Version ${environment.appVersion}`}
              trailingIcon="chevron-right"
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
        </Section>
      </PageContent>
    </Page>
  );
}
