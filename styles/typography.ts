// The package's index would ship all eighteen faces.
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import type { TextStyle } from 'react-native';

export const FONT_FILES = { Inter_400Regular, Inter_600SemiBold, Inter_700Bold };

const FONT = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} satisfies Record<string, keyof typeof FONT_FILES>;

export const TYPE = {
  display: { fontFamily: FONT.bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: FONT.semibold, fontSize: 24, lineHeight: 30 },
  figure: { fontFamily: FONT.bold, fontSize: 22, lineHeight: 28 },
  heading: { fontFamily: FONT.semibold, fontSize: 19, lineHeight: 25 },
  strong: { fontFamily: FONT.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONT.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: FONT.semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: FONT.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONT.regular, fontSize: 13, lineHeight: 18 },
  tag: { fontFamily: FONT.semibold, fontSize: 12, lineHeight: 16 },
  section: {
    fontFamily: FONT.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPE;

/** Bars that stay on screen grow less with the system's text size, to leave room for the content. */
export const BAR_TEXT_SCALE = 1.3;
