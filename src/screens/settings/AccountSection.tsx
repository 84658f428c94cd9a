import { useNavigation } from '@react-navigation/native';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInCodeSheet } from '../../components/business/SignInCodeSheet';
import { showToast } from '../../components/feedback/toast';
import { Card } from '../../components/layout/Card';
import { MenuRow } from '../../components/layout/MenuRow';
import { Section } from '../../components/layout/Section';
import { useConfirmation } from '../../hooks/use-confirmation';
import { useSheet } from '../../hooks/use-sheet';
import { describeApiError } from '../../i18n/describe-api-error';
import { useReplaceSignInCodeMutation } from '../../redux/api/sign-in-code-api';
import { SignOutSheet } from './SignOutSheet';

export function AccountSection(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSheet = useSheet();
  const askConfirmation = useConfirmation();
  const [replaceSignInCode, { isLoading: isReplacing }] = useReplaceSignInCodeMutation();

  async function replaceCode(): Promise<void> {
    const { data, error } = await replaceSignInCode();
    if (error) {
      showToast('error', describeApiError(t, error));
      return;
    }
    if (data.isActive) {
      showToast('success', t('signInCode.replaced'));
    } else {
      showToast('warning', t('signInCode.replacementPending'));
    }
    await showSheet(close => <SignInCodeSheet onSaved={close} />);
  }

  async function confirmAndReplaceCode(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('signInCode.replaceTitle'),
      message: t('signInCode.replaceMessage'),
      confirmLabel: t('signInCode.replace'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await replaceCode();
    }
  }

  async function showSignInCode(): Promise<void> {
    const isReplacementChosen = await showSheet<true>(close => (
      <SignInCodeSheet onSaved={close} onReplace={() => close(true)} />
    ));
    if (isReplacementChosen) {
      await confirmAndReplaceCode();
    }
  }

  function promptForSignOut(): Promise<void> {
    return showSheet(close => <SignOutSheet onCancel={close} />);
  }

  return (
    <Section title={t('settings.account')}>
      <Card>
        <MenuRow
          icon={KeyRound}
          label={t('signInCode.label')}
          isBusy={isReplacing}
          onPress={showSignInCode}
        />
        <MenuRow icon={LogOut} label={t('settings.signOut')} onPress={promptForSignOut} />
        <MenuRow
          icon={Trash}
          color="error"
          label={t('settings.deleteBusiness')}
          onPress={() => navigation.navigate('DeleteBusiness')}
        />
      </Card>
    </Section>
  );
}
