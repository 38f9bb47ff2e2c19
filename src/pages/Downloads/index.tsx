import { useFocusEffect } from '@react-navigation/native';
import { Children, type ReactNode, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { CoversIllustration } from '@/components/CoversIllustration';
import { Page } from '@/components/Page';
import { PageContent } from '@/components/PageContent';
import { StatusView } from '@/components/StatusView';
import { TabHeader } from '@/components/TabHeader';
import { isActiveDownload } from '@/domain/download';
import { formatBytes, joinCaptionParts } from '@/domain/formatting';
import { removeVideoExtension } from '@/domain/videoFile';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useOpenTab } from '@/hooks/useOpenTab';
import { selectDownloads, selectKeptFiles } from '@/store/downloads/selectors';
import {
  selectFreeBytes,
  selectUsedBytes,
} from '@/store/downloads/statusSlice';
import { refreshLocalFiles } from '@/store/downloads/thunks';
import { spacing } from '@/theme/tokens';
import { IncompleteDownloadCard } from './IncompleteDownloadCard';
import { LocalFileCard } from './LocalFileCard';

export function DownloadsPage(): ReactNode {
  const dispatch = useAppDispatch();
  const usedBytes = useAppSelector(selectUsedBytes);
  const freeBytes = useAppSelector(selectFreeBytes);
  const bottomInset = useBottomInset();

  useFocusEffect(useCallback(() => dispatch(refreshLocalFiles()), [dispatch]));

  return (
    <Page>
      <TabHeader
        title="Downloads"
        subtitle={joinCaptionParts([
          usedBytes && `${formatBytes(usedBytes)} used`,
          `${formatBytes(freeBytes)} free`,
        ])}
      />
      <PageContent bottomInset={bottomInset}>
        <DownloadList />
      </PageContent>
    </Page>
  );
}

function DownloadList(): ReactNode {
  const openTab = useOpenTab();
  const downloads = useAppSelector(selectDownloads);
  const keptFiles = useAppSelector(selectKeptFiles);

  if (downloads.length + keptFiles.length === 0) {
    return (
      <StatusView
        illustration={<CoversIllustration badgeIcon="airplane" />}
        title="Take films with you"
        message="Open a film and tap Copy to device. It then plays anywhere, even in flight mode."
        actions={[
          {
            label: 'Browse your library',
            onPress: () => openTab('Library'),
          },
        ]}
      />
    );
  }

  const activeDownloads = downloads.filter(isActiveDownload);
  const failedDownloads = downloads.filter(({ state }) => state === 'failed');
  const doneDownloads = downloads.filter(({ state }) => state === 'done');
  return (
    <>
      <CardSection title="Copying">
        {activeDownloads.map(download => (
          <IncompleteDownloadCard key={download.id} download={download} />
        ))}
      </CardSection>
      <CardSection title="Not copied">
        {failedDownloads.map(download => (
          <IncompleteDownloadCard key={download.id} download={download} />
        ))}
      </CardSection>
      <CardSection title="On this device">
        {doneDownloads.map(download => (
          <LocalFileCard
            key={download.id}
            {...download}
            sizeBytes={download.totalBytes}
          />
        ))}
        {keptFiles.map(file => (
          <LocalFileCard
            key={file.localPath}
            {...file}
            title={removeVideoExtension(file.localPath)}
          />
        ))}
      </CardSection>
    </>
  );
}

interface CardSectionProps {
  title: string;
  children: ReactNode;
}

function CardSection({ title, children }: CardSectionProps): ReactNode {
  if (Children.count(children) === 0) return null;
  return (
    <View style={styles.section}>
      <Text variant="titleMedium" role="heading">
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, paddingBottom: spacing.xs },
});
