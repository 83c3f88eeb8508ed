import type { TextStyle } from 'react-native';

export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

const { regular, medium, semibold, bold } = FONT_FAMILIES;

export const typography = {
  pageTitle: {
    fontFamily: bold,
    fontSize: 34,
    lineHeight: 41,
    letterSpacing: -0.8,
  },
  heroTitle: {
    fontFamily: bold,
    fontSize: 28,
    lineHeight: 34,
    letterSpacing: -0.6,
  },
  sheetTitle: {
    fontFamily: bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
  },
  figure: {
    fontFamily: bold,
    fontSize: 22,
    lineHeight: 28,
    letterSpacing: -0.4,
    fontVariant: ['tabular-nums'],
  },
  header: {
    fontFamily: semibold,
    fontSize: 17,
    lineHeight: 22,
    letterSpacing: -0.2,
  },
  button: {
    fontFamily: semibold,
    fontSize: 16,
    lineHeight: 21,
    letterSpacing: -0.1,
  },
  row: {
    fontFamily: medium,
    fontSize: 16,
    lineHeight: 21,
    letterSpacing: -0.1,
  },
  body: {
    fontFamily: regular,
    fontSize: 16,
    lineHeight: 22,
    letterSpacing: -0.1,
  },
  subhead: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  label: {
    fontFamily: semibold,
    fontSize: 14,
    lineHeight: 18,
    letterSpacing: -0.1,
  },
  notice: {
    fontFamily: medium,
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: -0.1,
  },
  caption: { fontFamily: regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: semibold, fontSize: 12, lineHeight: 15 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
