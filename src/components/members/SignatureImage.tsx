import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, type ImageProps, StyleSheet } from 'react-native';
import { RADIUS } from '../../constants/layout';
import { useColors } from '../../themes/themes';

interface SignatureImageProps {
  signaturePng: string;
  /** Overrides the size of a thumbnail. */
  style?: ImageProps['style'];
}

export function SignatureImage({ signaturePng, style }: SignatureImageProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Image
      accessible
      aria-label={t('member.signature')}
      resizeMode="contain"
      source={{ uri: `data:image/png;base64,${signaturePng}` }}
      style={[styles.thumbnail, { backgroundColor: colors.paper }, style]}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { borderRadius: RADIUS.small, height: 44, width: 100 },
});
