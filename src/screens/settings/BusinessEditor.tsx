import type { ReactElement, ReactNode } from 'react';
import { FormProvider, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { useSaveAndExit } from '../../hooks/use-save-and-exit';
import { useUpdateBusinessMutation } from '../../redux/api/business-api';
import type { BusinessRequest } from '../../types/api';

interface BusinessEditorProps<Values extends Partial<BusinessRequest>> {
  title: string;
  form: UseFormReturn<Values>;
  children: ReactNode;
}

/** A screen that saves the values of `form` to the business. */
export function BusinessEditor<Values extends Partial<BusinessRequest>>({
  title,
  form,
  children,
}: BusinessEditorProps<Values>): ReactElement {
  const { t } = useTranslation();
  const [updateBusiness, { isLoading }] = useUpdateBusinessMutation();
  const { isDirty } = form.formState;
  const saveAndExit = useSaveAndExit(isDirty);
  const submitForm = form.handleSubmit(values =>
    saveAndExit(isDirty ? updateBusiness(values) : null),
  );

  return (
    <Screen
      footer={<PillButton label={t('common.save')} isBusy={isLoading} onPress={submitForm} />}
    >
      <StackHeader title={title} />
      <ScrollContent>
        <FormProvider {...form}>{children}</FormProvider>
      </ScrollContent>
    </Screen>
  );
}
