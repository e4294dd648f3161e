import { z } from 'zod';

export const RECEIPT_HEADER = 'X-Purchase-Receipt';

export const entitlementSchema = z
  .object({ pro: z.boolean(), expiresAt: z.iso.datetime().nullable() })
  .meta({ id: 'Entitlement' });

export type Entitlement = z.infer<typeof entitlementSchema>;
