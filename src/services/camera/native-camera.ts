import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from './camera';
import { NativeViewfinder } from './NativeViewfinder';

export const nativeCamera: Camera = {
  Viewfinder: NativeViewfinder,
  hasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',
  requestPermission: () => VisionCamera.requestCameraPermission(),
};
