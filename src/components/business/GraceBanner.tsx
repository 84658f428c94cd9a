import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../feedback/Banner';

export function GraceBanner(): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon={CreditCard}
      title={t('plan.states.grace')}
      message={t('plan.graceMessage')}
    />
  );
}
