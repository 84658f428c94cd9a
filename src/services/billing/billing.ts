import type { PurchaseRequest } from '../../types/api';

export type ProductId = PurchaseRequest['productId'];

export interface Product {
  id: ProductId;
  /** In units of `currency`, such as 9.9. */
  price: number;
  /** ISO 4217 code. */
  currency: string;
}

/** Proof of a subscription. Only the server decides what it grants. */
export type Purchase = PurchaseRequest;

/** Every method rejects when the store is unreachable. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  /** Resolves with null when the user cancels. */
  purchase(productId: ProductId): Promise<Purchase | null>;
  /** May ask for the store account. Resolves with null when it has no subscription. */
  restore(): Promise<Purchase | null>;
  /** Never prompts. Resolves with null when the device knows no subscription. */
  currentEntitlement(): Promise<Purchase | null>;
}
