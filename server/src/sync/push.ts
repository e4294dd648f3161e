import { z } from 'zod';
import { createUnauthorizedError } from '../auth/authentication.js';
import { type Database, runTransaction } from '../db/database.js';
import { ApiError } from '../http/errors.js';
import { parseRecord, type RecordKey, type ValidRecord } from './parseRecord.js';
import { PRO_RECORD_TYPES } from './recordData.js';
import { convertToSyncRecord, findRecords, lockUser, upsertRecords } from './recordStore.js';
import type { PushEnvelope, PushResult } from './schemas.js';

interface Push extends PushEnvelope {
  userId: string;
  isPro: boolean;
}

/** Recovers what it can of an invalid record's key, for the client to match the result. */
const invalidRecordKeySchema = z
  .object({ type: z.string().catch(''), id: z.string().catch('') })
  .catch({ type: '', id: '' });

/** PostgreSQL compares UUIDs without case and returns them in lower case. */
function formatKey({ type, id }: RecordKey): string {
  return `${type}:${id.toLowerCase()}`;
}

/** Returns the record if it may be stored, and otherwise its final result. */
function admitRecord(input: unknown, isPro: boolean): ValidRecord | PushResult {
  const parsed = parseRecord(input);
  if (!parsed.isValid) {
    return { ...invalidRecordKeySchema.parse(input), status: 'invalid', message: parsed.message };
  }
  const { type, id } = parsed.record;
  return isPro || !PRO_RECORD_TYPES.has(type)
    ? parsed.record
    : { type, id, status: 'pro_required' };
}

function isAdmitted(entry: ValidRecord | PushResult): entry is ValidRecord {
  return !('status' in entry);
}

/** One upsert cannot touch a row twice. Of equal `updatedAt` values, the first wins. */
function selectLatestByKey(batch: ValidRecord[]): Map<string, ValidRecord> {
  const latestByKey = new Map<string, ValidRecord>();
  for (const record of batch) {
    const key = formatKey(record);
    if (record.updatedAtMs > (latestByKey.get(key)?.updatedAtMs ?? -Infinity)) {
      latestByKey.set(key, record);
    }
  }
  return latestByKey;
}

/** Returns the records that were written, and the stored version of every other one. */
function storeRecords(database: Database, push: Push, batch: ValidRecord[]) {
  const latestByKey = selectLatestByKey(batch);
  return runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, push.userId);
    if (!user) {
      throw createUnauthorizedError();
    }
    if (user.syncGeneration !== push.syncGeneration) {
      throw new ApiError(
        'stale_sync_generation',
        `syncGeneration: Expected ${user.syncGeneration}, received ${push.syncGeneration}`,
      );
    }
    const appliedKeys = await upsertRecords(transaction, user, [...latestByKey.values()]);
    const appliedRecords = new Set(appliedKeys.map((key) => latestByKey.get(formatKey(key))));
    const supersededRecords = batch.filter((record) => !appliedRecords.has(record));
    const storedRows = await findRecords(transaction, user.id, supersededRecords);
    const storedByKey = new Map(
      storedRows.map((row) => [formatKey(row), convertToSyncRecord(row)]),
    );
    return { appliedRecords, storedByKey };
  });
}

/** Returns one result per record, in request order. */
export async function pushRecords(database: Database, push: Push): Promise<PushResult[]> {
  const entries = push.records.map((input) => admitRecord(input, push.isPro));
  const { appliedRecords, storedByKey } = await storeRecords(
    database,
    push,
    entries.filter(isAdmitted),
  );
  return entries.map((entry) => {
    if (!isAdmitted(entry)) {
      return entry;
    }
    const { type, id } = entry;
    return appliedRecords.has(entry)
      ? { type, id, status: 'applied' }
      : { type, id, status: 'superseded', record: storedByKey.get(formatKey(entry)) };
  });
}
