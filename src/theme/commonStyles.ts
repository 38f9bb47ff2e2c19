import { StyleSheet } from 'react-native';
import { colors, iconSizes, layout, opacities, spacing } from './tokens';

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  /** Keeps forms and lists at a readable width on a tablet. */
  contentColumn: {
    width: '100%',
    maxWidth: layout.maxContentWidth,
    alignSelf: 'center',
  },
  header: {
    height: layout.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  iconFrame: { width: iconSizes.lg, height: iconSizes.lg },
  pressed: { opacity: opacities.pressed },
  disabled: { opacity: opacities.disabled },
  secondaryText: { color: colors.textSecondary },
  centeredText: { textAlign: 'center' },
  inputText: {
    fontSize: 16,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  tabularFigures: { fontVariant: ['tabular-nums'] },
});
