export interface Entitlement {
  pro: boolean;
  /** ISO timestamp; null when there is no subscription or it does not expire. */
  expiresAt: string | null;
  checkedAt: string;
}

export interface Product {
  id: string;
  period: 'month' | 'year';
  price: number;
  /** ISO 4217. */
  currencyCode: string;
}

export type PurchaseResult =
  | { status: 'purchased'; entitlement: Entitlement }
  | { status: 'cancelled' }
  | { status: 'refused' };

/** Every method except `getReceipt` rejects when the store cannot be reached. */
export interface Billing {
  getProducts(): Promise<Product[]>;
  purchase(productId: string): Promise<PurchaseResult>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** The proof of purchase that the server verifies, or null when there is none. */
  getReceipt(): Promise<string | null>;
}
