export interface Purchase {
  /** Stable across renewals, since rate limits are counted against it. */
  purchaseId: string;
  expiresAt: Date;
}

export interface ReceiptVerifier {
  /** Resolves to undefined unless the store issued `receipt`. The caller checks the expiry. */
  verifyReceipt(receipt: string): Promise<Purchase | undefined>;
}

/** For a deployment without a store, where Pro comes from `pro:grant` alone. */
export const rejectingReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: () => Promise.resolve(undefined),
};
