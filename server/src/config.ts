import { z } from 'zod';
import { formatIssues } from './http/validation.js';

export const portSchema = z.coerce.number().int().min(0).max(65_535).default(3000);

export const databaseConfigSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgresql:// URL'),
});

export const serverConfigSchema = databaseConfigSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'Expected an smtp:// or smtps:// URL' }),
  MAIL_FROM: z.string().includes('@'),
  AUTH_SECRET: z.string().min(32),
  PORT: portSchema,
  TRUST_PROXY: z.coerce.number('Expected the number of reverse proxies').int().min(0).default(0),
  ESTIMATOR_URL: z.url({ protocol: /^https?$/ }).optional(),
  ESTIMATOR_MODEL: z.string().optional(),
  ESTIMATOR_API_KEY: z.string().optional(),
});

/** An empty variable counts as unset. The error names each variable and never quotes its value. */
export function parseConfig<Config>(
  schema: z.ZodType<Config>,
  environment: NodeJS.ProcessEnv,
): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'Required' : undefined),
  });
  if (!result.success) {
    throw new Error(`Invalid configuration: ${formatIssues(result.error, 'environment')}`);
  }
  return result.data;
}
