import { z } from 'zod';
import { RECORD_TYPES } from './recordData.js';

export const MAX_PUSH_RECORD_COUNT = 500;
export const PULL_PAGE_SIZE = 500;

const MIN_TIMESTAMP_MS = Date.parse('0000-01-01T00:00:00.000Z');
const MAX_TIMESTAMP_MS = Date.parse('9999-12-31T23:59:59.999Z');

/** Timestamps are returned in UTC, where an offset must not move the year out of four digits. */
const timestampSchema = z.iso.datetime({ offset: true, abort: true }).refine((timestamp) => {
  const timestampMs = Date.parse(timestamp);
  return timestampMs >= MIN_TIMESTAMP_MS && timestampMs <= MAX_TIMESTAMP_MS;
}, 'Expected a UTC year from 0000 to 9999');

const syncGenerationSchema = z.int().describe('Changes whenever the stored records are reset.');

export const recordHeaderSchema = z.object({
  type: z.enum(RECORD_TYPES).meta({ id: 'RecordType' }),
  id: z.guid(),
  updatedAt: timestampSchema,
  deleted: z.boolean(),
});

export const syncRecordSchema = recordHeaderSchema
  .extend({
    data: z
      .record(z.string(), z.unknown())
      .nullable()
      .describe('The `<Type>Data` schema for `type`, or null when `deleted` is true.'),
  })
  .meta({ id: 'SyncRecord' });

export const pullQuerySchema = z.object({
  since: timestampSchema.optional().describe('The previous response’s `nextSince`.'),
});

export const pullResponseSchema = z
  .object({
    records: z.array(syncRecordSchema).max(PULL_PAGE_SIZE),
    nextSince: z.iso.datetime(),
    hasMore: z.boolean(),
    remainingCount: z.int().describe('The number of records after this page.'),
    syncGeneration: syncGenerationSchema,
  })
  .meta({ id: 'PullResponse' });

/** Records are validated one by one afterwards, so that an invalid one never blocks the rest. */
export const pushEnvelopeSchema = z.object({
  syncGeneration: syncGenerationSchema,
  records: z.array(z.unknown()),
});

export const pushRequestSchema = pushEnvelopeSchema
  .extend({ records: z.array(syncRecordSchema).max(MAX_PUSH_RECORD_COUNT) })
  .meta({ id: 'PushRequest' });

const pushResultSchema = z
  .object({
    type: z.string().describe('As sent; empty when it was not a string.'),
    id: z.string().describe('As sent; empty when it was not a string.'),
    status: z.enum(['applied', 'superseded', 'pro_required', 'invalid']),
    record: syncRecordSchema.optional(),
    message: z.string().optional(),
  })
  .meta({
    id: 'PushResult',
    description:
      '`superseded` carries the stored `record`; `invalid` a `message` naming the field.',
  });

export const pushResponseSchema = z
  .object({ results: z.array(pushResultSchema).describe('One per record, in request order.') })
  .meta({ id: 'PushResponse' });

export type SyncRecord = z.infer<typeof syncRecordSchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
export type PushEnvelope = z.infer<typeof pushEnvelopeSchema>;
export type PushResult = z.infer<typeof pushResultSchema>;
export type PushResponse = z.infer<typeof pushResponseSchema>;
