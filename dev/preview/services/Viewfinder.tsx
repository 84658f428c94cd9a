import { type ReactElement, useEffect, useEffectEvent, useImperativeHandle, useState } from 'react';
import { Image, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CaptureTarget } from '../../../src/domain/document';
import type { ViewfinderProps } from '../../../src/services/camera/camera';
import type { PreviewControls } from '../preview-state';
import { usePreviewState } from '../use-preview-state';
import { renderScene } from './camera-scene';
import { selectSpecimenPhoto } from './camera-subject';

const SPECIMEN_PHOTO_URLS = import.meta.glob<string>('./*.webp', {
  base: '../../specimens/photos',
  eager: true,
  import: 'default',
});

function getImageUri(controls: PreviewControls, target: CaptureTarget): string | null {
  if (controls.cameraSide === 'blank') {
    return null;
  }
  return (
    controls.imageFile?.dataUri ?? SPECIMEN_PHOTO_URLS[`./${selectSpecimenPhoto(controls, target)}`]
  );
}

export function Viewfinder({
  ref,
  target,
  isActive,
  isTorchOn,
  onReady,
  onError,
}: ViewfinderProps): ReactElement {
  const controls = usePreviewState();
  const { width, height } = useWindowDimensions();
  const [sceneUri, setSceneUri] = useState<string | null>(null);
  const imageUri = getImageUri(controls, target);
  const hasSessionFailure = controls.cameraFailure === 'session';

  const reportReady = useEffectEvent(() => onReady({ hasTorch: true }));
  const reportError = useEffectEvent(() => onError());

  useEffect(() => {
    if (!isActive) {
      return;
    }
    if (hasSessionFailure) {
      reportError();
      return;
    }
    let isCurrent = true;
    renderScene(imageUri, { width, height }).then(
      uri => {
        if (isCurrent) {
          setSceneUri(uri);
          reportReady();
        }
      },
      () => reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [isActive, hasSessionFailure, imageUri, width, height]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      if (controls.cameraFailure !== 'none') {
        throw new Error(`Capture failed: cameraFailure is "${controls.cameraFailure}".`);
      }
      // `sceneUri` can be stale immediately after a change of `target` or of the controls.
      return { dataUri: await renderScene(imageUri, { width, height }) };
    },
  }));

  return (
    <View style={[StyleSheet.absoluteFill, isTorchOn && styles.torch]}>
      {sceneUri !== null && !hasSessionFailure && (
        <Image source={{ uri: sceneUri }} style={StyleSheet.absoluteFill} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  torch: { filter: 'brightness(1.15)' },
});
