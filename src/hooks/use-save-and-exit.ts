import { useTranslation } from 'react-i18next';
import { useConfirmation } from './use-confirmation';
import { useExitGuard } from './use-exit-guard';
import { useGoBack } from './use-go-back';
import { type PendingWrite, useWriteFeedback } from './use-write-feedback';

/**
 * Asks before an editor with unsaved changes is left. The result awaits `write`, which is null
 * when there is nothing to save. It leaves the screen on success, and otherwise keeps the form.
 */
export function useSaveAndExit(isDirty: boolean): (write: PendingWrite | null) => Promise<void> {
  const { t } = useTranslation();
  const askConfirmation = useConfirmation();
  const reportWrite = useWriteFeedback();
  const goBack = useGoBack();

  const disableGuard = useExitGuard(isDirty, () =>
    askConfirmation({
      title: t('unsavedChanges.title'),
      message: t('unsavedChanges.message'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('unsavedChanges.keep'),
      isDestructive: true,
    }),
  );

  return async write => {
    if (write === null || (await reportWrite(write, t('common.saved')))) {
      disableGuard();
      goBack();
    }
  };
}
