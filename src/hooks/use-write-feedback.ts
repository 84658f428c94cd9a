import { useTranslation } from 'react-i18next';
import { showToast } from '../components/feedback/toast';
import { describeApiError } from '../i18n/describe-api-error';

export type PendingWrite = Promise<{ error?: { code?: string } }>;

/** The result shows the outcome of `write` in a toast, and resolves with whether it succeeded. */
export function useWriteFeedback(): (
  write: PendingWrite,
  successMessage: string,
) => Promise<boolean> {
  const { t } = useTranslation();

  return async (write, successMessage) => {
    const { error } = await write;
    if (!error) {
      showToast('success', successMessage);
    } else if (error.code !== 'invalid_sign_in_code') {
      // That code ends the session, which Sign-in explains.
      showToast('error', describeApiError(t, error));
    }
    return !error;
  };
}
