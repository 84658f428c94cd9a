import { StyleSheet } from 'react-native';
import { INPUT_HEIGHT, RADIUS, SPACING } from '../../constants/layout';
import { FONTS, TEXT_VARIANTS } from '../../themes/typography';

/** Use `background` inside a sheet, where `inputBackground` would not stand out. */
export type InputColor = 'inputBackground' | 'background';

export const inputStyles = StyleSheet.create({
  box: {
    borderRadius: RADIUS.card,
    borderWidth: 2,
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: SPACING.md,
  },
  // A line height misplaces the text of a single-line input on iOS.
  text: { fontFamily: FONTS.regular, fontSize: TEXT_VARIANTS.row.fontSize },
});
