import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ActionButton';
import { Pill } from '@/components/Pill';
import { Section } from '@/components/Section';
import { Sheet } from '@/components/Sheet';
import { formatCount } from '@/domain/formatting';
import { SORT_ORDERS } from '@/domain/settings';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import {
  selectDecades,
  selectGenres,
  selectVisibleEntries,
} from '@/store/library/selectors';
import {
  filtersCleared,
  filterToggled,
  selectFilters,
  selectHasFilters,
} from '@/store/library/slice';
import { selectSortOrder, sortOrderChanged } from '@/store/settings/slice';
import { layout, spacing } from '@/theme/tokens';
import { SORT_LABELS } from './filterOptions';
import { ToggleFilterPill } from './ToggleFilterPill';

export function FilterSheet({
  onDismiss,
}: {
  onDismiss: () => void;
}): ReactNode {
  const dispatch = useAppDispatch();
  const currentSortOrder = useAppSelector(selectSortOrder);
  const filters = useAppSelector(selectFilters);
  const hasFilters = useAppSelector(selectHasFilters);
  const genres = useAppSelector(selectGenres);
  const decades = useAppSelector(selectDecades);
  const resultCount = useAppSelector(selectVisibleEntries).length;

  const footer = (
    <>
      <ActionButton
        label="Reset"
        disabled={!hasFilters}
        onPress={() => dispatch(filtersCleared())}
        style={styles.resetButton}
      />
      <ActionButton
        label={`Show ${formatCount(resultCount, 'film')}`}
        isPrimary
        onPress={onDismiss}
        style={styles.showButton}
      />
    </>
  );

  return (
    <Sheet title="Sort and filter" footer={footer} onDismiss={onDismiss}>
      <View style={styles.groups}>
        <PillGroup label="Sort by">
          {SORT_ORDERS.map(sortOrder => (
            <Pill
              key={sortOrder}
              label={SORT_LABELS[sortOrder]}
              isSelected={sortOrder === currentSortOrder}
              onPress={() => dispatch(sortOrderChanged(sortOrder))}
            />
          ))}
        </PillGroup>
        <PillGroup label="Show only">
          <ToggleFilterPill name="highlighted" />
          <ToggleFilterPill name="unwatched" />
          <ToggleFilterPill name="downloaded" />
          <ToggleFilterPill name="unmatched" />
        </PillGroup>
        <PillGroup label="Genre">
          {genres.map(genre => (
            <Pill
              key={genre}
              label={genre}
              isSelected={genre === filters.genre}
              onPress={() =>
                dispatch(filterToggled({ name: 'genre', value: genre }))
              }
            />
          ))}
        </PillGroup>
        <PillGroup label="Decade">
          {decades.map(decade => (
            <Pill
              key={decade}
              label={`${decade}s`}
              isSelected={decade === filters.decade}
              onPress={() =>
                dispatch(filterToggled({ name: 'decade', value: decade }))
              }
            />
          ))}
        </PillGroup>
      </View>
    </Sheet>
  );
}

interface PillGroupProps {
  label: string;
  children: ReactNode[];
}

function PillGroup({ label, children }: PillGroupProps): ReactNode {
  if (children.length === 0) return null;
  return (
    <Section label={label}>
      <View style={styles.pills}>{children}</View>
    </Section>
  );
}

const styles = StyleSheet.create({
  groups: {
    gap: spacing.md,
    paddingHorizontal: layout.pageInset,
    paddingTop: spacing.xs,
  },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginTop: -spacing.xs,
  },
  resetButton: { flex: 2 },
  showButton: { flex: 3 },
});
