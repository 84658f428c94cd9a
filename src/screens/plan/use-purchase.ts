import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/feedback/toast';
import { useBusyAction } from '../../hooks/use-busy-action';
import { useServices } from '../../hooks/use-services';
import { describeApiError } from '../../i18n/describe-api-error';
import { useClaimDeviceMutation, useSubmitPurchaseMutation } from '../../redux/api/entitlement-api';
import type { ApiError } from '../../services/api/api-error';
import type { ProductId, Purchase } from '../../services/billing/billing';

export function usePurchase(
  onActivated: () => void,
): [(productId: ProductId) => Promise<void>, boolean] {
  const { t } = useTranslation();
  const { billing } = useServices();
  const [submitPurchase] = useSubmitPurchaseMutation();
  const [claimDevice] = useClaimDeviceMutation();

  async function activatePlan(purchase: Purchase): Promise<void> {
    try {
      const { isActiveDevice } = await submitPurchase(purchase).unwrap();
      if (!isActiveDevice) {
        await claimDevice().unwrap();
      }
      showToast('success', t('plan.activated'));
      onActivated();
    } catch (caught) {
      const error = caught as ApiError;
      if (error.code === 'offline') {
        showToast('warning', t('plan.purchasePending'));
      } else {
        showToast('error', describeApiError(t, error));
      }
    }
  }

  return useBusyAction(async (productId: ProductId) => {
    try {
      const purchase = await billing.purchase(productId);
      if (purchase) {
        await activatePlan(purchase);
      }
    } catch {
      showToast('error', t('plan.purchaseFailed'));
    }
  });
}
