import type { TextStyle } from 'react-native';

/** Each value is both the file name (Android) and the PostScript name (iOS). */
export const FONTS = {
  regular: 'NotoSans-Regular',
  medium: 'NotoSans-Medium',
  bold: 'NotoSans-Bold',
  mono: 'NotoSansMono-Regular',
};

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.bold, fontSize: 36, lineHeight: 46 },
  title: { fontFamily: FONTS.bold, fontSize: 25, lineHeight: 32 },
  heading: { fontFamily: FONTS.bold, fontSize: 19, lineHeight: 26 },
  action: { fontFamily: FONTS.bold, fontSize: 17, lineHeight: 23 },
  row: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  chip: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type FontName = keyof typeof FONTS;
export type TextVariant = keyof typeof TEXT_VARIANTS;
