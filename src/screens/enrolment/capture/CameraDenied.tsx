import CameraOff from 'lucide-react-native/icons/camera-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton } from '../../../components/buttons/PillButton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { IconDisc } from '../../../components/feedback/IconDisc';
import { Screen } from '../../../components/layout/Screen';
import { ScrollContent } from '../../../components/layout/ScrollContent';
import type { CaptureTarget } from '../../../domain/document';
import type { Draft } from '../../../domain/draft';
import { useServices } from '../../../hooks/use-services';
import { StepHeader } from '../StepHeader';

interface CameraDeniedProps {
  draft: Draft;
  target: CaptureTarget;
}

export function CameraDenied({ draft, target }: CameraDeniedProps): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();

  return (
    <Screen
      footer={
        <PillButton label={t('common.openSettings')} onPress={() => device.openSystemSettings()} />
      }
    >
      <StepHeader draft={draft} title={t(`capture.targets.${target}.header`)} />
      <ScrollContent>
        <EmptyState
          illustration={<IconDisc icon={CameraOff} tone="warning" />}
          title={t('capture.deniedTitle')}
          message={t('capture.deniedMessage')}
        />
      </ScrollContent>
    </Screen>
  );
}
