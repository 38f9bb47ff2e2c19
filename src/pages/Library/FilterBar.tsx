import { memo, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Pill } from '@/components/Pill';
import { useAppSelector } from '@/hooks/useAppStore';
import { selectFilters } from '@/store/library/slice';
import { selectSortOrder } from '@/store/settings/slice';
import { layout, spacing } from '@/theme/tokens';
import { SORT_LABELS } from './filterOptions';
import { FilterSheet } from './FilterSheet';
import { ToggleFilterPill } from './ToggleFilterPill';

export const FilterBar = memo(function FilterBar(): ReactNode {
  const sortOrder = useAppSelector(selectSortOrder);
  const { genre, decade } = useAppSelector(selectFilters);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const sortLabel = SORT_LABELS[sortOrder];

  function openSheet(): void {
    setIsSheetOpen(true);
  }

  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.bar}
        contentContainerStyle={styles.pills}
      >
        <Pill
          label={sortLabel}
          accessibilityLabel={`Sort and filter, sorted by ${sortLabel}`}
          icon="sort"
          onPress={openSheet}
        />
        <ToggleFilterPill name="highlighted" />
        <ToggleFilterPill name="unwatched" />
        <Pill
          label={genre ?? 'Genre'}
          icon="tune-variant"
          isSelected={genre !== undefined}
          onPress={openSheet}
        />
        <Pill
          label={decade ? `${decade}s` : 'Decade'}
          icon="calendar-blank-outline"
          isSelected={decade !== undefined}
          onPress={openSheet}
        />
        <ToggleFilterPill name="downloaded" />
        <ToggleFilterPill name="unmatched" />
      </ScrollView>
      {isSheetOpen && <FilterSheet onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  bar: { marginHorizontal: -layout.pageInset },
  pills: { gap: spacing.sm, paddingHorizontal: layout.pageInset },
});
