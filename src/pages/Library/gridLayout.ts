import { useWindowDimensions } from 'react-native';
import { layout } from '@/theme/tokens';

const TARGET_CARD_WIDTH = 170;
const PHONE_WIDE_CARD_WIDTH = 220;
const MIN_COLUMN_COUNT = 2;

/** Each cell has half of the gap on each side. */
export const CELL_INSET = layout.gridGap / 2;
export const GRID_INSET = layout.pageInset - CELL_INSET;

export function useColumnCount(): number {
  const { width } = useWindowDimensions();
  const cellWidth = TARGET_CARD_WIDTH + layout.gridGap;
  return Math.max(
    MIN_COLUMN_COUNT,
    Math.round((width - 2 * GRID_INSET) / cellWidth),
  );
}

/** The width of a Continue watching card: two grid columns, or on a phone narrow enough to show the next card. */
export function useWideCardWidth(): number {
  const { width } = useWindowDimensions();
  const columnCount = useColumnCount();
  if (columnCount === MIN_COLUMN_COUNT) return PHONE_WIDE_CARD_WIDTH;
  return (2 * (width - 2 * GRID_INSET)) / columnCount - layout.gridGap;
}
