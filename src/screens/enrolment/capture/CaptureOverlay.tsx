import Check from 'lucide-react-native/icons/check';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Chip } from '../../../components/feedback/Chip';
import { DoubleTapGuard } from '../../../components/layout/DoubleTapGuard';
import { Typography } from '../../../components/text/Typography';
import type { CaptureTarget } from '../../../domain/document';
import type { Draft } from '../../../domain/draft';
import type { ViewfinderHandle } from '../../../services/camera/camera';
import { StepHeader } from '../StepHeader';
import { CaptureResult } from './CaptureResult';
import { CardFlip } from './CardFlip';
import { DocumentFrame } from './DocumentFrame';
import { ShutterBar, type TorchControl } from './ShutterBar';
import { type CaptureOutcome, useCapture } from './use-capture';

export type CameraStatus = 'starting' | 'ready' | 'failed';

interface CaptureOverlayProps {
  draft: Draft;
  target: CaptureTarget;
  viewfinder: RefObject<ViewfinderHandle | null>;
  cameraStatus: CameraStatus;
  torch?: TorchControl;
  onRestartCamera(): void;
}

const CAMERA_FAILURE: CaptureOutcome = { status: 'rejected', failure: 'camera_failed' };

// The instruction has only the space between the header and the frame.
const INSTRUCTION_FONT_SCALE = 1.3;

/** Everything drawn over the viewfinder for one photo. */
export function CaptureOverlay({
  draft,
  target,
  viewfinder,
  cameraStatus,
  torch,
  onRestartCamera,
}: CaptureOverlayProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const capture = useCapture(draft, viewfinder);
  const hasCameraFailed = cameraStatus === 'failed';
  const state =
    hasCameraFailed && capture.state.status === 'framing' ? CAMERA_FAILURE : capture.state;
  const isFraming = state.status === 'framing';
  const isFramingSecondSide = isFraming && draft.step === 'second_photo';
  const firstTarget = target === 'card_front' ? 'card_back' : 'card_front';

  function retakePhoto(): void {
    capture.discardPhoto();
    if (hasCameraFailed) {
      onRestartCamera();
    }
  }

  const instruction = isFraming && (
    <>
      <Typography variant="heading" isCentered maxFontSizeMultiplier={INSTRUCTION_FONT_SCALE}>
        {t(`capture.targets.${target}.title`)}
      </Typography>
      <Typography isCentered maxFontSizeMultiplier={INSTRUCTION_FONT_SCALE}>
        {t(`capture.targets.${target}.hint`)}
      </Typography>
    </>
  );

  return (
    <View style={[styles.overlay, { paddingTop: insets.top }]}>
      {capture.photo && (
        <Image
          aria-label={t('capture.photo')}
          resizeMode="cover"
          source={{ uri: capture.photo.dataUri }}
          style={StyleSheet.absoluteFill}
        />
      )}
      <DocumentFrame
        target={target}
        color={state.status === 'rejected' ? 'error' : 'primary'}
        above={instruction}
        below={
          isFramingSecondSide && (
            <Chip tone="success" icon={Check} label={t(`capture.targets.${firstTarget}.read`)} />
          )
        }
      >
        {isFramingSecondSide && <CardFlip finalSide={target === 'card_front' ? 'front' : 'back'} />}
      </DocumentFrame>
      <StepHeader draft={draft} title={t(`capture.targets.${target}.header`)} />
      <View>
        {state.status === 'accepted' || state.status === 'rejected' ? (
          <CaptureResult outcome={state} onAccept={capture.acceptPhoto} onRetake={retakePhoto} />
        ) : (
          <ShutterBar
            isReady={cameraStatus === 'ready'}
            isReading={!isFraming}
            torch={torch}
            onShutter={capture.takePhoto}
          />
        )}
        <DoubleTapGuard key={state.status} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Touches between the controls reach the viewfinder, which focuses on them.
  overlay: { flex: 1, justifyContent: 'space-between', pointerEvents: 'box-none' },
});
