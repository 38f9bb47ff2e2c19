import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { type MenuItem, MenuSheet } from '@/components/MenuSheet';
import { Poster } from '@/components/Poster';
import { RoundButton } from '@/components/RoundButton';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { formatBytes, joinCaptionParts } from '@/domain/formatting';
import { useAppDispatch } from '@/hooks/useAppStore';
import { deleteLocalFile, shareLocalFile } from '@/store/downloads/thunks';
import { playFilm, playKeptFile } from '@/store/playback/session';
import { layout } from '@/theme/tokens';

interface LocalFileCardProps {
  localPath: string;
  sizeBytes: number;
  title: string;
  /** Absent, like `year` and `posterUri`, for a file kept from a deleted source. */
  filmId?: string;
  year?: number;
  posterUri?: string;
}

export function LocalFileCard({
  localPath,
  sizeBytes,
  title,
  filmId,
  year,
  posterUri,
}: LocalFileCardProps): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [openSheet, setOpenSheet] = useState<'menu' | 'delete'>();

  function playFile(): void {
    void dispatch(filmId ? playFilm(filmId) : playKeptFile(localPath));
    navigation.navigate('Player');
  }

  const menuItems: MenuItem[] = [
    { label: 'Play offline', icon: 'play', onPress: playFile },
    {
      label: 'Share file',
      icon: 'share-variant',
      onPress: () => dispatch(shareLocalFile(localPath)),
    },
    {
      label: 'Delete',
      icon: 'delete',
      isDestructive: true,
      onPress: () => setOpenSheet('delete'),
    },
  ];

  return (
    <>
      <RowGroup>
        <Row
          isBold
          leading={<Poster url={posterUri} width={layout.thumbnailWidth} />}
          title={title}
          description={joinCaptionParts([year, formatBytes(sizeBytes)])}
          onPress={playFile}
          onLongPress={() => setOpenSheet('menu')}
          accessory={
            <>
              <RoundButton
                icon="play-circle"
                label={`Play ${title}`}
                onPress={playFile}
              />
              <RoundButton
                icon="dots-vertical"
                label={`Options for ${title}`}
                onPress={() => setOpenSheet('menu')}
              />
            </>
          }
        />
      </RowGroup>
      {openSheet === 'menu' && (
        <MenuSheet
          title={title}
          items={menuItems}
          onDismiss={() => setOpenSheet(undefined)}
        />
      )}
      {openSheet === 'delete' && (
        <ConfirmSheet
          title={`Delete ${title}?`}
          message={`This frees ${formatBytes(sizeBytes)} on this device. Nothing on the server changes.`}
          actions={[
            {
              label: 'Delete copy',
              onPress: () => dispatch(deleteLocalFile(localPath)),
            },
          ]}
          onDismiss={() => setOpenSheet(undefined)}
        />
      )}
    </>
  );
}
