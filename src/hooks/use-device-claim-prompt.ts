import { useTranslation } from 'react-i18next';
import { useClaimDeviceMutation } from '../redux/api/entitlement-api';
import { useConfirmation } from './use-confirmation';
import { useWriteFeedback } from './use-write-feedback';

/** The result resolves with whether the plan has moved to this device. */
export function useDeviceClaimPrompt(): () => Promise<boolean> {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const reportWrite = useWriteFeedback();
  const [claimDevice] = useClaimDeviceMutation();

  return async () => {
    const isAccepted = await askConfirmation({
      title: t('plan.claimTitle'),
      message: t('plan.claimMessage'),
      confirmLabel: t('plan.claim'),
      cancelLabel: t('common.notNow'),
    });
    return isAccepted && reportWrite(claimDevice(), t('plan.claimed'));
  };
}
