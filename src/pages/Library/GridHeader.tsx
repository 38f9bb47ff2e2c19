import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { SearchField } from '@/components/SearchField';
import { TextButton } from '@/components/TextButton';
import { formatCount } from '@/domain/formatting';
import type { Source } from '@/domain/source';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import {
  selectContinueWatchingIds,
  selectFilmCount,
  selectIsSearchActive,
  selectVisibleEntries,
} from '@/store/library/selectors';
import {
  filtersCleared,
  queryChanged,
  selectHasFilters,
  selectQuery,
} from '@/store/library/slice';
import { layout, spacing } from '@/theme/tokens';
import { ContinueWatchingRow } from './ContinueWatchingRow';
import { FilterBar } from './FilterBar';
import { CELL_INSET } from './gridLayout';
import { LibraryBanner } from './LibraryBanner';

/** Everything that scrolls above the cards. */
export function GridHeader({ source }: { source: Source }): ReactNode {
  const dispatch = useAppDispatch();
  const query = useAppSelector(selectQuery);
  const hasFilms = useAppSelector(state => selectFilmCount(state) > 0);
  if (!hasFilms) return null;

  return (
    <View style={styles.header}>
      <View style={styles.controls}>
        <LibraryBanner source={source} />
        <SearchField
          label="Search films"
          placeholder="Title, year, genre or plot"
          value={query}
          onChangeText={text => dispatch(queryChanged(text))}
        />
      </View>
      <FilterBar />
      <GridSections />
    </View>
  );
}

function GridSections(): ReactNode {
  const dispatch = useAppDispatch();
  const hasFilters = useAppSelector(selectHasFilters);
  const isSearchActive = useAppSelector(selectIsSearchActive);
  const resultCount = useAppSelector(
    state => selectVisibleEntries(state).length,
  );
  const continueWatchingIds = useAppSelector(selectContinueWatchingIds);

  if (isSearchActive) {
    return (
      resultCount > 0 && (
        <View style={styles.results}>
          <Heading text={formatCount(resultCount, 'result')} />
          {hasFilters && (
            <TextButton
              label="Clear filters"
              onPress={() => dispatch(filtersCleared())}
            />
          )}
        </View>
      )
    );
  }
  return (
    continueWatchingIds.length > 0 && (
      <>
        <Heading text="Continue watching" />
        <ContinueWatchingRow filmIds={continueWatchingIds} />
        <Heading text="All films" />
      </>
    )
  );
}

function Heading({ text }: { text: string }): ReactNode {
  return (
    <Text variant="titleMedium" role="heading">
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: CELL_INSET,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  results: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  controls: { maxWidth: layout.maxContentWidth, gap: spacing.md },
});
