import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Line, Svg } from 'react-native-svg';
import { Field } from '../../../components/inputs/Field';
import { SignatureImage } from '../../../components/members/SignatureImage';
import { RADIUS, SPACING } from '../../../constants/layout';
import { useServices } from '../../../hooks/use-services';
import { useColors } from '../../../themes/themes';

interface SignatureFieldProps {
  /** Shown in place of the pad until it is cleared. */
  initialSignaturePng: string | null;
  onChange(signaturePng: string | null): void;
  onSigningChange(isSigning: boolean): void;
}

export function SignatureField({
  initialSignaturePng,
  onChange,
  onSigningChange,
}: SignatureFieldProps): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const { SignaturePad } = useServices();
  const [restoredPng, setRestoredPng] = useState(initialSignaturePng);
  const [padKey, setPadKey] = useState(0);

  function clearSignature(): void {
    setRestoredPng(null);
    setPadKey(padKey + 1);
    onSigningChange(false);
    onChange(null);
  }

  return (
    <Field
      label={t('privacy.signature')}
      action={{ label: t('privacy.clear'), onPress: clearSignature }}
      containerStyle={styles.field}
    >
      <View style={[styles.paper, { backgroundColor: colors.paper, borderColor: colors.border }]}>
        <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
          <Line
            x1="7%"
            x2="93%"
            y1="70%"
            y2="70%"
            stroke={colors.inkSecondary}
            strokeDasharray="3 3"
          />
        </Svg>
        {restoredPng ? (
          <SignatureImage signaturePng={restoredPng} style={styles.restoredImage} />
        ) : (
          <SignaturePad
            key={padKey}
            penColor={colors.ink}
            onChange={onChange}
            onStrokeStart={() => onSigningChange(true)}
            onStrokeEnd={() => onSigningChange(false)}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The touch area of Clear already spaces the field from the row above.
  field: { marginTop: -SPACING.lg },
  paper: { borderRadius: RADIUS.card, borderWidth: 1, height: 160, overflow: 'hidden' },
  restoredImage: { height: '100%', width: '100%' },
});
