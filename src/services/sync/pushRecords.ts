import { z } from 'zod';

import {
  listPendingRecords,
  markVersionsClean,
  markVersionsRejected,
  type VersionedRecord,
} from '../../db/repositories/recordVersions';
import { RECORD_TYPES, type RecordType } from '../../domain/records/recordTypes';
import { splitIntoChunks } from '../../utils/splitIntoChunks';
import { adoptRecords } from './adoptRecords';
import { formatSyncRecord, syncRecordSchema } from './syncRecord';
import { SyncFailureError, type SendSyncRequest, type SyncRun } from './syncRun';
import type { SyncState } from './syncState';

/** The server's limit. */
const MAX_BATCH_RECORD_COUNT = 500;
/** In characters of JSON. Far below the server's 8 MiB, so a slow uplink stays within the timeout. */
const MAX_BATCH_LENGTH = 256 * 1024;

export const PRO_RECORD_TYPES: readonly RecordType[] = ['recipe', 'pantryItem'];
const SETUP_RECORD_TYPES: readonly RecordType[] = ['profile', 'targetSet'];

const resultSchema = z.object({
  status: z.enum(['applied', 'superseded', 'pro_required', 'invalid']),
  record: syncRecordSchema.optional(),
});

type PushResult = z.infer<typeof resultSchema>;

interface Push {
  run: SyncRun;
  sendRequest: SendSyncRequest;
  syncGeneration: number;
}

export function listPushableTypes(state: SyncState, includesProTypes: boolean): RecordType[] {
  return RECORD_TYPES.filter((type) => includesProTypes || !PRO_RECORD_TYPES.includes(type)).filter(
    (type) => !state.heldProfile || !SETUP_RECORD_TYPES.includes(type),
  );
}

/** Returns the longest prefix within `MAX_BATCH_LENGTH`, and always the first record. */
function limitBatchLength(records: VersionedRecord[]): VersionedRecord[] {
  let batchLength = 0;
  return records.filter((record, index) => {
    batchLength += JSON.stringify(formatSyncRecord(record)).length;
    return index === 0 || batchLength <= MAX_BATCH_LENGTH;
  });
}

/** Returns one result per record. A proxy can have a lower body limit, so a 413 halves the batch. */
async function sendBatch(push: Push, batch: VersionedRecord[]): Promise<PushResult[]> {
  const body = { syncGeneration: push.syncGeneration, records: batch.map(formatSyncRecord) };
  const responseSchema = z.object({ results: z.array(resultSchema).length(batch.length) });
  try {
    return (await push.sendRequest((client) => client.POST('/sync', { body }), responseSchema))
      .results;
  } catch (error) {
    if (!(error instanceof SyncFailureError) || error.failure.kind !== 'payload_too_large')
      throw error;
    if (batch.length === 1) return [{ status: 'invalid' }];
    const results: PushResult[] = [];
    for (const half of splitIntoChunks(batch, Math.ceil(batch.length / 2))) {
      results.push(...(await sendBatch(push, half)));
    }
    return results;
  }
}

function storeResults(
  run: SyncRun,
  type: RecordType,
  batch: VersionedRecord[],
  results: PushResult[],
): Promise<void> {
  const selectVersions = (status: PushResult['status']) =>
    batch.filter((_, index) => results[index]?.status === status).map(({ version }) => version);

  return run.write(async (transaction) => {
    // Adoption comes first, because it resolves a tie only for a record that is still dirty.
    await adoptRecords(
      transaction,
      results.flatMap(({ record }) => record ?? []),
    );
    await markVersionsClean(transaction, type, [
      ...selectVersions('applied'),
      ...selectVersions('superseded'),
    ]);
    await markVersionsRejected(transaction, selectVersions('invalid'));
  });
}

/** Sends each pending record of `types` once. Records that need Pro stay dirty. */
export async function pushRecords(
  push: Push,
  types: readonly RecordType[],
): Promise<{ isProRefused: boolean }> {
  let isProRefused = false;
  for (const type of types) {
    let afterId = '';
    for (;;) {
      const page = { afterId, limit: MAX_BATCH_RECORD_COUNT };
      const batch = limitBatchLength(
        await push.run.read((connection) => listPendingRecords(connection, type, page)),
      );
      const lastRecord = batch.at(-1);
      if (!lastRecord) break;

      const results = await sendBatch(push, batch);
      await storeResults(push.run, type, batch, results);
      isProRefused ||= results.some(({ status }) => status === 'pro_required');
      afterId = lastRecord.version.id;
    }
  }
  return { isProRefused };
}
