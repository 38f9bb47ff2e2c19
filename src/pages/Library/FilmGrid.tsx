import { useScrollToTop } from '@react-navigation/native';
import {
  FlashList,
  type FlashListRef,
  type ListRenderItem,
  type ViewToken,
} from '@shopify/flash-list';
import { type ReactNode, useCallback, useRef, useState } from 'react';
import { RefreshControl } from 'react-native';
import type { LibraryEntry } from '@/domain/libraryEntry';
import type { Source } from '@/domain/source';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useBottomInset } from '@/hooks/useBottomInset';
import { selectVisibleEntries } from '@/store/library/selectors';
import { priorityFilmsChanged } from '@/store/lookup/slice';
import { rescanSource } from '@/store/scan/thunks';
import { colors, spacing } from '@/theme/tokens';
import { EmptyGrid } from './EmptyGrid';
import { FilmCard } from './FilmCard';
import { GridCell } from './GridCell';
import { GridHeader } from './GridHeader';
import { GRID_INSET, useColumnCount } from './gridLayout';
import { useLoadedEntries } from './useLoadedEntries';

const END_THRESHOLD_SCREEN_COUNT = 5;

const renderCard: ListRenderItem<LibraryEntry> = ({ item }) => (
  <FilmCard filmId={item.filmId} />
);

function getFilmKey(entry: LibraryEntry): string {
  return entry.filmId;
}

export function FilmGrid({ source }: { source: Source }): ReactNode {
  const dispatch = useAppDispatch();
  // FlashList changes its own state while it renders, so its data must not be deferred.
  const entries = useAppSelector(selectVisibleEntries);
  const { loadedEntries, loadMoreEntries } = useLoadedEntries(entries);
  const columnCount = useColumnCount();
  const bottomInset = useBottomInset();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlashListRef<LibraryEntry>>(null);
  useScrollToTop(listRef);

  const prioritizeViewableFilms = useCallback(
    ({ viewableItems }: { viewableItems: ViewToken<LibraryEntry>[] }) => {
      // FlashList reports from a timer, so a token can outlive its item.
      const filmIds = viewableItems.flatMap(token => token.item?.filmId ?? []);
      dispatch(priorityFilmsChanged(filmIds));
    },
    [dispatch],
  );

  async function refreshFilms(): Promise<void> {
    setIsRefreshing(true);
    await dispatch(rescanSource(source.id));
    setIsRefreshing(false);
  }

  return (
    <FlashList
      ref={listRef}
      data={loadedEntries}
      onEndReached={loadMoreEntries}
      onEndReachedThreshold={END_THRESHOLD_SCREEN_COUNT}
      renderItem={renderCard}
      keyExtractor={getFilmKey}
      CellRendererComponent={GridCell}
      numColumns={columnCount}
      ListHeaderComponent={<GridHeader source={source} />}
      ListEmptyComponent={<EmptyGrid source={source} />}
      onViewableItemsChanged={prioritizeViewableFilms}
      // Following a card to its new index would scroll the search field away.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshFilms}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.raised}
        />
      }
      contentContainerStyle={{
        paddingHorizontal: GRID_INSET,
        paddingBottom: bottomInset + spacing.xs,
      }}
    />
  );
}
