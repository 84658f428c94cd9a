import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/layout/Card';
import { ValueRow } from '../../components/layout/ValueRow';
import { InitialsAvatar } from '../../components/members/InitialsAvatar';
import { StatusChip } from '../../components/members/StatusChip';
import { TitleBlock } from '../../components/text/TitleBlock';
import { RADIUS, SPACING } from '../../constants/layout';
import { STATUS_TONES } from '../../constants/tones';
import { getCountryName } from '../../domain/countries';
import { formatDate, formatInstantDate } from '../../domain/date-text';
import { formatFullName, getExpiryDate } from '../../domain/member';
import { useExpiryStatus } from '../../hooks/use-expiry-status';
import { useLanguage } from '../../hooks/use-language';
import { useColors } from '../../themes/themes';
import type { Member } from '../../types/api';

interface MemberProfileProps {
  member: Member;
}

export function MemberProfile({ member }: MemberProfileProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const colors = useColors();
  const expiryDate = getExpiryDate(member);
  const status = useExpiryStatus(expiryDate);
  const birthText = [formatDate(member.birthDate), member.birthPlace].filter(Boolean).join(', ');

  return (
    <>
      <View style={styles.header}>
        <View style={[styles.ring, { borderColor: colors[STATUS_TONES[status]] }]}>
          <InitialsAvatar member={member} isLarge />
        </View>
        <View style={styles.name}>
          <TitleBlock title={formatFullName(member)} />
          <StatusChip expiryDate={expiryDate} />
        </View>
      </View>
      <Card>
        <ValueRow label={t('member.born')} value={birthText} />
        <ValueRow label={t('fields.sex')} value={member.sex} />
        <ValueRow
          label={t('fields.nationality')}
          value={getCountryName(member.nationality, language)}
        />
        <ValueRow label={t('fields.taxCode')} value={member.taxCode ?? ''} isCode />
        {member.guardianName !== '' && (
          <ValueRow label={t('fields.guardianName')} value={member.guardianName} />
        )}
        <ValueRow label={t('member.enrolledOn')} value={formatInstantDate(member.createdAt)} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  ring: { borderRadius: RADIUS.pill, borderWidth: 2, padding: 2 },
  name: { alignItems: 'flex-start', flex: 1, gap: 2 },
});
