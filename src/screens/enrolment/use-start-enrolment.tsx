import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Draft } from '../../domain/draft';
import { usePrompt } from '../../hooks/use-prompt';
import { useAppStore } from '../../redux/hooks';
import { selectAccess, selectResumableDraft } from '../../redux/selectors';
import { clockRead } from '../../redux/slices/clock-slice';
import { draftCleared, draftStarted } from '../../redux/slices/enrolment-slice';
import { DraftSummary } from './DraftSummary';
import { useMemberCapPrompt } from './use-member-cap-prompt';

/** The result starts an enrolment, or the renewal of `renewedMemberId`, if the plan allows it. */
export function useStartEnrolment(): (renewedMemberId?: string) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dispatch, getState } = useAppStore();
  const showPrompt = usePrompt();
  const showMemberCapPrompt = useMemberCapPrompt();

  function promptForDraft(draft: Draft): Promise<'resume' | 'discard' | undefined> {
    return showPrompt({
      title: t(`enrolment.resumeTitle.${draft.kind}`),
      message: draft.isStored ? t('enrolment.alreadySavedMessage') : t('enrolment.resumeMessage'),
      content: <DraftSummary draft={draft} />,
      actions: [
        { choice: 'resume', label: t('enrolment.resume'), variant: 'primary' },
        { choice: 'discard', label: t('common.discard') },
      ],
    });
  }

  function openDraft(): void {
    navigation.navigate('Enrolment', undefined, { pop: true });
  }

  async function startDraft(renewedMemberId: string | undefined): Promise<void> {
    dispatch(draftCleared());
    const access = selectAccess(getState());
    if (access && !access.canVerify) {
      navigation.navigate('Plan');
    } else if (access?.isAtMemberCap && !renewedMemberId) {
      await showMemberCapPrompt();
    } else {
      dispatch(draftStarted(renewedMemberId ? { kind: 'renew', memberId: renewedMemberId } : {}));
      openDraft();
    }
  }

  return async renewedMemberId => {
    dispatch(clockRead(Date.now()));
    const draft = selectResumableDraft(getState());
    const choice = draft ? await promptForDraft(draft) : 'discard';
    if (choice === 'resume') {
      openDraft();
    } else if (choice === 'discard') {
      await startDraft(renewedMemberId);
    }
  };
}
