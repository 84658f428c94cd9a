import { useTranslation } from 'react-i18next';
import { showToast } from '../components/feedback/toast';
import { useServices } from './use-services';

export function useShareText(): (text: string) => Promise<void> {
  const { t } = useTranslation();
  const { sharing } = useServices();
  return text => sharing.shareText(text).catch(() => showToast('error', t('errors.unexpected')));
}
