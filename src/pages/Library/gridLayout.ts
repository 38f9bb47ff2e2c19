import { useWindowDimensions } from 'react-native';
import { layout } from '@/theme/tokens';

const TARGET_CARD_WIDTH = 170;

/** Each cell has half of the gap on each side. */
export const CELL_INSET = layout.gridGap / 2;
export const GRID_INSET = layout.pageInset - CELL_INSET;

export function useColumnCount(): number {
  const { width } = useWindowDimensions();
  const cellWidth = TARGET_CARD_WIDTH + layout.gridGap;
  return Math.max(2, Math.round((width - 2 * GRID_INSET) / cellWidth));
}
