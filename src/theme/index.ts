import { Platform, StyleSheet, type TextStyle } from 'react-native';

const ACCENT = '#17728C';

/** `share` of a colour over white. */
function tint(hex: string, share: number): string {
  const channels = [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
  return `rgb(${channels.map((channel) => Math.round(255 - (255 - channel) * share)).join(', ')})`;
}

export const colors = {
  accent: ACCENT,
  accentSoft: tint(ACCENT, 0.1),
  accentLine: tint(ACCENT, 0.35),
  ink: '#1B2A30',
  secondary: '#546A73',
  white: '#FFFFFF',
  field: '#F2F3F4',
  line: '#DDE2E5',
  danger: '#C62828',
  dangerSoft: tint('#C62828', 0.08),
  success: '#1B6E45',
  successSoft: tint('#1B6E45', 0.1),
  warning: '#7A5200',
  warningSoft: tint('#F4C96B', 0.3),
  gold: '#F4C96B',
  night: '#1C1A47',
  scrim: 'rgba(27, 42, 48, 0.5)',
} as const;
export type ColorName = keyof typeof colors;

export const nightGradient = [colors.night, '#14505F'] as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 } as const;

export const radius = { field: 12, card: 14, bubble: 18, sheet: 22, round: 999 } as const;

export const size = { target: 44, control: 52, column: 540, hairline: StyleSheet.hairlineWidth } as const;

export const FONT_NAMES = {
  regular: 'Inter-Regular',
  medium: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  heavy: 'Inter-ExtraBold',
};

// A browser shows the system's font while Inter downloads, and for scripts that Inter lacks.
const family = (name: string): string => (Platform.OS === 'web' ? `${name}, system-ui, sans-serif` : name);

/** Each weight is a font of its own, so styles set `fontFamily` and never `fontWeight`. */
export const fonts = {
  regular: family(FONT_NAMES.regular),
  medium: family(FONT_NAMES.medium),
  bold: family(FONT_NAMES.bold),
  heavy: family(FONT_NAMES.heavy),
};

export const typography = {
  display: { fontFamily: fonts.heavy, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
  title: { fontFamily: fonts.heavy, fontSize: 24, lineHeight: 30, letterSpacing: -0.5 },
  header: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23, letterSpacing: -0.2 },
  row: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  captionBold: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18 },
  overline: { fontFamily: fonts.bold, fontSize: 13, lineHeight: 18, letterSpacing: 0.6, textTransform: 'uppercase' },
} as const satisfies Record<string, TextStyle>;
export type TextVariant = keyof typeof typography;
