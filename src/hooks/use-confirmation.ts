import { useTranslation } from 'react-i18next';
import type { Prompt } from '../components/sheets/PromptSheet';
import { usePrompt } from './use-prompt';

interface Confirmation extends Omit<Prompt<string>, 'actions'> {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** The result asks a yes-or-no question. Dismissing the sheet means no. */
export function useConfirmation(): (confirmation: Confirmation) => Promise<boolean> {
  const { t } = useTranslation();
  const showPrompt = usePrompt();

  return async ({ confirmLabel, cancelLabel = t('common.cancel'), isDestructive, ...prompt }) => {
    const choice = await showPrompt({
      ...prompt,
      actions: [
        {
          choice: 'confirm',
          label: confirmLabel,
          variant: isDestructive ? 'destructive' : 'primary',
        },
        { choice: 'cancel', label: cancelLabel },
      ],
    });
    return choice === 'confirm';
  };
}
