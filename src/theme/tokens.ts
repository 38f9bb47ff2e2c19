export const colors = {
  page: '#000000',
  bar: '#0A0A0A',
  sheet: '#141414',
  card: '#1A1A1A',
  raised: '#262626',
  field: 'rgba(255, 255, 255, 0.1)',
  divider: 'rgba(255, 255, 255, 0.1)',
  pressed: 'rgba(255, 255, 255, 0.14)',
  track: 'rgba(255, 255, 255, 0.28)',
  accent: '#E50914',
  accentText: '#FF4D55',

  accentTint: 'rgba(229, 9, 20, 0.16)',
  text: '#FFFFFF',
  textSecondary: '#AAAAAA',
  textPlaceholder: '#999999',
  textDisabled: '#808080',
  highlight: '#FFD700',
  success: '#46D369',
  warning: '#FFB74D',
  error: '#FF6B6B',
  tmdbBrand: '#01B4E4',
  scrimLight: 'rgba(0, 0, 0, 0.3)',
  scrim: 'rgba(0, 0, 0, 0.6)',
  scrimDark: 'rgba(0, 0, 0, 0.8)',
  transparent: 'rgba(0, 0, 0, 0)',
} as const;

export const tones = {
  neutral: { color: colors.textSecondary, tint: 'rgba(255, 255, 255, 0.07)' },
  success: { color: colors.success, tint: 'rgba(70, 211, 105, 0.12)' },
  warning: { color: colors.warning, tint: 'rgba(255, 183, 77, 0.11)' },
  error: { color: colors.error, tint: colors.accentTint },
} as const;

export type Tone = keyof typeof tones;

/** The backgrounds of films without a cover. */
export const coverColors = [
  '#27497A',
  '#63284F',
  '#1F5C4D',
  '#75481C',
  '#43357F',
  '#7A2A2E',
  '#1D586B',
];

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 24,
  xxl: 32,
  xxxl: 48,
} as const;

export const radii = {
  badge: 4,
  card: 8,
  group: 12,
  sheet: 16,
  full: 999,
} as const;

export const iconSizes = { sm: 16, md: 20, lg: 24, xl: 40 } as const;

export const layout = {
  pageInset: spacing.lg,
  gridGap: spacing.md,
  touchTarget: 44,
  controlHeight: 50,
  headerHeight: 64,
  tabBarHeight: 56,
  miniControllerHeight: 64,
  thumbnailWidth: 54,
  maxContentWidth: 640,
  posterAspectRatio: 2 / 3,
  backdropAspectRatio: 16 / 9,
} as const;

export const opacities = { pressed: 0.7, disabled: 0.45 } as const;

export const durations = { fadeMs: 200, sheetMs: 300 } as const;

/** Caps the system text size in headers and bars, which have a fixed share of the screen. */
export const MAX_BAR_FONT_SCALE = 1.3;
