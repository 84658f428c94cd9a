import type { Network } from '../../../src/services/network/network';
import { getPreviewState, subscribeToPreviewState } from '../preview-state';

export function isConnected(): boolean {
  return navigator.onLine && !getPreviewState().isOffline;
}

export const network: Network = {
  subscribeToConnection(listener) {
    let wasConnected: boolean | undefined;

    function reportChange(): void {
      if (isConnected() !== wasConnected) {
        wasConnected = isConnected();
        listener(wasConnected);
      }
    }

    const unsubscribe = subscribeToPreviewState(reportChange);
    window.addEventListener('online', reportChange);
    window.addEventListener('offline', reportChange);
    reportChange();
    return () => {
      unsubscribe();
      window.removeEventListener('online', reportChange);
      window.removeEventListener('offline', reportChange);
    };
  },
};
