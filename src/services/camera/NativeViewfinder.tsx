import { type ReactElement, useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import {
  Camera,
  type CameraDevice,
  type CameraRef,
  type Size,
  useCameraDevices,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { ViewfinderProps } from './camera';
import { captureVisibleArea } from './native-photo-capture';

/**
 * The wide lens of a Pro iPhone cannot focus on a card that fills the frame. This virtual device
 * changes to the ultra-wide lens at close range. Android reports no switch factors, so it never
 * matches and keeps its default camera.
 */
function canSwitchToMacroLens(device: CameraDevice): boolean {
  return (
    device.position === 'back' &&
    device.zoomLensSwitchFactors.length > 0 &&
    device.type === 'dual-wide'
  );
}

export function NativeViewfinder({
  ref,
  isActive,
  isTorchOn,
  onReady,
  onError,
}: ViewfinderProps): ReactElement {
  const cameraRef = useRef<CameraRef>(null);
  const viewSizeRef = useRef<Size>(Dimensions.get('window'));
  const [isRunning, setIsRunning] = useState(false);
  const macroDevice = useCameraDevices().find(canSwitchToMacroLens);
  const wideLensZoom = macroDevice?.zoomLensSwitchFactors[0];
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(
    ref,
    () => ({ capturePhoto: () => captureVisibleArea(photoOutput, viewSizeRef.current) }),
    [photoOutput],
  );

  // CameraX rejects a torch request while the camera is closed or when a newer one supersedes it.
  // The torchMode prop would report those rejections to onError, as failures of the session.
  useEffect(() => {
    const controller = cameraRef.current?.controller;
    if (isRunning && controller?.device.hasTorch) {
      controller.setTorchMode(isTorchOn ? 'on' : 'off').catch(() => undefined);
    }
  }, [isRunning, isTorchOn]);

  function handleStarted(): void {
    setIsRunning(true);
    onReady({ hasTorch: cameraRef.current?.controller?.device.hasTorch ?? false });
  }

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device={macroDevice ?? 'back'}
      zoom={wideLensZoom}
      outputs={[photoOutput]}
      isActive={isActive}
      // The accelerometer gives no orientation while the phone is flat above a card.
      orientationSource="interface"
      // Android's default SurfaceView does not follow screen transitions.
      implementationMode="compatible"
      resizeMode="cover"
      enableNativeTapToFocusGesture
      onLayout={event => {
        viewSizeRef.current = event.nativeEvent.layout;
      }}
      onStarted={handleStarted}
      onStopped={() => setIsRunning(false)}
      onError={() => onError()}
    />
  );
}
