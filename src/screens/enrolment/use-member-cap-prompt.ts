import { useTranslation } from 'react-i18next';
import { usePrompt } from '../../hooks/use-prompt';
import { useStoreSelector } from '../../redux/hooks';

export function useMemberCapPrompt(): () => Promise<unknown> {
  const { t } = useTranslation();
  const showPrompt = usePrompt();
  const memberCap = useStoreSelector(state => state.business.entitlement?.memberCap);

  return () =>
    showPrompt({
      title: t('enrolment.capTitle'),
      message: t('enrolment.capMessage', { memberCap }),
      actions: [{ choice: 'close', label: t('common.understood') }],
    });
}
