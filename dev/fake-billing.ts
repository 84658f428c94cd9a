import { v4 as createUuid } from 'uuid';
import type { Billing, Product, Purchase } from '../src/services/billing/billing';
import type { KeyValueStorage } from '../src/services/storage/storage';

/** `cancel` dismisses the purchase sheet. `failure` makes the store unreachable. */
export type BillingOutcome = 'success' | 'cancel' | 'failure';

interface FakeBillingOptions {
  /** Holds the last purchase, as the store account would. */
  storage: KeyValueStorage;
  getOutcome?(): BillingOutcome;
}

const PURCHASE_KEY = 'fake-billing.purchase';

const PRODUCTS: Product[] = [
  { id: 'starter_monthly', price: 9.9, currency: 'EUR' },
  { id: 'starter_yearly', price: 99, currency: 'EUR' },
];

/** Only the server's development settings accept the receipts of this store. */
export function createFakeBilling({
  storage,
  getOutcome = () => 'success',
}: FakeBillingOptions): Billing {
  function assertStoreIsReachable(): void {
    if (getOutcome() === 'failure') {
      throw new Error('The fake store is unreachable: getOutcome() returned "failure".');
    }
  }

  async function loadPurchase(): Promise<Purchase | null> {
    assertStoreIsReachable();
    const json = await storage.getItem(PURCHASE_KEY);
    return json === null ? null : JSON.parse(json);
  }

  return {
    async getProducts() {
      assertStoreIsReachable();
      return PRODUCTS;
    },
    async purchase(productId) {
      assertStoreIsReachable();
      if (getOutcome() === 'cancel') {
        return null;
      }
      const purchase = { productId, receipt: `dev-${createUuid()}` };
      await storage.setItem(PURCHASE_KEY, JSON.stringify(purchase));
      return purchase;
    },
    restore: loadPurchase,
    currentEntitlement: loadPurchase,
  };
}
