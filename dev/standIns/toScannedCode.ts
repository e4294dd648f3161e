import type { CodeFormat, ScannedCode } from '../../src/services/device/camera';

const FORMATS_BY_DIGIT_COUNT: Record<number, CodeFormat> = { 6: 'upc-e', 8: 'ean-8', 12: 'upc-a' };

/** Digits are a barcode and any other text is a QR code. Null is an unreadable QR code. */
export function toScannedCode(value: string | null): ScannedCode {
  if (value === null || !/^\d+$/.test(value)) return { format: 'qr', value };
  return { format: FORMATS_BY_DIGIT_COUNT[value.length] ?? 'ean-13', value };
}
