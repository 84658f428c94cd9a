import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { MAX_FONT_SCALE } from '../../constants/layout';
import type { ColorName } from '../../themes/colors';
import { useColors } from '../../themes/themes';
import { type FontName, FONTS, TEXT_VARIANTS, type TextVariant } from '../../themes/typography';

interface TypographyProps extends TextProps {
  variant?: TextVariant;
  font?: FontName;
  color?: ColorName;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  font,
  color = 'text',
  isCentered,
  style,
  ...textProps
}: TypographyProps): ReactElement {
  const colors = useColors();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        font && { fontFamily: FONTS[font] },
        isCentered && styles.centered,
        { color: colors[color] },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  centered: { textAlign: 'center' },
});
