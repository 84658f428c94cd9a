import { useCacheSync } from '../hooks/use-cache-sync';
import { useExpiryNotifications } from '../hooks/use-expiry-notifications';
import { useLaunchDeviceClaim } from '../hooks/use-launch-device-claim';
import { usePurchaseSync } from '../hooks/use-purchase-sync';

/** The work that goes on under every screen while a business is open. */
export function BusinessEffects(): null {
  useCacheSync();
  usePurchaseSync();
  useLaunchDeviceClaim();
  useExpiryNotifications();
  return null;
}
