import CreditCard from 'lucide-react-native/icons/credit-card';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../components/buttons/PillButton';
import { Banner } from '../../components/feedback/Banner';
import { TextField } from '../../components/inputs/TextField';
import { Screen } from '../../components/layout/Screen';
import { ScrollContent } from '../../components/layout/ScrollContent';
import { StackHeader } from '../../components/layout/StackHeader';
import { isBusinessNameTyped } from '../../domain/forms/business-form';
import { useBusiness } from '../../hooks/use-business';
import { useBusyAction } from '../../hooks/use-busy-action';
import { useWriteFeedback } from '../../hooks/use-write-feedback';
import { useStoreDispatch } from '../../redux/hooks';
import { deleteBusiness } from '../../redux/thunks/session';

export function DeleteBusinessScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const reportWrite = useWriteFeedback();
  const businessName = useBusiness().name;
  const [typedName, setTypedName] = useState('');
  const [submitDeletion, isDeleting] = useBusyAction(() =>
    reportWrite(dispatch(deleteBusiness()), t('settings.businessDeleted')),
  );

  const footer = (
    <PillButton
      variant="destructive"
      label={t('settings.deleteConfirm')}
      isBusy={isDeleting}
      isDisabled={!isBusinessNameTyped(typedName, businessName)}
      onPress={submitDeletion}
    />
  );

  return (
    <Screen footer={footer}>
      <StackHeader title={t('settings.deleteBusiness')} />
      <ScrollContent>
        <Banner
          isProminent
          tone="error"
          icon={TriangleAlert}
          title={t('settings.deleteTitle')}
          message={t('settings.deleteMessage')}
        />
        <Banner
          tone="warning"
          icon={CreditCard}
          title={t('settings.deleteSubscriptionTitle')}
          message={t('settings.deleteSubscriptionMessage')}
        />
        <TextField
          label={t('settings.deletePrompt', { businessName })}
          value={typedName}
          onChangeText={setTypedName}
          returnKeyType="done"
        />
      </ScrollContent>
    </Screen>
  );
}
