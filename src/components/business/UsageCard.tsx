import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import type { Access } from '../../domain/access';
import { describeAccessLimit } from '../../i18n/describe-access';
import { ProgressBar } from '../feedback/ProgressBar';
import { Card } from '../layout/Card';
import { Typography } from '../text/Typography';

interface UsageCardProps {
  access: Access;
  /** The card is inside a control that opens Plan. */
  isLink?: boolean;
}

/** The members used of the plan, or the verifications and days left of the trial. */
export function UsageCard({ access, isLink }: UsageCardProps): ReactElement {
  const { t } = useTranslation();
  const { hasPlan, entitlement } = access;
  const { memberCap, memberCount, trialDaysLeft, verificationLimit, verificationsLeft } =
    entitlement;
  const trialText = access.canVerify
    ? t('plan.trialRemaining', {
        verifications: t('plan.verifications', { count: verificationsLeft }),
        days: t('common.days', { count: trialDaysLeft }),
      })
    : describeAccessLimit(t, access);

  return (
    <Card>
      <View style={styles.content}>
        <View style={styles.line}>
          <Typography variant="row" font="medium">
            {hasPlan ? t('plan.title') : trialText}
          </Typography>
          {hasPlan ? (
            <Typography
              variant="row"
              font="medium"
              color={access.isAtMemberCap ? 'warning' : 'text'}
            >
              {memberCount}/{memberCap}
            </Typography>
          ) : (
            <Typography color={isLink ? 'success' : 'textSecondary'}>
              {isLink ? t('plan.seePlans') : t('plan.states.none')}
            </Typography>
          )}
        </View>
        {hasPlan ? (
          <ProgressBar value={memberCount} maxValue={memberCap} />
        ) : (
          <ProgressBar
            value={access.canVerify ? verificationsLeft : 0}
            maxValue={verificationLimit}
            isSegmented
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, paddingVertical: 14 },
  line: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
});
