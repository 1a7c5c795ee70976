import type { TextStyle } from 'react-native';

/** Navy surfaces and their content look the same in both themes. */
const brandColors = {
  navy: '#0D1B3E',
  green: '#22C55E',
  onNavy: '#FFFFFF',
  onNavySecondary: '#CBD5E1',
  onNavyAccent: '#4ADE80',
  navyOverlay: '#FFFFFF1F',
  backdrop: '#020617',
};

const lightColors = {
  ...brandColors,
  background: '#F8FAFC',
  surface: '#FFFFFF',
  surfaceSubtle: '#F1F5F9',
  text: '#0F172A',
  textSecondary: '#475569',
  divider: '#E2E8F0',
  buttonBorder: '#CBD5E1',
  inputBorder: '#64748B',
  primary: '#0D1B3E',
  onPrimary: '#FFFFFF',
  accent: '#15803D',
  userBubble: '#0D1B3E',
  success: '#15803D',
  successFill: '#F0FDF4',
  pending: '#B45309',
  pendingFill: '#FFFBEB',
  error: '#B91C1C',
  errorFill: '#FEF2F2',
  info: '#2563EB',
  infoFill: '#EFF6FF',
  neutral: '#475569',
  neutralFill: '#F1F5F9',
  violet: '#6D28D9',
  violetFill: '#F5F3FF',
  teal: '#0F766E',
  tealFill: '#F0FDFA',
  pink: '#BE185D',
  pinkFill: '#FDF2F8',
  lime: '#4D7C0F',
  limeFill: '#F7FEE7',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...brandColors,
  background: '#070D1B',
  surface: '#0F1A34',
  surfaceSubtle: '#182647',
  text: '#F8FAFC',
  textSecondary: '#94A3B8',
  divider: '#1E2C4F',
  buttonBorder: '#33466F',
  inputBorder: '#64748B',
  primary: '#10B981',
  onPrimary: '#0D1B3E',
  accent: '#4ADE80',
  userBubble: '#1E3A8A',
  success: '#4ADE80',
  successFill: '#052E16',
  pending: '#FBBF24',
  pendingFill: '#451A03',
  error: '#F87171',
  errorFill: '#450A0A',
  info: '#60A5FA',
  infoFill: '#172554',
  neutral: '#94A3B8',
  neutralFill: '#182647',
  violet: '#C4B5FD',
  violetFill: '#2E1065',
  teal: '#5EEAD4',
  tealFill: '#042F2E',
  pink: '#F9A8D4',
  pinkFill: '#500724',
  lime: '#D9F99D',
  limeFill: '#1A2E05',
};

/** A pair of colours: `colors[tone]` is text or an icon on `colors[`${tone}Fill`]`. */
export type Tone =
  'success' | 'pending' | 'error' | 'info' | 'neutral' | 'violet' | 'teal' | 'pink' | 'lime';

export interface Theme {
  colorScheme: 'light' | 'dark';
  colors: Record<ColorName, string>;
}

export const themes: Record<Theme['colorScheme'], Theme> = {
  light: { colorScheme: 'light', colors: lightColors },
  dark: { colorScheme: 'dark', colors: darkColors },
};

/** Diagonal gradients that carry the `onNavy` colours. */
export const gradients = {
  navy: ['#0D1B3E', '#162544', '#0F172A'],
  green: ['#064E3B', '#065740', '#052E16'],
  blue: ['#1E3A8A', '#1E40AF', '#172554'],
  plum: ['#4C1D95', '#581C87', '#2E1065'],
  slate: ['#334155', '#3B4A60', '#1E293B'],
} as const;

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32, screen: 20 };

export const radii = { control: 14, surface: 18, tile: 20, sheet: 24, round: 999 };

export const sizes = {
  button: 52,
  input: 48,
  touchTarget: 48,
  chip: 40,
  chipAvatar: 30,
  rowIcon: 40,
  mark: 72,
  tabBar: 60,
  cardTile: 196,
  icon: 20,
  iconSmall: 16,
  iconLarge: 24,
};

export const motion = { pressedScale: 0.965, fadeDurationMs: 300 };

export const DISABLED_OPACITY = 0.45;

/** Each weight is its own file, because Android does not apply fontWeight to a bundled font. */
const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  extraBold: 'Inter-ExtraBold',
};

/** Each lineHeight is at least 1.35 times fontSize, or Android clips stacked marks as in "Ẹ́". */
export const typography = {
  amount: {
    fontFamily: fonts.extraBold,
    fontSize: 32,
    lineHeight: 44,
    fontVariant: ['tabular-nums'],
  },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 38, letterSpacing: -0.6 },
  headline: { fontFamily: fonts.extraBold, fontSize: 22, lineHeight: 30, letterSpacing: -0.4 },
  section: { fontFamily: fonts.extraBold, fontSize: 18, lineHeight: 25, letterSpacing: -0.3 },
  token: {
    fontFamily: fonts.semiBold,
    fontSize: 17,
    lineHeight: 28,
    fontVariant: ['tabular-nums'],
  },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontFamily: fonts.semiBold, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  detail: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 17 },
  badge: { fontFamily: fonts.semiBold, fontSize: 11, lineHeight: 16 },
} satisfies Record<string, TextStyle>;
