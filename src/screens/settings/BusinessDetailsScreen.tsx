import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { BusinessFields } from '../../components/business/BusinessFields';
import { businessDetailsSchema } from '../../domain/forms/business-form';
import { useBusiness } from '../../hooks/use-business';
import { BusinessEditor } from './BusinessEditor';

const resolver = yupResolver(businessDetailsSchema);

export function BusinessDetailsScreen(): ReactElement {
  const { t } = useTranslation();
  const { name, type } = useBusiness();
  const form = useForm({ defaultValues: { name, type }, resolver });

  return (
    <BusinessEditor title={t('settings.business')} form={form}>
      <BusinessFields />
    </BusinessEditor>
  );
}
