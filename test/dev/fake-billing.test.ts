import { type BillingOutcome, createFakeBilling } from '../../dev/fake-billing';
import { FakeStorage } from '../support/fake-storage';

function createBilling(outcome: BillingOutcome = 'success') {
  return createFakeBilling({ storage: new FakeStorage(), getOutcome: () => outcome });
}

describe('createFakeBilling', () => {
  it('offers the monthly and yearly plans in euros', async () => {
    const products = await createBilling().getProducts();

    expect(products).toEqual([
      { id: 'starter_monthly', price: 9.9, currency: 'EUR' },
      { id: 'starter_yearly', price: 99, currency: 'EUR' },
    ]);
  });

  it('completes a purchase with a development receipt by default', async () => {
    const billing = createFakeBilling({ storage: new FakeStorage() });

    const purchase = await billing.purchase('starter_yearly');

    expect(purchase).toEqual({
      productId: 'starter_yearly',
      receipt: expect.stringMatching(/^dev-[0-9a-f-]{36}$/),
    });
  });

  it('issues a different receipt for each purchase', async () => {
    const billing = createBilling();

    const firstPurchase = await billing.purchase('starter_monthly');
    const secondPurchase = await billing.purchase('starter_monthly');

    expect(secondPurchase?.receipt).not.toBe(firstPurchase?.receipt);
  });

  it.each(['restore', 'currentEntitlement'] as const)(
    'returns the stored purchase from %s after a restart',
    async method => {
      const storage = new FakeStorage();
      const purchase = await createFakeBilling({ storage }).purchase('starter_monthly');

      const storedPurchase = await createFakeBilling({ storage })[method]();

      expect(storedPurchase).toEqual(purchase);
    },
  );

  it('resolves with null when the purchase is cancelled', async () => {
    expect(await createBilling('cancel').purchase('starter_monthly')).toBeNull();
  });

  it('has nothing to restore after a cancelled purchase', async () => {
    const billing = createBilling('cancel');

    await billing.purchase('starter_monthly');

    expect(await billing.restore()).toBeNull();
  });

  it.each(['getProducts', 'purchase', 'restore', 'currentEntitlement'] as const)(
    'rejects %s when the store is unreachable',
    async method => {
      await expect(createBilling('failure')[method]('starter_monthly')).rejects.toThrow(
        'unreachable',
      );
    },
  );
});
