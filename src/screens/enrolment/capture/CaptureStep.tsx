import { ThemeProvider, useIsFocused } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { type Draft, getCaptureTarget } from '../../../domain/draft';
import { useIsForeground } from '../../../hooks/use-is-foreground';
import { useServices } from '../../../hooks/use-services';
import type { ViewfinderHandle } from '../../../services/camera/camera';
import { DARK_COLORS } from '../../../themes/colors';
import { THEMES } from '../../../themes/themes';
import { CameraDenied } from './CameraDenied';
import { CaptureOverlay, type CameraStatus } from './CaptureOverlay';
import { useCameraPermission } from './use-camera-permission';
import { useLightStatusBar } from './use-light-status-bar';

interface CaptureStepProps {
  draft: Draft;
}

/** Owns the camera session, which stays open between the two sides of a card. */
export function CaptureStep({ draft }: CaptureStepProps): ReactElement {
  const { Viewfinder } = useServices().camera;
  const permission = useCameraPermission();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const viewfinder = useRef<ViewfinderHandle>(null);
  const [status, setStatus] = useState<CameraStatus>('starting');
  const [hasTorch, setHasTorch] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  useLightStatusBar(permission !== 'denied');
  const target = getCaptureTarget(draft);

  function handleReady(capabilities: { hasTorch: boolean }): void {
    setHasTorch(capabilities.hasTorch);
    setStatus('ready');
  }

  if (permission === 'denied') {
    return <CameraDenied draft={draft} target={target} />;
  }
  return (
    <ThemeProvider value={THEMES.dark}>
      <View style={styles.container}>
        {permission === 'granted' && status !== 'failed' && (
          <View style={StyleSheet.absoluteFill}>
            <Viewfinder
              ref={viewfinder}
              target={target}
              isActive={isFocused && isForeground}
              isTorchOn={isTorchOn}
              onReady={handleReady}
              onError={() => setStatus('failed')}
            />
          </View>
        )}
        <CaptureOverlay
          key={draft.step}
          draft={draft}
          target={target}
          viewfinder={viewfinder}
          cameraStatus={status}
          torch={hasTorch ? { isOn: isTorchOn, onChange: setIsTorchOn } : undefined}
          onRestartCamera={() => setStatus('starting')}
        />
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  container: { backgroundColor: DARK_COLORS.background, flex: 1 },
});
