import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DoubleTapGuard } from '../../components/layout/DoubleTapGuard';
import { hasDraftContent } from '../../domain/draft';
import { useExitGuard } from '../../hooks/use-exit-guard';
import { usePrompt } from '../../hooks/use-prompt';
import type { ScreenProps } from '../../navigation/routes';
import { useStoreDispatch, useStoreSelector } from '../../redux/hooks';
import { selectDraft } from '../../redux/selectors';
import { draftCleared } from '../../redux/slices/enrolment-slice';
import { CaptureStep } from './capture/CaptureStep';
import { DocumentTypeStep } from './DocumentTypeStep';
import { PrivacyStep } from './privacy/PrivacyStep';
import { ReviewStep } from './review/ReviewStep';

/** One stack screen for all five steps, so that leaving it leaves the whole flow. */
export function EnrolmentScreen({ navigation }: ScreenProps<'Enrolment'>): ReactElement | null {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const showPrompt = usePrompt();
  const isFocused = useIsFocused();
  const activeDraft = useStoreSelector(selectDraft);

  // Clearing the draft closes the screen. The last step stays visible while it slides away.
  const [draft, setDraft] = useState(activeDraft);
  if (activeDraft && activeDraft !== draft) {
    setDraft(activeDraft);
  }

  const disableGuard = useExitGuard(
    activeDraft !== null && hasDraftContent(activeDraft),
    async () => {
      const choice = await showPrompt({
        title: t(`enrolment.discardTitle.${draft?.kind ?? 'enrol'}`),
        message: draft?.isStored
          ? t('enrolment.alreadySavedMessage')
          : t('enrolment.discardMessage'),
        actions: [
          { choice: 'discard', label: t('common.discard'), variant: 'destructive' },
          { choice: 'postpone', label: t('enrolment.finishLater') },
          { choice: 'stay', label: t('enrolment.keepGoing'), variant: 'link' },
        ],
      });
      if (choice === 'discard') {
        dispatch(draftCleared());
      }
      return choice === 'postpone';
    },
  );

  useEffect(() => {
    if (!activeDraft && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, navigation, activeDraft]);

  function openMember(memberId: string): void {
    disableGuard();
    navigation.replace('MemberDetail', { memberId });
    dispatch(draftCleared());
  }

  if (!draft) {
    return null;
  }
  const { step, review } = draft;
  return (
    <>
      {step === 'privacy' && <PrivacyStep key={draft.documentId} draft={draft} />}
      {step === 'document_type' && <DocumentTypeStep draft={draft} />}
      {(step === 'first_photo' || step === 'second_photo') && <CaptureStep draft={draft} />}
      {step === 'review' && review && (
        <ReviewStep
          key={draft.documentId}
          draft={draft}
          review={review}
          onOpenMember={openMember}
        />
      )}
      <DoubleTapGuard key={step} />
    </>
  );
}
