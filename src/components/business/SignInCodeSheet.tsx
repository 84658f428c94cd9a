import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStoreDispatch } from '../../redux/hooks';
import { signInCodeSaved } from '../../redux/slices/session-slice';
import { PillButton } from '../buttons/PillButton';
import { SheetContent } from '../sheets/SheetContent';
import { SignInCodePanel } from './SignInCodePanel';

interface SignInCodeSheetProps {
  onSaved(): void;
  onReplace?(): void;
}

export function SignInCodeSheet({ onSaved, onReplace }: SignInCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();

  function confirmSaved(): void {
    dispatch(signInCodeSaved());
    onSaved();
  }

  return (
    <SheetContent title={t('signInCode.title')} message={t('signInCode.message')}>
      <SignInCodePanel />
      <PillButton label={t('signInCode.confirmSaved')} onPress={confirmSaved} />
      {onReplace && (
        <PillButton variant="link" label={t('signInCode.replace')} onPress={onReplace} />
      )}
    </SheetContent>
  );
}
