import { Platform, type TextStyle } from 'react-native';

/** Colours of surfaces that look the same in both themes: navy headers, paper, and overlays on photos. */
export const FIXED_COLORS = {
  navy: '#1A2845',
  navyGradient: ['#0F1828', '#2C3E58'],
  /** Starts lighter than the dark theme's background, so that a card keeps its top edge there. */
  navyCardGradient: ['#1A2845', '#2C3E58'],
  gold: '#ECB613',
  goldGradient: ['#F5D35A', '#ECB613'],
  onNavy: '#FFFFFF',
  onNavySecondary: '#C9D0DD',
  onNavyTrack: '#4A5A75',
  paper: '#FBF7EC',
  ink: '#181611',
  inkSecondary: '#6B6350',
  vermilion: '#C23B22',
  scrim: 'rgba(5, 9, 18, 0.64)',
  viewerBackground: '#000000',
  avatars: ['#3D5A8A', '#3F6F4E', '#A5432D', '#6B4E8A', '#85650A', '#2F6A73'],
} as const;

export const LIGHT_COLORS = {
  background: '#F6F3EB',
  surface: '#FFFFFF',
  text: '#181611',
  textSecondary: '#6B6350',
  border: '#E5E1D8',
  borderStrong: '#948C78',
  primary: '#1A2845',
  onPrimary: '#FFFFFF',
  accent: '#ECB613',
  onAccent: '#1A2845',
  accentText: '#85650A',
  accentSurface: '#FCF3D7',
  seal: '#C23B22',
  onSeal: '#FFFFFF',
  sealSurface: '#FDF0EC',
  shrine: '#C23B22',
  temple: '#3D5A8A',
  castle: '#3F6F4E',
  mapShade0: '#E5E1D8',
  mapShade1: '#F5DC8A',
  mapShade2: '#ECB613',
  mapShade3: '#B8860B',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorName, string>;

export const DARK_COLORS: ThemeColors = {
  background: '#0F1828',
  surface: '#1A2845',
  text: '#F6F3EB',
  textSecondary: '#AEB6C6',
  border: '#2C3E58',
  borderStrong: '#71809B',
  primary: '#ECB613',
  onPrimary: '#1A2845',
  accent: '#ECB613',
  onAccent: '#1A2845',
  accentText: '#F5D35A',
  accentSurface: '#33394A',
  seal: '#F0785F',
  onSeal: '#0F1828',
  sealSurface: '#35242F',
  shrine: '#F0785F',
  temple: '#94B4E8',
  castle: '#86C49A',
  mapShade0: '#34466A',
  mapShade1: '#8F7B3C',
  mapShade2: '#C9A227',
  mapShade3: '#F5D35A',
};

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { tile: 12, button: 16, card: 20, full: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const CARD_SHADOW = '0px 2px 8px rgba(26, 40, 69, 0.08)';

/** Space below a tab screen's content for the Record button, which rises above the tab bar. */
export const TAB_CONTENT_INSET = 40;

const SERIF = Platform.select({ ios: 'Georgia', default: 'serif' });
// Georgia has only old-style numerals, so counters use the iOS serif that has lining ones.
const NUMERAL_SERIF = Platform.select({ ios: 'Times New Roman', default: 'serif' });
const NUMERALS: TextStyle['fontVariant'] = ['lining-nums', 'tabular-nums'];

export const TYPOGRAPHY = {
  title: { fontFamily: SERIF, fontSize: 28, lineHeight: 36, fontWeight: '700' },
  heading: { fontFamily: SERIF, fontSize: 20, lineHeight: 27, fontWeight: '700' },
  subheading: { fontFamily: SERIF, fontSize: 18, lineHeight: 24, fontWeight: '700' },
  name: { fontFamily: SERIF, fontSize: 16, lineHeight: 22, fontWeight: '700' },
  counterLarge: {
    fontFamily: NUMERAL_SERIF,
    fontSize: 44,
    lineHeight: 52,
    fontWeight: '700',
    fontVariant: NUMERALS,
  },
  counter: {
    fontFamily: NUMERAL_SERIF,
    fontSize: 20,
    lineHeight: 26,
    fontWeight: '700',
    fontVariant: NUMERALS,
  },
  button: { fontSize: 16, lineHeight: 22, fontWeight: '700' },
  body: { fontSize: 15, lineHeight: 22 },
  bodyStrong: { fontSize: 15, lineHeight: 22, fontWeight: '600' },
  caption: { fontSize: 13, lineHeight: 18, fontVariant: NUMERALS },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600', fontVariant: NUMERALS },
  overline: {
    fontSize: 12,
    lineHeight: 18,
    fontWeight: '600',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
