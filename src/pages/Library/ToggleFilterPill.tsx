import type { ReactNode } from 'react';
import { Pill } from '@/components/Pill';
import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { filterToggled, selectFilters } from '@/store/library/slice';
import { TOGGLE_FILTERS, type ToggleFilterName } from './filterOptions';

export function ToggleFilterPill({
  name,
}: {
  name: ToggleFilterName;
}): ReactNode {
  const dispatch = useAppDispatch();
  const isSelected = useAppSelector(state => selectFilters(state)[name]);
  return (
    <Pill
      {...TOGGLE_FILTERS[name]}
      isSelected={isSelected}
      onPress={() => dispatch(filterToggled({ name, value: true }))}
    />
  );
}
