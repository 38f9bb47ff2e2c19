import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Toggle } from '@/components/Toggle';
import type { Film } from '@/domain/film';
import { formatBytes } from '@/domain/formatting';
import { describeMediaFormat } from '@/domain/mediaFormat';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectMediaFormat } from '@/store/catalog/selectors';
import { setWatched } from '@/store/filmUserData/thunks';
import { selectSource } from '@/store/sources/slice';
import { commonStyles } from '@/theme/commonStyles';
import { colors, spacing } from '@/theme/tokens';

export function FileFacts({ film }: { film: Film }): ReactNode {
  const dispatch = useAppDispatch();
  const source = useAppSelector(state => selectSource(state, film.sourceId));
  const format = useAppSelector(state => selectMediaFormat(state, film.id));

  return (
    <View>
      <View style={styles.row}>
        <Text variant="bodyMedium" style={commonStyles.secondaryText}>
          Watched
        </Text>
        <Toggle
          label="Watched"
          value={film.watched}
          onValueChange={watched => dispatch(setWatched(film.id, watched))}
        />
      </View>
      <Fact label="File" value={film.fileName} />
      <Fact
        label="Size"
        value={film.sizeBytes ? formatBytes(film.sizeBytes) : undefined}
      />
      <Fact label="Format" value={format && describeMediaFormat(format)} />
      <Fact label="Source" value={source?.name} />
    </View>
  );
}

function Fact({ label, value }: { label: string; value?: string }): ReactNode {
  if (!value) return null;
  return (
    <View accessible style={styles.row}>
      <Text variant="bodyMedium" style={commonStyles.secondaryText}>
        {label}
      </Text>
      <Text variant="bodyMedium" style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 40,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xl,
    paddingVertical: spacing.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
  },
  value: { flex: 1, textAlign: 'right' },
});
