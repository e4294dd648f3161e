import { z } from 'zod';

const sharePayloadEnvelopeSchema = z.object({ version: z.number(), type: z.string() });

/** True for a QR code of any Trendplate version. The import preview validates the content. */
export function isTrendplateQr(text: string): boolean {
  try {
    return sharePayloadEnvelopeSchema.safeParse(JSON.parse(text)).success;
  } catch {
    return false;
  }
}
