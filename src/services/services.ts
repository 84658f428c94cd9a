import type { ComponentType } from 'react';
import type { ApiTransport } from './api/transport';
import type { Billing } from './billing/billing';
import type { Camera } from './camera/camera';
import type { Device } from './device/device';
import type { DocumentReader } from './document-reader/document-reader';
import type { Network } from './network/network';
import type { Notifications } from './notifications/notifications';
import type { Sharing } from './sharing/sharing';
import type { SignaturePadProps } from './signature/signature-pad';
import type { KeyValueStorage } from './storage/storage';

/** Everything outside JavaScript that the app uses. An entry point hands it to `App`. */
export interface Services {
  apiTransport: ApiTransport;
  billing: Billing;
  camera: Camera;
  device: Device;
  documentReader: DocumentReader;
  network: Network;
  notifications: Notifications;
  /** Holds the tokens and the sign-in code. */
  secretStorage: KeyValueStorage;
  sharing: Sharing;
  SignaturePad: ComponentType<SignaturePadProps>;
  /** Holds the persisted Redux state, encrypted. */
  stateStorage: KeyValueStorage;
}
