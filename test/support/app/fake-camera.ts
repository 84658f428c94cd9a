import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { Photo, ViewfinderProps } from '../../../src/services/camera/camera';

export const PHOTO_BASE64 = 'UEhPVE9PRlRIRURPQ1VNRU5U';

const PHOTO: Photo = { dataUri: `data:image/jpeg;base64,${PHOTO_BASE64}` };

export function createFakeCamera() {
  const camera = {
    Viewfinder,
    hasPermission: jest.fn(() => true),
    requestPermission: jest.fn(async () => true),
    capturePhoto: jest.fn(async () => PHOTO),
    hasTorch: true,
    isRunning: false,
    isTorchOn: false,
    emitError() {},
  };

  function Viewfinder({ ref, isActive, isTorchOn, onReady, onError }: ViewfinderProps): null {
    useImperativeHandle(ref, () => ({ capturePhoto: camera.capturePhoto }));
    const reportReady = useEffectEvent(() => onReady({ hasTorch: camera.hasTorch }));

    useEffect(() => {
      Object.assign(camera, { isRunning: isActive, isTorchOn, emitError: onError });
      return () => {
        Object.assign(camera, { isRunning: false, isTorchOn: false });
      };
    });

    useEffect(() => {
      if (isActive) {
        reportReady();
      }
    }, [isActive]);

    return null;
  }

  return camera;
}
