import { z } from 'zod';
import { emailSchema } from '../auth/schemas.js';
import { grantPro } from '../entitlements/entitlementStore.js';
import { formatIssues } from '../http/validation.js';
import { DAY_MS } from '../time.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';

const USAGE = 'Usage: npm run pro:grant -- <email> [days, default 365; 0 revokes]';

const argumentsSchema = z.object({
  email: emailSchema,
  days: z.coerce.number().int().min(0).max(36_500).default(365),
});

await runDatabaseCommand('pro:grant', async (database) => {
  const { data, error } = argumentsSchema.safeParse({
    email: process.argv[2],
    days: process.argv[3],
  });
  if (error) {
    throw new Error(`${formatIssues(error, 'arguments')}. ${USAGE}`);
  }
  const expiresAt = new Date(Date.now() + data.days * DAY_MS);
  await grantPro(database, data.email, expiresAt);
  return `Pro for ${data.email} expires at ${expiresAt.toISOString()}`;
});
