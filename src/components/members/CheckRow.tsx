import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { RESULT_TONES } from '../../constants/tones';
import { type CheckDescription, formatCheckSentence } from '../../i18n/describe-checks';
import { Icon } from '../text/Icon';
import { Typography } from '../text/Typography';

interface CheckRowProps {
  description: CheckDescription;
}

const RESULT_ICONS = { pass: CircleCheck, warn: TriangleAlert, fail: CircleX };

export function CheckRow({ description }: CheckRowProps): ReactElement {
  const { t } = useTranslation();
  const { check, title, explanation } = description;

  return (
    <View accessible aria-label={formatCheckSentence(t, description)} style={styles.row}>
      <Icon source={RESULT_ICONS[check.result]} color={RESULT_TONES[check.result]} />
      <View style={styles.text}>
        <Typography font="medium">{title}</Typography>
        {explanation !== undefined && (
          <Typography variant="caption" color="textSecondary">
            {explanation}
          </Typography>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 10 },
  text: { flex: 1 },
});
