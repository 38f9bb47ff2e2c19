import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Poster } from '@/components/Poster';
import { ProgressBar } from '@/components/ProgressBar';
import { RoundButton } from '@/components/RoundButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { TextButton } from '@/components/TextButton';
import type { Download } from '@/domain/download';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDownloadStatus } from '@/hooks/useDownloadStatus';
import { downloadCancelled, downloadRemoved } from '@/store/downloads/slice';
import { requestDownload } from '@/store/downloads/thunks';
import { colors, layout } from '@/theme/tokens';

/** A download that is queued, running or failed. */
export function IncompleteDownloadCard({
  download,
}: {
  download: Download;
}): ReactNode {
  const dispatch = useAppDispatch();
  const { description, progress } = useDownloadStatus(download);
  const { id, filmId, localPath, title, posterUri } = download;
  const hasFailed = download.state === 'failed';

  const failedControls = (
    <>
      <TextButton
        label="Retry"
        onPress={() => dispatch(requestDownload(filmId))}
      />
      <RoundButton
        icon="close"
        label={`Remove ${title}`}
        onPress={() => dispatch(downloadRemoved(localPath))}
      />
    </>
  );
  const cancelControl = (
    <RoundButton
      icon="close"
      label={`Cancel copying ${title}`}
      onPress={() => dispatch(downloadCancelled(id))}
    />
  );

  return (
    <RowGroup>
      <View>
        <Row
          isBold
          leading={<Poster url={posterUri} width={layout.thumbnailWidth} />}
          title={title}
          description={description}
          descriptionColor={hasFailed ? colors.error : undefined}
          accessory={hasFailed ? failedControls : cancelControl}
        />
        {progress !== undefined && <ProgressBar progress={progress} />}
      </View>
    </RowGroup>
  );
}
