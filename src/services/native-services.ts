import { createApiTransport } from './api/transport';
import type { Billing } from './billing/billing';
import { nativeCamera } from './camera/native-camera';
import { nativeDevice } from './device/native-device';
import { nativeDocumentReader } from './document-reader/native-document-reader';
import { createNativeNetwork } from './network/native-network';
import { createNativeNotifications } from './notifications/native-notifications';
import type { Services } from './services';
import { nativeSharing } from './sharing/native-sharing';
import { NativeSignaturePad } from './signature/NativeSignaturePad';
import { nativeSecretStorage } from './storage/native-secret-storage';
import { createNativeStateStorage } from './storage/native-state-storage';

interface NativeServicesOptions {
  apiUrl: string;
  billing: Billing;
}

/** Call it once, while the entry point loads: it registers notifee's background handler. */
export function createNativeServices({ apiUrl, billing }: NativeServicesOptions): Services {
  const apiTransport = createApiTransport(apiUrl);
  return {
    apiTransport,
    billing,
    camera: nativeCamera,
    device: nativeDevice,
    documentReader: nativeDocumentReader,
    network: createNativeNetwork(apiTransport.httpClient.getUri({ url: '/health' })),
    notifications: createNativeNotifications(),
    secretStorage: nativeSecretStorage,
    sharing: nativeSharing,
    SignaturePad: NativeSignaturePad,
    stateStorage: createNativeStateStorage(nativeSecretStorage),
  };
}
