import { z } from 'zod';

import { normalizeBarcode } from '../../domain/barcode';
import { getText } from '../../localization/text';
import { normalizeDigits } from '../../utils/normalizeDigits';

/** Parses typed text to a normalised barcode, or to null when the field is blank. */
export const optionalBarcodeSchema = z.string().transform((text, context) => {
  if (text.trim() === '') return null;
  const barcode = normalizeBarcode(normalizeDigits(text));
  if (!barcode) context.addIssue({ code: 'custom', message: getText('foodEditor.errors.barcode') });
  return barcode;
});
