import type { TFunction } from 'i18next';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ButtonPair } from '../../../components/buttons/ButtonPair';
import { PillButton } from '../../../components/buttons/PillButton';
import { Banner } from '../../../components/feedback/Banner';
import { SPACING } from '../../../constants/layout';
import { formatDate } from '../../../domain/date-text';
import { formatFullName } from '../../../domain/member';
import { useAnnouncement } from '../../../hooks/use-announcement';
import type { CaptureOutcome } from './use-capture';

interface CaptureResultProps {
  outcome: CaptureOutcome;
  onAccept(): void;
  onRetake(): void;
}

function describeOutcome(
  t: TFunction,
  outcome: CaptureOutcome,
): { title: string; message: string } {
  if (outcome.status === 'rejected') {
    return {
      title: t(`capture.problems.${outcome.failure}.title`),
      message: t(`capture.problems.${outcome.failure}.message`),
    };
  }
  const { fields } = outcome.reading;
  const values = [
    formatFullName(fields),
    fields.birthDate && formatDate(fields.birthDate),
    fields.documentNumber,
  ];
  return {
    title: t(`capture.targets.${outcome.capturedTarget}.read`),
    message: values.filter(Boolean).join(' · '),
  };
}

export function CaptureResult({ outcome, onAccept, onRetake }: CaptureResultProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isAccepted = outcome.status === 'accepted';
  const { title, message } = describeOutcome(t, outcome);
  const retakeButton = { label: t('capture.retake'), onPress: onRetake };
  useAnnouncement(`${title}. ${message}`);

  return (
    <View style={[styles.panel, { paddingBottom: insets.bottom + SPACING.md }]}>
      <Banner
        tone={isAccepted ? 'success' : 'error'}
        icon={isAccepted ? CircleCheck : CircleAlert}
        title={title}
        message={message}
      />
      {isAccepted ? (
        <ButtonPair
          secondary={retakeButton}
          primary={{ label: t('common.continue'), onPress: onAccept }}
        />
      ) : (
        <PillButton {...retakeButton} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
