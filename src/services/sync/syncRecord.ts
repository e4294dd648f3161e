import { z } from 'zod';

import type { RecordVersion, VersionedRecord } from '../../db/repositories/recordVersions';
import { deriveId } from '../../domain/ids';
import {
  RECORD_SCHEMAS,
  RECORD_TYPES,
  type RecordOf,
  type RecordType,
} from '../../domain/records/recordTypes';
import type { components } from '../api/schema.generated';

/** `type` is any string, because a newer app version can write types that this one lacks. */
export const syncRecordSchema = z.object({
  type: z.string(),
  id: z.string(),
  updatedAt: z.iso.datetime(),
  deleted: z.boolean(),
  data: z.record(z.string(), z.unknown()).nullable(),
});

export type SyncRecord = z.infer<typeof syncRecordSchema>;

type Fields = Record<string, unknown>;

const recordTypeSchema = z.enum(RECORD_TYPES);

let schemaId: string | undefined;

/** Changes whenever `RECORD_SCHEMAS` does, so an upgraded app knows to pull what it once skipped. */
export function getSchemaId(): string {
  schemaId ??= deriveId(JSON.stringify(z.toJSONSchema(z.object(RECORD_SCHEMAS))));
  return schemaId;
}

/** Portions and ingredients are stored as JSON, so they keep their unknown fields in place. */
function restoreNestedFields<Parsed extends Fields>(parsed: Parsed, data: Fields): Parsed {
  const restored: Fields = { ...parsed };
  for (const [key, items] of Object.entries(parsed)) {
    const originalItems = data[key];
    if (Array.isArray(items) && Array.isArray(originalItems)) {
      restored[key] = items.map((item: Fields, index) => ({
        ...(originalItems[index] as Fields),
        ...item,
      }));
    }
  }
  return restored as Parsed;
}

/** Returns null for a type or a value that this app version does not understand. */
export function parseSyncRecord({
  id,
  deleted,
  data,
  ...header
}: SyncRecord): VersionedRecord | null {
  const type = recordTypeSchema.safeParse(header.type).data;
  if (!type) return null;
  const version: RecordVersion = {
    type,
    id,
    updatedAt: Date.parse(header.updatedAt),
    deleted,
    unknownFields: null,
  };
  if (deleted) return { version, record: null };

  const schema = RECORD_SCHEMAS[type];
  const record: RecordOf<RecordType> | undefined = schema.safeParse({ ...data, id }).data;
  if (!data || !record) return null;
  const unknownEntries = Object.entries(data).filter(([key]) => !(key in schema.shape));
  const unknownFields = unknownEntries.length > 0 ? Object.fromEntries(unknownEntries) : null;
  return { version: { ...version, unknownFields }, record: restoreNestedFields(record, data) };
}

export function formatSyncRecord({
  version,
  record,
}: VersionedRecord): components['schemas']['SyncRecord'] {
  const { type, id, updatedAt, deleted, unknownFields } = version;
  // JSON omits the undefined `id`, which travels outside `data`.
  const data = record && { ...unknownFields, ...record, id: undefined };
  return { type, id, updatedAt: new Date(updatedAt).toISOString(), deleted, data };
}
