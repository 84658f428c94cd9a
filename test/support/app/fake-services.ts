import type { Product, ProductId, Purchase } from '../../../src/services/billing/billing';
import type { ScheduledNotification } from '../../../src/services/notifications/notifications';
import type { Services } from '../../../src/services/services';
import { FakeStorage } from '../fake-storage';
import { createFakeCamera } from './fake-camera';
import { FakeDocumentReader } from './fake-document-reader';
import { FakeServer, type ServerData } from './fake-server';
import { FakeSignaturePad } from './FakeSignaturePad';
import { runAndFlush } from './interactions';
import { addListener } from './phone';

export type FakeServices = ReturnType<typeof createFakeServices>;

const PRODUCTS: Product[] = [
  { id: 'starter_monthly', price: 10, currency: 'EUR' },
  { id: 'starter_yearly', price: 90, currency: 'EUR' },
];

function createFakeBilling() {
  return {
    getProducts: jest.fn(async () => PRODUCTS),
    purchase: jest.fn(async (productId: ProductId): Promise<Purchase | null> => ({
      productId,
      receipt: 'receipt-1',
    })),
    restore: jest.fn(async (): Promise<Purchase | null> => null),
    currentEntitlement: jest.fn(async (): Promise<Purchase | null> => null),
  };
}

function createFakeNetwork() {
  const listeners = new Set<(isConnected: boolean) => void>();
  return {
    subscribeToConnection: (listener: (isConnected: boolean) => void) =>
      addListener(listeners, listener).remove,
    emitConnection: (isConnected: boolean) =>
      runAndFlush(() => listeners.forEach(listener => listener(isConnected))),
  };
}

class FakeNotifications {
  isGranted = true;
  schedule: ScheduledNotification[] = [];
  /** True when a tap on a notification launches the app. */
  hasInitialPress = false;
  private readonly listeners = new Set<() => void>();

  readonly requestPermission = jest.fn(async (): Promise<boolean> => {
    this.isGranted = true;
    return true;
  });

  async hasPermission() {
    return this.isGranted;
  }

  async replaceSchedule(schedule: ScheduledNotification[]) {
    this.schedule = schedule;
  }

  async cancelAll() {
    this.schedule = [];
  }

  subscribeToPress(listener: () => void) {
    if (this.hasInitialPress) {
      this.hasInitialPress = false;
      listener();
    }
    return addListener(this.listeners, listener).remove;
  }

  async emitPress() {
    await runAndFlush(() => this.listeners.forEach(listener => listener()));
  }
}

/** The services of a fresh installation. `server` is another name for `apiTransport`. */
export function createFakeServices(serverData: ServerData = {}) {
  const services = {
    apiTransport: new FakeServer(serverData),
    billing: createFakeBilling(),
    camera: createFakeCamera(),
    device: {
      appVersion: '1.2.3',
      getDeviceId: async () => 'device-1',
      getLanguageCodes: jest.fn(() => ['en']),
      hideSplashScreen: jest.fn(async () => {}),
      openSystemSettings: jest.fn(async () => {}),
      vibrate: jest.fn(),
    },
    documentReader: new FakeDocumentReader(),
    network: createFakeNetwork(),
    notifications: new FakeNotifications(),
    secretStorage: new FakeStorage(),
    sharing: {
      shareText: jest.fn(async (_text: string) => {}),
      shareCsvFile: jest.fn(async (_fileName: string, _content: string) => {}),
      removeSharedFiles: jest.fn(async () => {}),
    },
    SignaturePad: FakeSignaturePad,
    stateStorage: new FakeStorage(),
  } satisfies Services;
  return { ...services, server: services.apiTransport };
}
