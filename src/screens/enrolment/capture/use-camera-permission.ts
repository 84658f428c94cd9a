import { useEffect, useState } from 'react';
import { useIsForeground } from '../../../hooks/use-is-foreground';
import { useServices } from '../../../hooks/use-services';

type CameraPermission = 'pending' | 'granted' | 'denied';

/** Prompts once, and notices a permission granted in the system settings on return. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const isForeground = useIsForeground();
  const [permission, setPermission] = useState<CameraPermission>(() =>
    camera.hasPermission() ? 'granted' : 'pending',
  );

  useEffect(() => {
    if (permission === 'pending') {
      camera
        .requestPermission()
        .catch(() => false)
        .then(isGranted => setPermission(isGranted ? 'granted' : 'denied'));
    }
  }, [camera, permission]);

  useEffect(() => {
    if (isForeground && camera.hasPermission()) {
      setPermission('granted');
    }
  }, [camera, isForeground]);

  return permission;
}
