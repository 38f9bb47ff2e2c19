import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { layout, spacing } from '@/theme/tokens';
import { ContinueWatchingCard } from './ContinueWatchingCard';

export function ContinueWatchingRow({
  filmIds,
}: {
  filmIds: string[];
}): ReactNode {
  return (
    <FlatList
      horizontal
      data={filmIds}
      keyExtractor={filmId => filmId}
      renderItem={({ item }) => <ContinueWatchingCard filmId={item} />}
      initialNumToRender={6}
      windowSize={3}
      showsHorizontalScrollIndicator={false}
      style={styles.row}
      contentContainerStyle={styles.cards}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -layout.pageInset, marginBottom: spacing.sm },
  cards: { gap: layout.gridGap, paddingHorizontal: layout.pageInset },
});
