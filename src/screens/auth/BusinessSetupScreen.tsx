import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BusinessFields } from '../../components/business/BusinessFields';
import { noticeFormSchema } from '../../components/business/notice-form-schema';
import { NoticeField } from '../../components/business/NoticeField';
import { PillButton } from '../../components/buttons/PillButton';
import { showToast } from '../../components/feedback/toast';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { TitleBlock } from '../../components/text/TitleBlock';
import { SPACING } from '../../constants/layout';
import { businessDetailsSchema } from '../../domain/forms/business-form';
import { useSheet } from '../../hooks/use-sheet';
import { describeApiError } from '../../i18n/describe-api-error';
import { useSaveBusinessMutation } from '../../redux/api/business-api';
import { CodeEntrySheet } from './CodeEntrySheet';

const resolver = yupResolver(businessDetailsSchema.concat(noticeFormSchema));

export function BusinessSetupScreen(): ReactElement {
  const { t } = useTranslation();
  const showSheet = useSheet();
  const [saveBusiness, { isLoading }] = useSaveBusinessMutation();
  const form = useForm({ defaultValues: { name: '', privacyNoticeText: '' }, resolver });

  const submitForm = form.handleSubmit(async values => {
    const { error } = await saveBusiness(values);
    if (error) {
      showToast('error', describeApiError(t, error));
    }
  });

  function promptForCode(): Promise<void> {
    return showSheet(close => <CodeEntrySheet onSignedIn={close} />);
  }

  return (
    <Screen
      footer={<PillButton label={t('setup.submit')} isBusy={isLoading} onPress={submitForm} />}
    >
      <ScrollContent style={styles.content}>
        <TitleBlock title={t('setup.title')} subtitle={t('setup.subtitle')} />
        <FormProvider {...form}>
          <BusinessFields nextName="privacyNoticeText" />
          <NoticeField businessName={form.watch('name')} />
        </FormProvider>
        <PillButton variant="link" label={t('signIn.haveCode')} onPress={promptForCode} />
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingBottom: 0, paddingTop: SPACING.xl },
});
