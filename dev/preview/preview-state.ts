import type { ScheduledNotification } from '../../src/services/notifications/notifications';
import type { BillingOutcome } from '../fake-billing';
import type { SpecimenId } from '../specimens/specimens';

/** An `undetermined` permission is granted when the app requests it. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

/** Inputs of the stand-in services. */
export interface PreviewControls {
  /** `automatic` is `valid_card` or `expired_passport`, whichever type the app asks for. */
  specimen: SpecimenId | 'automatic';
  cameraSide: 'requested' | 'front' | 'back' | 'blank';
  /** Replaces the specimen when it is not null. */
  imageFile: { name: string; dataUri: string } | null;
  cameraPermission: PermissionStatus;
  /** `session` calls the viewfinder's `onError`. `capture` rejects `capturePhoto`. */
  cameraFailure: 'none' | 'session' | 'capture';
  hasOcrFailure: boolean;
  notificationPermission: PermissionStatus;
  billingOutcome: BillingOutcome;
  isOffline: boolean;
}

/** The controls, and what the app has handed to the simulated operating system. */
export interface PreviewState extends PreviewControls {
  notifications: ScheduledNotification[];
  hasPendingNotificationPress: boolean;
  sharedText: string | null;
  hasOpenedSystemSettings: boolean;
}

export const PREVIEW_STATE_KEY = 'preview-state';

export const DEFAULT_CONTROLS: PreviewControls = {
  specimen: 'automatic',
  cameraSide: 'requested',
  imageFile: null,
  cameraPermission: 'undetermined',
  cameraFailure: 'none',
  hasOcrFailure: false,
  notificationPermission: 'undetermined',
  billingOutcome: 'success',
  isOffline: false,
};

const DEFAULT_STATE: PreviewState = {
  ...DEFAULT_CONTROLS,
  notifications: [],
  hasPendingNotificationPress: false,
  sharedText: null,
  hasOpenedSystemSettings: false,
};

export function parsePreviewState(json: string | null): PreviewState {
  return { ...DEFAULT_STATE, ...JSON.parse(json ?? '{}') };
}

// The page and its iframe share sessionStorage. It survives a reload and ends with the tab, so
// the browser does not retain `imageFile`.
export function getPreviewState(): PreviewState {
  return parsePreviewState(sessionStorage.getItem(PREVIEW_STATE_KEY));
}

export function updatePreviewState(changes: Partial<PreviewState>): void {
  sessionStorage.setItem(PREVIEW_STATE_KEY, JSON.stringify({ ...getPreviewState(), ...changes }));
  // The browser dispatches this event only in the other documents of the tab.
  window.dispatchEvent(new StorageEvent('storage', { key: PREVIEW_STATE_KEY }));
}

export function subscribeToPreviewState(listener: (state: PreviewState) => void): () => void {
  function handleStorage(event: StorageEvent): void {
    if (event.key === PREVIEW_STATE_KEY) {
      listener(getPreviewState());
    }
  }
  window.addEventListener('storage', handleStorage);
  return () => window.removeEventListener('storage', handleStorage);
}
