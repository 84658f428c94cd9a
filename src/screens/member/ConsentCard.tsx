import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Card } from '../../components/layout/Card';
import { SignatureImage } from '../../components/members/SignatureImage';
import { Typography } from '../../components/text/Typography';
import { SPACING } from '../../constants/layout';
import { formatInstantDate } from '../../domain/date-text';
import { useGetMemberQuery } from '../../redux/api/members-api';
import { useStoreSelector } from '../../redux/hooks';
import { useColors } from '../../themes/themes';
import type { Member } from '../../types/api';

interface ConsentCardProps {
  member: Member;
}

export function ConsentCard({ member }: ConsentCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useColors();
  const { acknowledgedAt, hasSignature, noticeVersion: version } = member.consent;
  const signaturePng = useStoreSelector(state => state.signatures.byMemberId[member.id]);
  const isSignatureMissing = hasSignature && signaturePng === undefined;
  const { error } = useGetMemberQuery(member.id, { skip: !isSignatureMissing });

  return (
    <Card>
      <Touchable onPress={() => navigation.navigate('Notice', { version })} style={styles.row}>
        <View style={styles.text}>
          <Typography>
            {t('member.acknowledged', { date: formatInstantDate(acknowledgedAt) })}
          </Typography>
          <Typography variant="caption" color="success">
            {t('member.readNotice', { version })}
          </Typography>
        </View>
        {signaturePng !== undefined && <SignatureImage signaturePng={signaturePng} />}
        {isSignatureMissing && !error && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.textSecondary} />
        )}
        {(!hasSignature || (isSignatureMissing && error)) && (
          <Typography variant="caption" color="textSecondary" style={styles.note}>
            {hasSignature ? t('member.signatureUnavailable') : t('member.notSigned')}
          </Typography>
        )}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.md },
  text: { flex: 1 },
  note: { maxWidth: '38%', textAlign: 'right' },
});
