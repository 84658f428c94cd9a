import { useEffect } from 'react';
import { useSyncPurchaseMutation } from '../redux/api/entitlement-api';
import { useStoreSelector } from '../redux/hooks';
import { selectIsOffline } from '../redux/selectors';
import { useIsForeground } from './use-is-foreground';
import { useServices } from './use-services';

/** Records store renewals, and any purchase that did not reach the server. */
export function usePurchaseSync(): void {
  const { billing } = useServices();
  const [syncPurchase] = useSyncPurchaseMutation();
  const isForeground = useIsForeground();
  const isOffline = useStoreSelector(selectIsOffline);

  useEffect(() => {
    async function submitCurrentPurchase(): Promise<void> {
      // An unreachable store leaves the entitlement as it is.
      const purchase = await billing.currentEntitlement().catch(() => null);
      if (purchase) {
        syncPurchase(purchase);
      }
    }
    if (isForeground && !isOffline) {
      submitCurrentPurchase();
    }
  }, [billing, isForeground, isOffline, syncPurchase]);
}
