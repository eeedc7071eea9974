export const colors = {
  primary: '#0f172a',
  forest: '#14532d',
  white: '#ffffff',
  black: '#000000',
  transparent: 'transparent',

  page: '#f8fafc',
  card: '#ffffff',
  subtle: '#f1f5f9',
  muted: '#e2e8f0',
  border: '#e2e8f0',
  divider: '#edf1f6',
  inputBorder: '#cbd5e1',

  text: '#0f172a',
  textBody: '#334155',
  textSecondary: '#475569',
  placeholder: '#64748b',
  textDisabled: '#94a3b8',

  // White on `accent` has a contrast of only 2.8:1, so text on that fill uses `primary`.
  accent: '#f97316',
  accentText: '#c2410c',
  accentSoft: '#fdba74',
  accentSurface: '#fff7ed',

  success: '#15803d',
  successBright: '#16a34a',
  successSurface: '#f0fdf4',
  successBorder: '#bbf7d0',
  warning: '#92400e',
  warningBright: '#f59e0b',
  warningSurface: '#fffbeb',
  warningBorder: '#fde68a',
  danger: '#b91c1c',
  dangerSurface: '#fef2f2',
  dangerBorder: '#fecaca',
  info: '#1d4ed8',
  infoSurface: '#eff6ff',
  infoBorder: '#bfdbfe',

  onHeader: '#ffffff',
  onHeaderSecondary: '#cbd5e1',
  headerControl: 'rgba(255, 255, 255, 0.14)',
  offline: '#334155',
  scrim: 'rgba(15, 23, 42, 0.78)',
  dangerScrim: 'rgba(127, 29, 29, 0.82)',
  mapArea: 'rgba(249, 115, 22, 0.16)',
};

export const gradients = {
  header: [colors.primary, colors.forest],
  heroFade: ['rgba(15, 23, 42, 0)', colors.primary],
  shimmer: ['rgba(255, 255, 255, 0)', 'rgba(255, 255, 255, 0.55)', 'rgba(255, 255, 255, 0)'],
};

export const badgeColors = {
  success: { text: '#166534', background: '#dcfce7' },
  warning: { text: '#92400e', background: '#fef3c7' },
  danger: { text: '#991b1b', background: '#fee2e2' },
  neutral: { text: '#334155', background: '#e2e8f0' },
  info: { text: '#1e40af', background: '#dbeafe' },
  light: { text: colors.text, background: colors.white },
  dark: { text: colors.white, background: colors.scrim },
};

/** Each has a contrast of at least 4.5:1 with white initials. */
export const avatarColors = ['#14532d', '#1d4ed8', '#c2410c', '#7c3aed', '#0f766e', '#be185d'];

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, card: 14, lg: 16, xl: 24, xxl: 32 };

export const radius = { sm: 8, input: 12, button: 14, card: 16, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 44, input: 48, button: 52, chip: 38, icon: 18, iconLarge: 22 };

export const typography = {
  display: { fontSize: 40, lineHeight: 46, fontWeight: '900', letterSpacing: -1 },
  hero: { fontSize: 32, lineHeight: 36, fontWeight: '900', letterSpacing: -0.8 },
  largeTitle: { fontSize: 26, lineHeight: 32, fontWeight: '900', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '900', letterSpacing: -0.5 },
  heading: { fontSize: 18, lineHeight: 24, fontWeight: '800', letterSpacing: -0.2 },
  subheading: { fontSize: 16, lineHeight: 21, fontWeight: '800', letterSpacing: -0.1 },
  bodyStrong: { fontSize: 15, lineHeight: 20, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400' },
  control: { fontSize: 14, lineHeight: 18, fontWeight: '700' },
  label: { fontSize: 13, lineHeight: 18, fontWeight: '700' },
  secondary: { fontSize: 13, lineHeight: 18, fontWeight: '500' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '800' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  tabLabel: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
};

/** Upper bounds for `maxFontSizeMultiplier`. `compact` is for controls in a fixed row. */
export const fontScaleLimits = { default: 2, compact: 1.3 };

export const shadows = {
  floating: { boxShadow: '0 6px 16px rgba(15, 23, 42, 0.24)' },
  raised: { boxShadow: '0 1px 3px rgba(15, 23, 42, 0.12)' },
};

export const feedback = {
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
};

export const layout = {
  /** The `contentContainerStyle` of a scrolling screen. */
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  /** Bottom padding that lets a list scroll clear of a FloatingButton. */
  floatingButtonClearance: 88,
};
