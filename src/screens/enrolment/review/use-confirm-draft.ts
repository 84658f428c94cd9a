import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/feedback/toast';
import type { Check } from '../../../domain/document';
import type { Draft } from '../../../domain/draft';
import type { MemberFormValues } from '../../../domain/forms/member-form';
import { buildMemberPayload } from '../../../domain/forms/member-payload';
import { formatFullName } from '../../../domain/member';
import { useBusyAction } from '../../../hooks/use-busy-action';
import { useServices } from '../../../hooks/use-services';
import { describeApiError } from '../../../i18n/describe-api-error';
import { useAppStore } from '../../../redux/hooks';
import { selectRenewedMember } from '../../../redux/selectors';
import { draftConfirmed } from '../../../redux/slices/enrolment-slice';
import { type DraftSubmission, submitDraft } from '../../../redux/thunks/submit-draft';
import { refreshCache } from '../../../redux/thunks/sync';
import type { ApiError } from '../../../services/api/api-error';
import { useMemberCapPrompt } from '../use-member-cap-prompt';
import type { PromptForConflict } from './use-conflict-prompt';
import { useRenewalPrompts } from './use-renewal-prompts';

interface DraftConfirmation {
  confirmDraft(values: MemberFormValues): Promise<void>;
  isSubmitting: boolean;
}

/** Submits the reviewed draft. After any refusal the draft is kept. */
export function useConfirmDraft(
  draft: Draft,
  checks: Check[],
  promptForConflict: PromptForConflict,
): DraftConfirmation {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dispatch, getState } = useAppStore();
  const { device } = useServices();
  const { confirmEarlierExpiry, confirmIdentity } = useRenewalPrompts();
  const showMemberCapPrompt = useMemberCapPrompt();
  const [sendSubmission, isSubmitting] = useBusyAction((submission: DraftSubmission) =>
    dispatch(submitDraft(submission)),
  );

  /** Resolves with false when `error` has no prompt or screen of its own. */
  async function handleRefusal(error: ApiError, values: MemberFormValues): Promise<boolean> {
    switch (error.code) {
      case 'trial_ended':
        navigation.navigate('Plan', { hasPendingDraft: true });
        return true;
      case 'member_cap_reached':
        await showMemberCapPrompt();
        return true;
      case 'duplicate_member':
      case 'document_on_file':
        await dispatch(refreshCache());
        return promptForConflict(values);
      case 'earlier_expiry': {
        await dispatch(refreshCache());
        const member = selectRenewedMember(getState());
        const { expiryDate } = buildMemberPayload(values).document;
        if (member && (await confirmEarlierExpiry(member, expiryDate))) {
          await submitValues(values, true);
        }
        return true;
      }
      default:
        return false;
    }
  }

  async function submitValues(
    values: MemberFormValues,
    allowEarlierExpiry: boolean,
  ): Promise<void> {
    try {
      const member = await sendSubmission({
        draft,
        payload: buildMemberPayload(values),
        checks,
        allowEarlierExpiry,
      });
      dispatch(draftConfirmed(draft.documentId));
      device.vibrate();
      showToast(
        'success',
        t(`enrolment.confirmed.${draft.kind}`, { name: formatFullName(member) }),
      );
    } catch (caught) {
      const error = caught as ApiError;
      const isHandled = navigation.isFocused() && (await handleRefusal(error, values));
      if (!isHandled) {
        showToast('error', describeApiError(t, error));
      }
    }
  }

  async function confirmDraft(values: MemberFormValues): Promise<void> {
    if (await promptForConflict(values)) {
      return;
    }
    const renewedMember = selectRenewedMember(getState());
    if (!renewedMember || (await confirmIdentity(renewedMember, values))) {
      await submitValues(values, false);
    }
  }

  return { confirmDraft, isSubmitting };
}
