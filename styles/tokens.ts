import type { TextStyle } from 'react-native';

export const space = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  gutter: 24,
  section: 32,
} as const;

export const radius = {
  field: 12,
  card: 14,
  button: 20,
  sheet: 24,
  round: 999,
} as const;

export const size = { target: 44, control: 50, badge: 40, icon: 20 } as const;

export const opacity = { pressed: 0.7, disabled: 0.45 } as const;

// Each weight is a font file of its own. With any other `fontWeight`, Android
// falls back to its system font.
export const fonts = {
  regular: { fontFamily: 'PlusJakartaSans-Regular', fontWeight: 'normal' },
  medium: { fontFamily: 'PlusJakartaSans-Medium', fontWeight: 'normal' },
  bold: { fontFamily: 'PlusJakartaSans-Bold', fontWeight: 'normal' },
} as const;

const face = (
  weight: keyof typeof fonts,
  fontSize: number,
  lineHeight: number,
) => ({ ...fonts[weight], fontSize, lineHeight }) satisfies TextStyle;

export const typography = {
  display: face('bold', 34, 44),
  greeting: face('bold', 26, 38),
  title: face('bold', 22, 32),
  section: face('bold', 18, 26),
  cardTitle: face('bold', 16, 24),
  body: face('regular', 16, 26),
  small: face('regular', 14, 24),
  control: face('medium', 16, 22),
  label: face('medium', 14, 20),
  helper: face('regular', 13, 18),
  caption: face('medium', 12, 16),
  pill: face('bold', 12, 16),
};
export type TextVariant = keyof typeof typography;
