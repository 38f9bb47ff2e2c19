import { StyleSheet } from 'react-native';
import { colors, layout, opacities } from './tokens';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  /** Keeps forms and lists at a readable width on a tablet. */
  contentColumn: {
    width: '100%',
    maxWidth: layout.maxContentWidth,
    alignSelf: 'center',
  },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
  secondaryText: { color: colors.textSecondary },
  centeredText: { textAlign: 'center' },
  tabularFigures: { fontVariant: ['tabular-nums'] },
});
