import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { DocumentCaption } from '../../components/members/DocumentCaption';
import { Typography } from '../../components/text/Typography';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../constants/layout';
import { STATUS_TONES } from '../../constants/tones';
import type { ExpiryStatus } from '../../domain/expiry';
import { formatFullName, getCurrentDocument } from '../../domain/member';
import { useHasLargeText } from '../../hooks/use-has-large-text';
import { useColors } from '../../themes/themes';
import type { Member } from '../../types/api';
import { useStartEnrolment } from '../enrolment/use-start-enrolment';
import { DateColumn } from './DateColumn';

interface ExpiryRowProps {
  member: Member;
  status: ExpiryStatus;
}

export function ExpiryRow({ member, status }: ExpiryRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const startEnrolment = useStartEnrolment();
  const isStacked = useHasLargeText();
  const document = getCurrentDocument(member);
  const name = formatFullName(member);
  const tone = STATUS_TONES[status];

  return (
    <View
      style={[
        styles.card,
        !isStacked && styles.row,
        { backgroundColor: colors.surface, borderLeftColor: colors[tone] },
      ]}
    >
      <Touchable
        onPress={() => navigation.navigate('MemberDetail', { memberId: member.id })}
        style={[styles.row, styles.flexible]}
      >
        <DateColumn date={document.expiryDate} />
        <View style={styles.flexible}>
          <Typography variant="row" font="medium" numberOfLines={2}>
            {name}
          </Typography>
          <DocumentCaption document={document} color={tone} />
        </View>
      </Touchable>
      <Touchable
        aria-label={t('renewal.actionFor', { name })}
        onPress={() => startEnrolment(member.id)}
        style={[styles.renewButton, { backgroundColor: colors.controlBackground }]}
      >
        <Typography font="medium" isCentered>
          {t('renewal.action')}
        </Typography>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderLeftWidth: 5, borderRadius: RADIUS.card, gap: 10, padding: SPACING.md },
  row: { alignItems: 'center', flexDirection: 'row', gap: 10 },
  flexible: { flexGrow: 1, flexShrink: 1 },
  renewButton: {
    borderRadius: RADIUS.pill,
    justifyContent: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.md,
  },
});
