import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { FormTextField } from '../../components/inputs/FormTextField';
import { SegmentedControl } from '../../components/inputs/SegmentedControl';
import { SheetContent } from '../../components/sheets/SheetContent';
import { MAX_WARN_DAYS, MIN_WARN_DAYS, warnDaysSchema } from '../../domain/forms/business-form';
import { useBusiness } from '../../hooks/use-business';
import { useWriteFeedback } from '../../hooks/use-write-feedback';
import { useUpdateBusinessMutation } from '../../redux/api/business-api';

interface WarnDaysSheetProps {
  onSaved(): void;
}

const PRESET_DAYS = ['7', '15', '30', '60', '90'];

const resolver = yupResolver(warnDaysSchema);

export function WarnDaysSheet({ onSaved }: WarnDaysSheetProps): ReactElement {
  const { t } = useTranslation();
  const business = useBusiness();
  const reportWrite = useWriteFeedback();
  const [updateBusiness, { isLoading }] = useUpdateBusinessMutation();
  const form = useForm({ defaultValues: { warnDays: String(business.warnDays) }, resolver });

  const submitForm = form.handleSubmit(async ({ warnDays }) => {
    if (await reportWrite(updateBusiness({ warnDays: Number(warnDays) }), t('common.saved'))) {
      onSaved();
    }
  });

  const footer = <PillButton label={t('common.save')} isBusy={isLoading} onPress={submitForm} />;

  return (
    <SheetContent
      footer={footer}
      title={t('settings.warnDays')}
      message={t('settings.warnDaysMessage')}
    >
      <SegmentedControl
        role="radio"
        color="background"
        values={PRESET_DAYS}
        selectedValue={form.watch('warnDays')}
        getLabel={days => days}
        onSelect={days => form.setValue('warnDays', days, { shouldValidate: true })}
      />
      <FormProvider {...form}>
        <FormTextField
          name="warnDays"
          label={t('settings.warnDaysLabel', {
            minWarnDays: MIN_WARN_DAYS,
            maxWarnDays: MAX_WARN_DAYS,
          })}
          color="background"
          inputMode="numeric"
        />
      </FormProvider>
    </SheetContent>
  );
}
