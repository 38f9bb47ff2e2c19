import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Skeleton, SkeletonLines } from '@/components/Skeleton';
import { StatusView } from '@/components/StatusView';
import { describeFailure } from '@/domain/describeFailure';
import type { Source } from '@/domain/source';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { selectIsOffline } from '@/store/app/slice';
import { selectFilmCount } from '@/store/library/selectors';
import { searchReset } from '@/store/library/slice';
import { selectScanStatus } from '@/store/scan/slice';
import { cardStyles } from './FilmCard';
import { useColumnCount } from './gridLayout';
import { useRecoveryActions } from './useRecoveryActions';

const SKELETON_ROW_COUNT = 4;
/** A list's empty component has no height to fill, so it takes this part of the window. */
const WINDOW_HEIGHT_FRACTION = 0.65;

export function EmptyGrid({ source }: { source: Source }): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={{ minHeight: height * WINDOW_HEIGHT_FRACTION }}>
      <EmptyGridContent source={source} />
    </View>
  );
}

function EmptyGridContent({ source }: { source: Source }): ReactNode {
  const dispatch = useAppDispatch();
  const hasFilms = useAppSelector(selectFilmCount) > 0;
  const isOffline = useAppSelector(selectIsOffline);
  const scan = useAppSelector(state => selectScanStatus(state, source.id));
  const failure = isOffline ? ({ kind: 'offline' } as const) : scan.failure;
  const recoveryActions = useRecoveryActions(source, failure);

  if (hasFilms) {
    return (
      <StatusView
        icon="movie-search-outline"
        title="No films match"
        message="Try fewer words or filters. Search looks at the title, year, genre and plot."
        actions={[
          { label: 'Show all films', onPress: () => dispatch(searchReset()) },
        ]}
      />
    );
  }
  if (scan.isScanning && !failure) return <SkeletonGrid />;
  if (failure) {
    return (
      <StatusView
        icon="cloud-off-outline"
        tone="warning"
        title={`Can’t open ${source.name}`}
        message={describeFailure(failure)}
        actions={recoveryActions}
      />
    );
  }
  return (
    <StatusView
      icon="folder-open-outline"
      title="No .mp4, .m4v or .mkv files here."
      message="Add films to this folder and try again, or choose another folder."
      actions={recoveryActions}
    />
  );
}

function SkeletonGrid(): ReactNode {
  const columnCount = useColumnCount();
  return (
    <Skeleton label="Finding your films" style={styles.grid}>
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={{ width: `${100 / columnCount}%` }}>
          <View style={cardStyles.card}>
            <View style={cardStyles.cover} />
            <SkeletonLines />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
});
