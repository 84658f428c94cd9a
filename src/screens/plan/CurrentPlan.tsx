import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GraceBanner } from '../../components/business/GraceBanner';
import { UsageCard } from '../../components/business/UsageCard';
import { PillButton } from '../../components/buttons/PillButton';
import { Banner } from '../../components/feedback/Banner';
import { Card } from '../../components/layout/Card';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { ValueRow } from '../../components/layout/ValueRow';
import { Typography } from '../../components/text/Typography';
import type { Access } from '../../domain/access';
import { formatInstantDate } from '../../domain/date-text';
import { useBusyAction } from '../../hooks/use-busy-action';
import { useDeviceClaimPrompt } from '../../hooks/use-device-claim-prompt';
import { PlanFeatures } from './PlanFeatures';
import { RestoreButton } from './RestoreButton';

interface CurrentPlanProps {
  access: Access;
  onClaimed(): void;
}

export function CurrentPlan({ access, onClaimed }: CurrentPlanProps): ReactElement {
  const { t } = useTranslation();
  const promptForClaim = useDeviceClaimPrompt();
  const { expiresAt, memberCap, plan, status } = access.entitlement;
  const isOnOtherDevice = access.planState === 'other_device';

  const [claimPlan, isClaiming] = useBusyAction(async () => {
    if (await promptForClaim()) {
      onClaimed();
    }
  });

  const footer = (
    <>
      {isOnOtherDevice && (
        <PillButton label={t('plan.claim')} isBusy={isClaiming} onPress={claimPlan} />
      )}
      <RestoreButton />
    </>
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={t('plan.header')} />
      <ScrollContent>
        {isOnOtherDevice && (
          <Banner
            tone="warning"
            icon={Smartphone}
            title={t('plan.states.other_device')}
            message={t('plan.otherDeviceMessage')}
          />
        )}
        {status === 'grace' && <GraceBanner />}
        <UsageCard access={access} />
        <PlanFeatures memberCap={memberCap} />
        <Card>
          {plan !== 'none' && (
            <ValueRow label={t('plan.billingPeriod')} value={t(`plan.products.${plan}`)} />
          )}
          {expiresAt !== null && (
            <ValueRow label={t('plan.paidUntil')} value={formatInstantDate(expiresAt)} />
          )}
        </Card>
        <Typography variant="caption" color="textSecondary">
          {t('plan.manageHint')}
        </Typography>
      </ScrollContent>
    </Screen>
  );
}
