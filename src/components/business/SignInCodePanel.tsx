import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SPACING } from '../../constants/layout';
import { formatSignInCode, SIGN_IN_CODE_LENGTH } from '../../domain/sign-in-code';
import { useShareText } from '../../hooks/use-share-text';
import { useGetSignInCodeQuery } from '../../redux/api/sign-in-code-api';
import { PillButton } from '../buttons/PillButton';
import { Card } from '../layout/Card';
import { Typography } from '../text/Typography';

const LINE_LENGTH = SIGN_IN_CODE_LENGTH / 2;
// The code is already large, and each line must fit the narrowest phone.
const CODE_FONT_SCALE = 1.15;

export function SignInCodePanel(): ReactElement {
  const { t } = useTranslation();
  const shareText = useShareText();
  const { data: code = '' } = useGetSignInCodeQuery();
  const lines = [code.slice(0, LINE_LENGTH), code.slice(LINE_LENGTH)].map(formatSignInCode);

  return (
    <>
      <Card color="background">
        <Typography
          selectable
          aria-label={[...code].join(' ')}
          font="mono"
          maxFontSizeMultiplier={CODE_FONT_SCALE}
          isCentered
          style={styles.code}
        >
          {lines.join('\n')}
        </Typography>
      </Card>
      <PillButton
        variant="secondary"
        icon={Share}
        label={t('signInCode.share')}
        onPress={() => shareText(t('signInCode.shareText', { code: formatSignInCode(code) }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, letterSpacing: 1, lineHeight: 38, paddingVertical: SPACING.lg },
});
