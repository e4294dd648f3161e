import { setTimeout } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { Database } from '../db/database.js';
import { ApiError } from '../http/errors.js';
import type { Health } from './schemas.js';

const QUERY_TIMEOUT_MS = 3_000;

/** A query on a connection whose peer is unreachable can wait for minutes. */
async function rejectAfterTimeout(): Promise<never> {
  await setTimeout(QUERY_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`The health query exceeded ${QUERY_TIMEOUT_MS} ms`);
}

export function createHealthRouter({ database }: { database: Database }): Router {
  return Router().get('/health', async (_request, response) => {
    try {
      await Promise.race([database.execute(sql`select 1`), rejectAfterTimeout()]);
    } catch (error) {
      throw new ApiError('database_unavailable', 'The database did not answer', { cause: error });
    }
    response.json({ status: 'ok' } satisfies Health);
  });
}
