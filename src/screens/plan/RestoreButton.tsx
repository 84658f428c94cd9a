import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { showToast } from '../../components/feedback/toast';
import { useBusyAction } from '../../hooks/use-busy-action';
import { useServices } from '../../hooks/use-services';
import { describeApiError } from '../../i18n/describe-api-error';
import { useSubmitPurchaseMutation } from '../../redux/api/entitlement-api';
import type { Purchase } from '../../services/billing/billing';

interface RestoreButtonProps {
  /** Called when the restored plan is active on this device. */
  onRestored?(): void;
}

export function RestoreButton({ onRestored }: RestoreButtonProps): ReactElement {
  const { t } = useTranslation();
  const { billing } = useServices();
  const [submitPurchase] = useSubmitPurchaseMutation();

  async function recordPurchase(purchase: Purchase | null): Promise<void> {
    const result = purchase && (await submitPurchase(purchase));
    if (result?.error) {
      showToast('error', describeApiError(t, result.error));
    } else if (!result || result.data.status === 'expired') {
      showToast('warning', t('plan.nothingToRestore'));
    } else {
      showToast('success', t('plan.restored'));
      if (result.data.isActiveDevice) {
        onRestored?.();
      }
    }
  }

  const [restorePurchase, isRestoring] = useBusyAction(() =>
    billing.restore().then(recordPurchase, () => showToast('error', t('plan.storeUnreachable'))),
  );

  return (
    <PillButton
      variant="link"
      label={t('plan.restore')}
      isBusy={isRestoring}
      onPress={restorePurchase}
    />
  );
}
