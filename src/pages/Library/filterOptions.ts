import type { SortOrder } from '@/domain/settings';

export const SORT_LABELS: Record<SortOrder, string> = {
  title: 'Title',
  year: 'Year',
  recentlyAdded: 'Recently added',
};

export const TOGGLE_FILTERS = {
  highlighted: { label: 'Highlighted', icon: 'star' },
  unwatched: { label: 'Unwatched', icon: undefined },
  downloaded: { label: 'On this device', icon: 'download' },
  unmatched: { label: 'No match', icon: undefined },
} as const;

export type ToggleFilterName = keyof typeof TOGGLE_FILTERS;
