import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import type { ScannedFile } from '@/domain/film';
import {
  formatBytes,
  formatCount,
  formatMinutes,
  joinCaptionParts,
} from '@/domain/formatting';
import type { DlnaContainer, DlnaListing } from '@/services/dlna/types';
import { commonStyles } from '@/theme/commonStyles';
import { colors, layout, radii, spacing } from '@/theme/tokens';

interface ContainerListProps {
  listing: DlnaListing;
  onOpenContainer: (container: DlnaContainer) => void;
  onOpenFile: (fileIndex: number) => void;
}

export function ContainerList({
  listing: { containers, files },
  onOpenContainer,
  onOpenFile,
}: ContainerListProps): ReactNode {
  const entries = useMemo(() => [...containers, ...files], [containers, files]);

  return (
    <View style={[commonStyles.fill, commonStyles.contentColumn]}>
      <FlashList
        data={entries}
        contentContainerStyle={styles.content}
        renderItem={({ item, index }) =>
          'fileName' in item ? (
            <GroupCell
              label="Films"
              index={index - containers.length}
              count={files.length}
            >
              <Row
                icon="filmstrip"
                title={item.fileName}
                description={describeFile(item)}
                onPress={() => onOpenFile(index - containers.length)}
              />
            </GroupCell>
          ) : (
            <GroupCell label="Folders" index={index} count={containers.length}>
              <Row
                icon="folder"
                title={item.title}
                description={
                  item.childCount
                    ? formatCount(item.childCount, 'item')
                    : undefined
                }
                trailingIcon="chevron-right"
                onPress={() => onOpenContainer(item)}
              />
            </GroupCell>
          )
        }
      />
    </View>
  );
}

function describeFile({ runtimeMin, sizeBytes }: ScannedFile): string {
  return joinCaptionParts([
    runtimeMin && formatMinutes(runtimeMin),
    sizeBytes && formatBytes(sizeBytes),
  ]);
}

interface GroupCellProps {
  label: string;
  /** The row's index among the `count` rows of its group. */
  index: number;
  count: number;
  children: ReactNode;
}

/** Draws one row of a labelled card, since a virtualised list cannot wrap rows in a RowGroup. */
function GroupCell({
  label,
  index,
  count,
  children,
}: GroupCellProps): ReactNode {
  const isFirst = index === 0;
  const isLast = index === count - 1;
  return (
    <>
      {isFirst && (
        <View style={styles.label}>
          <Section label={label} />
        </View>
      )}
      <View
        style={[styles.cell, isFirst && styles.top, isLast && styles.bottom]}
      >
        {!isFirst && <Divider />}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: layout.pageInset },
  label: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
  cell: { backgroundColor: colors.card, overflow: 'hidden' },
  top: { borderTopLeftRadius: radii.group, borderTopRightRadius: radii.group },
  bottom: {
    marginBottom: spacing.lg,
    borderBottomLeftRadius: radii.group,
    borderBottomRightRadius: radii.group,
  },
});
