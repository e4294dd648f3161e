import { z } from 'zod';

import { SAMPLE_NAMES } from './sampleData/sampleNames';
import { STORE_MODES } from './standIns/fakeStore';

export const CAMERA_MODES = ['granted', 'denied', 'no_camera'] as const;
export const PRODUCT_MODES = ['ok', 'slow', 'unavailable', 'rate_limited'] as const;

const querySchema = z.object({
  sample: z.enum(SAMPLE_NAMES).optional(),
  now: z.iso.datetime({ local: true, offset: true }).optional(),
  clockOffsetMs: z.coerce.number().int().optional(),
  store: z.enum(STORE_MODES).optional(),
  offline: z.stringbool().optional(),
  camera: z.enum(CAMERA_MODES).optional(),
  products: z.enum(PRODUCT_MODES).optional(),
  apiUrl: z.union([z.literal('none'), z.url({ protocol: /^https?$/ })]).optional(),
  panel: z.enum(['hidden', 'visible']).optional(),
  insets: z.stringbool().optional(),
});

export type DevOptions = Omit<z.infer<typeof querySchema>, 'now'>;

/** Converts `now` to an offset from `systemNow`, so the clock keeps running across reloads. */
export function parseDevOptions(query: string, systemNow: Date): DevOptions {
  const result = querySchema.safeParse(Object.fromEntries(new URLSearchParams(query)));
  if (!result.success) throw new Error(`Invalid options\n${z.prettifyError(result.error)}`);
  const { now, ...options } = result.data;
  if (now === undefined) return options;
  return { ...options, clockOffsetMs: new Date(now).getTime() - systemNow.getTime() };
}

/** Returns a query string without the leading "?". */
export function formatDevOptions(options: DevOptions): string {
  const query = new URLSearchParams();
  for (const [name, value] of Object.entries(options)) {
    if (value) query.set(name, value === true ? '1' : String(value));
  }
  return query.toString();
}

/**
 * Omits the options that change stored data. A reload would apply them again and discard what the
 * user has logged or purchased since.
 */
export function omitAppliedOptions(options: DevOptions): DevOptions {
  const isStoredAsPurchase = ['free', 'pro', 'expired'].includes(options.store ?? '');
  return { ...options, sample: undefined, store: isStoredAsPurchase ? undefined : options.store };
}
