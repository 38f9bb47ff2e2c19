import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Page } from '@/components/Page';
import { PageContent } from '@/components/PageContent';
import { RowGroup } from '@/components/RowGroup';
import { Section } from '@/components/Section';
import { StackHeader } from '@/components/StackHeader';
import { useServices } from '@/hooks/useServices';
import { commonStyles } from '@/theme/commonStyles';
import { colors, spacing } from '@/theme/tokens';

export function AboutPage(): ReactNode {
  const { environment } = useServices();
  const insets = useSafeAreaInsets();
  return (
    <Page>
      <StackHeader title="About" />
      <PageContent bottomInset={insets.bottom}>
        <View style={styles.brand}>
          <Image
            source={require('../../../assets/logo.png')}
            style={styles.appLogo}
          />
          <Text variant="headlineMedium">Reelbeam</Text>
          <Text variant="bodyMedium" style={commonStyles.secondaryText}>
            Version {environment.appVersion}
          </Text>
        </View>
        <Section label="Privacy">
          <RowGroup>
            <Text variant="bodyMedium" style={styles.card}>
              Reelbeam has no account and no server of its own. It talks to your
              media servers and TVs, and sends film titles to TMDB to find their
              details.
            </Text>
          </RowGroup>
        </Section>
        <Section label="Film details and images">
          <RowGroup>
            <View style={[styles.card, styles.credit]}>
              <View accessible role="img" aria-label="TMDB logo">
                <Image
                  source={require('simple-icons/icons/themoviedatabase.svg')}
                  tintColor={colors.tmdbBrand}
                  style={styles.tmdbLogo}
                />
              </View>
              <Text variant="bodyMedium" style={commonStyles.fill}>
                This application uses TMDB and the TMDB APIs but is not
                endorsed, certified, or otherwise approved by TMDB.
              </Text>
            </View>
          </RowGroup>
        </Section>
      </PageContent>
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingVertical: spacing.xl },
  appLogo: { width: 112, height: 112, marginBottom: spacing.md },
  card: { padding: spacing.lg },
  credit: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  tmdbLogo: { width: 48, height: 48 },
});
