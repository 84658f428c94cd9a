import type { Billing } from './billing';

async function rejectAsUnavailable(): Promise<never> {
  throw new Error('This build has no store implementation of Billing.');
}

/** Release builds use it until a store implementation exists. */
export const unavailableBilling: Billing = {
  getProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  currentEntitlement: async () => null,
};
