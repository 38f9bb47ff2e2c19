import {
  configureFonts,
  MD3DarkTheme,
  type MD3Theme,
} from 'react-native-paper';
import { colors, radii } from './tokens';

type Font = MD3Theme['fonts']['bodyLarge'];

function createFont(
  fontSize: number,
  lineHeight: number,
  fontWeight: Font['fontWeight'],
): Font {
  const { fontFamily } = MD3DarkTheme.fonts.default;
  return { fontFamily, fontSize, lineHeight, fontWeight, letterSpacing: 0 };
}

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  roundness: radii.card,
  fonts: configureFonts({
    config: {
      displaySmall: createFont(40, 48, '700'),
      headlineMedium: createFont(28, 34, '700'),
      headlineSmall: createFont(24, 30, '700'),
      titleLarge: createFont(20, 26, '700'),
      titleMedium: createFont(18, 24, '700'),
      titleSmall: createFont(14, 20, '700'),
      bodyLarge: createFont(16, 24, '400'),
      bodyMedium: createFont(14, 20, '400'),
      bodySmall: createFont(12, 16, '400'),
      labelLarge: createFont(16, 20, '700'),
      labelMedium: createFont(14, 20, '500'),
      labelSmall: createFont(12, 16, '500'),
    },
  }),
  colors: {
    primary: colors.accent,
    onPrimary: colors.text,
    primaryContainer: colors.accent,
    onPrimaryContainer: colors.text,
    secondary: colors.textSecondary,
    onSecondary: colors.page,
    secondaryContainer: colors.raised,
    onSecondaryContainer: colors.text,
    tertiary: colors.highlight,
    onTertiary: colors.page,
    tertiaryContainer: colors.raised,
    onTertiaryContainer: colors.text,
    error: colors.error,
    onError: colors.page,
    errorContainer: colors.raised,
    onErrorContainer: colors.error,
    background: colors.page,
    onBackground: colors.text,
    surface: colors.card,
    onSurface: colors.text,
    surfaceVariant: colors.raised,
    onSurfaceVariant: colors.textSecondary,
    surfaceDisabled: colors.field,
    onSurfaceDisabled: colors.textDisabled,
    inverseSurface: colors.raised,
    inverseOnSurface: colors.text,
    inversePrimary: colors.accentText,
    outline: colors.textDisabled,
    outlineVariant: colors.divider,
    shadow: colors.page,
    scrim: colors.page,
    backdrop: colors.scrimDark,
    elevation: {
      level0: colors.transparent,
      level1: colors.sheet,
      level2: colors.card,
      level3: colors.card,
      level4: colors.raised,
      level5: colors.raised,
    },
  },
};
