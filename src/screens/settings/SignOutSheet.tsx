import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SignInCodePanel } from '../../components/business/SignInCodePanel';
import { PillButton } from '../../components/buttons/PillButton';
import { SheetContent } from '../../components/sheets/SheetContent';
import { useStoreDispatch } from '../../redux/hooks';
import { signOut } from '../../redux/thunks/session';

interface SignOutSheetProps {
  onCancel(): void;
}

export function SignOutSheet({ onCancel }: SignOutSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();

  return (
    <SheetContent title={t('settings.signOutTitle')} message={t('settings.signOutMessage')}>
      <SignInCodePanel />
      <PillButton
        variant="destructive"
        label={t('settings.signOut')}
        onPress={() => dispatch(signOut())}
      />
      <PillButton variant="link" label={t('common.cancel')} onPress={onCancel} />
    </SheetContent>
  );
}
