import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { PillButton } from '../../components/buttons/PillButton';
import { TextField } from '../../components/inputs/TextField';
import { SheetContent } from '../../components/sheets/SheetContent';
import { extractSignInCode, SIGN_IN_CODE_LENGTH } from '../../domain/sign-in-code';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useBusyAction } from '../../hooks/use-busy-action';
import { useStoreDispatch } from '../../redux/hooks';
import { signInWithCode } from '../../redux/thunks/session';

interface CodeEntrySheetProps {
  onSignedIn(): void;
  onNewRegister?(): void;
}

export function CodeEntrySheet({ onSignedIn, onNewRegister }: CodeEntrySheetProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [text, setText] = useState('');
  const [errorText, setErrorText] = useState<string>();
  useAnnouncement(errorText);

  const [submitCode, isSubmitting] = useBusyAction(async () => {
    const code = extractSignInCode(text);
    if (code.length !== SIGN_IN_CODE_LENGTH) {
      setErrorText(
        t('signIn.codeLength', { expectedLength: SIGN_IN_CODE_LENGTH, length: code.length }),
      );
      return;
    }
    const { error } = await dispatch(signInWithCode(code));
    if (!error) {
      onSignedIn();
    } else if (error.code === 'invalid_sign_in_code') {
      setErrorText(t('signIn.codeInvalid'));
    } else {
      setErrorText(error.code === 'throttled' ? t('errors.throttled') : t('signIn.failed'));
    }
  });

  function handleChangeText(nextText: string): void {
    setText(nextText);
    setErrorText(undefined);
  }

  const footer = (
    <>
      <PillButton label={t('signIn.codeSubmit')} isBusy={isSubmitting} onPress={submitCode} />
      {onNewRegister && (
        <PillButton
          variant="link"
          label={t('signIn.newRegister')}
          isDisabled={isSubmitting}
          onPress={onNewRegister}
        />
      )}
    </>
  );

  return (
    <SheetContent footer={footer} title={t('signIn.codeTitle')} message={t('signIn.codeMessage')}>
      <TextField
        label={t('signInCode.label')}
        isCode
        value={text}
        message={errorText ? { tone: 'error', text: errorText } : undefined}
        onChangeText={handleChangeText}
        onSubmitEditing={submitCode}
        returnKeyType="go"
        color="background"
        style={styles.input}
      />
    </SheetContent>
  );
}

const styles = StyleSheet.create({
  // The 29 characters of a spaced code fit the narrowest phone.
  input: { fontSize: 14 },
});
