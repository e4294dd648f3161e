import { createFakeStore, type StoreMode } from '../../../dev/standIns/fakeStore';
import type { ExecuteSql } from '../../../src/db/database';
import { RECORD_TABLES } from '../../../src/db/recordRows';
import { deleteRecords, saveRecords } from '../../../src/db/recordWrites';
import { createId } from '../../../src/domain/ids';
import type { RecordOf, RecordType } from '../../../src/domain/records/recordTypes';
import { requestSignInCode, signIn } from '../../../src/services/account/signIn';
import { callApi } from '../../../src/services/api/callApi';
import type { components } from '../../../src/services/api/schema.generated';
import { isPro, refreshEntitlement } from '../../../src/services/billing/entitlement';
import { createSettableNetwork } from '../../../src/services/device/settableNetwork';
import { runSync } from '../../../src/services/sync/runSync';
import { readSyncStatus } from '../../../src/services/sync/syncStatus';
import { createSqlJsExecutor, createTestDatabase } from '../createTestDatabase';
import { createMemorySecureStore, createTestClock } from '../testDevices';
import { fetchLatestCode } from './startTestServer';

type ServerRecord = components['schemas']['SyncRecord'];

export type SyncDevice = Awaited<ReturnType<typeof createSyncDevice>>;

export function createEmail(): string {
  return `${createId()}@example.com`;
}

/** The app's services and sync client, without screens. */
export async function createSyncDevice(apiUrl: string) {
  // The server checks a receipt's expiry against the real time.
  const clock = createTestClock(new Date());
  const network = createSettableNetwork();
  const secureStore = createMemorySecureStore();
  const billing = createFakeStore({ clock, network, secureStore });

  const executeOnSqlite = await createSqlJsExecutor();
  let failingStatement: RegExp | null = null;
  const executeSql: ExecuteSql = (sql, params) =>
    failingStatement?.test(sql)
      ? Promise.reject(new Error('Injected disk failure'))
      : executeOnSqlite(sql, params);
  const openDatabase = () => createTestDatabase({ getNow: clock.getNow, executeSql });
  const services = { apiUrl, billing, clock, network, secureStore, database: await openDatabase() };

  async function pullFromServer() {
    const result = await callApi(services, (client) => client.GET('/sync'));
    if (!result.ok) throw new Error(`GET /sync failed with kind=${result.failure.kind}`);
    return result.data;
  }

  return {
    services,
    clock,
    sync: () => runSync(services),
    save: <Type extends RecordType>(type: Type, ...records: RecordOf<Type>[]) =>
      services.database.write((transaction) => saveRecords(transaction, type, records)),
    delete: (type: RecordType, id: string) =>
      services.database.write((transaction) => deleteRecords(transaction, type, [id])),
    /** Ordered by id. */
    list<Type extends RecordType>(type: Type) {
      const table = RECORD_TABLES[type as RecordType];
      const records = services.database.read((connection) =>
        connection.select().from(table).orderBy(table.id),
      );
      return records as Promise<RecordOf<Type>[]>;
    },
    async readStatus() {
      const hasPro = await isPro(services);
      return services.database.read((connection) => readSyncStatus(connection, hasPro));
    },
    async signIn(email: string) {
      await requestSignInCode(services, email);
      const result = await signIn(services, email, await fetchLatestCode(apiUrl, email));
      if (!result.ok) throw new Error(`signIn failed with kind=${result.failure.kind}`);
    },
    async setStoreMode(mode: StoreMode) {
      await billing.setMode(mode);
      await refreshEntitlement(services);
    },
    /** Makes every statement that matches `pattern` fail, until it is called with null. */
    failStatements(pattern: RegExp | null) {
      failingStatement = pattern;
    },
    /** Keeps only what is in SQLite and the secure store. */
    async restart() {
      failingStatement = null;
      services.database = await openDatabase();
    },
    /** The first page of the signed-in account's records. */
    listServerRecords: async () => (await pullFromServer()).records,
    /** Writes to the account as another app version would. */
    async pushToServer(...records: ServerRecord[]) {
      const { syncGeneration } = await pullFromServer();
      await callApi(services, (client) =>
        client.POST('/sync', { body: { syncGeneration, records } }),
      );
    },
  };
}
