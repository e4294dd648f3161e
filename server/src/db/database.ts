import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';

const CONNECTION_TIMEOUT_MS = 5_000;
/** Frees a user's row lock when the instance that holds it has lost its network. */
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An `error` event without a listener ends the process. A client emits one when its connection
  // drops, and the pool repeats it for an idle client.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'Database connection lost'));
  });
  pool.on('error', () => logger.debug('Idle database client discarded'));
  return drizzle(pool);
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}

/**
 * Use this instead of `database.transaction`, which never releases its client when BEGIN fails:
 * database restarts would exhaust the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client).transaction(callback);
  } finally {
    client.release();
  }
}
