import { and, count, eq, gt, inArray, notExists, sql } from 'drizzle-orm';

import { RECORD_TYPES, type RecordOf, type RecordType } from '../../domain/records/recordTypes';
import type { Connection, Transaction } from '../database';
import { deleteRows, findRecords, upsertRows } from '../recordRows';
import { recordVersions } from '../schema/recordVersions';
import { rejectedVersions } from '../schema/rejectedVersions';
import { upsertTableRows } from '../upsertTableRows';

// Each list parameter holds at most one API page of 500 records, so one statement is enough.

type VersionRow = typeof recordVersions.$inferSelect;

export type RecordVersion = Omit<VersionRow, 'isDirty'>;

/** `record` is null for a tombstone. */
export interface VersionedRecord {
  version: RecordVersion;
  record: RecordOf<RecordType> | null;
}

const IS_DIRTY = eq(recordVersions.isDirty, true);

const MATCHES_REJECTED_VERSION = and(
  eq(rejectedVersions.type, recordVersions.type),
  eq(rejectedVersions.id, recordVersions.id),
  eq(rejectedVersions.updatedAt, recordVersions.updatedAt),
);

function buildPendingFilter(connection: Connection, types: readonly RecordType[]) {
  const rejection = connection.select().from(rejectedVersions).where(MATCHES_REJECTED_VERSION);
  return and(IS_DIRTY, inArray(recordVersions.type, types), notExists(rejection));
}

/** A pending record is dirty and not rejected. */
export async function countPendingRecords(
  connection: Connection,
  types: readonly RecordType[],
  { includesTombstones = true } = {},
): Promise<number> {
  const deletedFilter = includesTombstones ? undefined : eq(recordVersions.deleted, false);
  const [row] = await connection
    .select({ recordCount: count() })
    .from(recordVersions)
    .where(and(buildPendingFilter(connection, types), deletedFilter));
  return row?.recordCount ?? 0;
}

async function attachRecords(
  connection: Connection,
  versions: RecordVersion[],
): Promise<VersionedRecord[]> {
  const versionedRecords: VersionedRecord[] = [];
  for (const type of RECORD_TYPES) {
    const versionsOfType = versions.filter((version) => version.type === type);
    const records = await findRecords(
      connection,
      type,
      versionsOfType.map(({ id }) => id),
    );
    const recordById = new Map(records.map((record) => [record.id, record]));
    versionedRecords.push(
      ...versionsOfType.map((version) => ({ version, record: recordById.get(version.id) ?? null })),
    );
  }
  return versionedRecords;
}

/** Ordered by id. Pass a page's last id as `afterId` to get the next page. */
export async function listPendingRecords(
  connection: Connection,
  type: RecordType,
  { afterId, limit }: { afterId: string; limit: number },
): Promise<VersionedRecord[]> {
  const versions = await connection
    .select()
    .from(recordVersions)
    .where(and(buildPendingFilter(connection, [type]), gt(recordVersions.id, afterId)))
    .orderBy(recordVersions.id)
    .limit(limit);
  return attachRecords(connection, versions);
}

export function findVersions(
  connection: Connection,
  type: RecordType,
  ids: readonly string[],
): Promise<VersionRow[]> {
  return connection
    .select()
    .from(recordVersions)
    .where(and(eq(recordVersions.type, type), inArray(recordVersions.id, ids)));
}

/** Overwrites the local rows and versions of `type`, and leaves them clean. */
export async function writeServerRecords(
  transaction: Transaction,
  type: RecordType,
  serverRecords: readonly VersionedRecord[],
): Promise<void> {
  if (serverRecords.length === 0) return;
  const versions = serverRecords.map(({ version }) => version);
  await upsertRows(
    transaction,
    type,
    serverRecords.flatMap(({ record }) => record ?? []),
  );
  await deleteRows(
    transaction,
    type,
    versions.filter(({ deleted }) => deleted).map(({ id }) => id),
  );
  await upsertTableRows(
    transaction,
    recordVersions,
    versions.map((version) => ({ ...version, isDirty: false })),
  );
}

/** A record that was edited after `pushedVersions` was read stays dirty. */
export async function markVersionsClean(
  transaction: Transaction,
  type: RecordType,
  pushedVersions: readonly RecordVersion[],
): Promise<void> {
  const pushedUpdatedAtById = new Map(pushedVersions.map(({ id, updatedAt }) => [id, updatedAt]));
  const currentVersions = await findVersions(transaction, type, [...pushedUpdatedAtById.keys()]);
  const unchangedIds = currentVersions
    .filter(({ id, updatedAt }) => pushedUpdatedAtById.get(id) === updatedAt)
    .map(({ id }) => id);
  await transaction
    .update(recordVersions)
    .set({ isDirty: false })
    .where(and(eq(recordVersions.type, type), inArray(recordVersions.id, unchangedIds)));
}

export function markVersionsRejected(
  transaction: Transaction,
  versions: readonly RecordVersion[],
): Promise<void> {
  return upsertTableRows(transaction, rejectedVersions, versions);
}

/** Returns the first `limit` rejected records, and the count of all of them. */
export async function listRejectedRecords(
  connection: Connection,
  limit: number,
): Promise<{ records: VersionedRecord[]; totalCount: number }> {
  const rows = await connection
    .select({ version: recordVersions, totalCount: sql<number>`count(*) over ()` })
    .from(rejectedVersions)
    .innerJoin(recordVersions, and(MATCHES_REJECTED_VERSION, IS_DIRTY))
    .limit(limit);
  const records = await attachRecords(
    connection,
    rows.map(({ version }) => version),
  );
  return { records, totalCount: rows[0]?.totalCount ?? 0 };
}

export async function clearRejections(transaction: Transaction): Promise<void> {
  await transaction.delete(rejectedVersions);
}

export async function markAllRecordsDirty(transaction: Transaction): Promise<void> {
  await transaction.update(recordVersions).set({ isDirty: true });
  await clearRejections(transaction);
}

export async function deleteTombstones(transaction: Transaction): Promise<void> {
  await transaction.delete(recordVersions).where(eq(recordVersions.deleted, true));
}

export async function hasLiveRecords(connection: Connection): Promise<boolean> {
  const rows = await connection
    .select()
    .from(recordVersions)
    .where(eq(recordVersions.deleted, false))
    .limit(1);
  return rows.length > 0;
}
