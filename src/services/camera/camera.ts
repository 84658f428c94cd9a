import type { ComponentType, Ref } from 'react';
import type { CaptureTarget } from '../../domain/document';

/** An upright JPEG in memory. It must not enter Redux, navigation params, storage or a request. */
export interface Photo {
  dataUri: string;
}

export interface ViewfinderHandle {
  capturePhoto(): Promise<Photo>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  target: CaptureTarget;
  isActive: boolean;
  isTorchOn: boolean;
  /** Called each time the camera starts and `capturePhoto` can succeed. */
  onReady(capabilities: { hasTorch: boolean }): void;
  /** Called when the device has no usable camera or the capture session fails. */
  onError(): void;
}

export interface Camera {
  /** Fills its parent. The screen draws the document frame over its centre. */
  Viewfinder: ComponentType<ViewfinderProps>;
  /** Never prompts. */
  hasPermission(): boolean;
  /** Prompts if the system still allows it, and resolves with whether access is granted. */
  requestPermission(): Promise<boolean>;
}
