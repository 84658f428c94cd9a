import type { Services } from '../../../src/services/services';
import { createFakeBilling } from '../../fake-billing';
import { getPreviewState } from '../preview-state';
import { createPreviewApiTransport } from './api-transport';
import { device } from './device';
import { documentReader } from './document-reader';
import { network } from './network';
import { notifications } from './notifications';
import {
  hasPermission,
  requestPermission,
  simulateForegroundOnPermissionChange,
} from './permissions';
import { sharing } from './sharing';
import { SignaturePad } from './SignaturePad';
import { createLocalStorage } from './storage';
import { Viewfinder } from './Viewfinder';

export function createPreviewServices(): Services {
  simulateForegroundOnPermissionChange();
  return {
    apiTransport: createPreviewApiTransport(),
    billing: createFakeBilling({
      storage: createLocalStorage('store'),
      getOutcome: () => getPreviewState().billingOutcome,
    }),
    camera: {
      Viewfinder,
      hasPermission: () => hasPermission('cameraPermission'),
      requestPermission: async () => requestPermission('cameraPermission'),
    },
    device,
    documentReader,
    network,
    notifications,
    secretStorage: createLocalStorage('secret'),
    sharing,
    SignaturePad,
    stateStorage: createLocalStorage('state'),
  };
}
