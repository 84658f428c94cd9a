import { useIsFocused } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/feedback/ProgressBar';
import { HeaderBar } from '../../components/layout/HeaderBar';
import { SPACING } from '../../constants/layout';
import { type Draft, listDraftSteps } from '../../domain/draft';
import { useAnnouncement } from '../../hooks/use-announcement';
import { useBackButton } from '../../hooks/use-back-button';
import { useConfirmation } from '../../hooks/use-confirmation';
import { useGoBack } from '../../hooks/use-go-back';
import { useStoreDispatch } from '../../redux/hooks';
import { draftRewound } from '../../redux/slices/enrolment-slice';

interface StepHeaderProps {
  draft: Draft;
  title: string;
  /** Set once the draft is submitted, so that its consent cannot serve another scan. */
  isBackDisabled?: boolean;
}

export function StepHeader({ draft, title, isBackDisabled }: StepHeaderProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const askConfirmation = useConfirmation();
  const closeFlow = useGoBack();
  const isFocused = useIsFocused();
  const steps = listDraftSteps(draft);
  const stepIndex = steps.indexOf(draft.step);
  const canGoBack = stepIndex > 0 && !isBackDisabled;
  const progressLabel = t('enrolment.progress', { step: stepIndex + 1, stepCount: steps.length });

  function confirmRescan(): Promise<boolean> {
    return askConfirmation({
      title: t('review.rescanTitle'),
      message: t('review.rescanMessage'),
      confirmLabel: t('capture.retake'),
    });
  }

  async function goToPreviousStep(): Promise<void> {
    if (!draft.review || (await confirmRescan())) {
      dispatch(draftRewound(steps[stepIndex - 1]));
    }
  }

  useBackButton(goToPreviousStep, isFocused && canGoBack);
  useAnnouncement(`${title}. ${progressLabel}`);

  return (
    <View>
      <HeaderBar
        title={title}
        onBack={canGoBack ? goToPreviousStep : undefined}
        action={{ icon: X, label: t('common.close'), onPress: closeFlow }}
      />
      <View accessible role="progressbar" aria-label={progressLabel} style={styles.progress}>
        <ProgressBar value={stepIndex + 1} maxValue={steps.length} isSegmented />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { paddingBottom: SPACING.sm, paddingHorizontal: SPACING.lg },
});
