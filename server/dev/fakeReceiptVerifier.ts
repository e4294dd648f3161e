import type { ReceiptVerifier } from '../src/entitlements/receiptVerifier.js';

/** `fake-store:<purchaseId>:<expiresAt as epoch ms>` */
const RECEIPT_PATTERN = /^fake-store:(.+):(\d+)$/;

export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt(receipt) {
    const [, purchaseId, expiresAtMs] = RECEIPT_PATTERN.exec(receipt) ?? [];
    return Promise.resolve(
      purchaseId ? { purchaseId, expiresAt: new Date(Number(expiresAtMs)) } : undefined,
    );
  },
};
