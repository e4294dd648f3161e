import { sql } from 'drizzle-orm';
import { Router } from 'express';
import type { Database } from '../db/database.js';
import { ApiError } from '../http/errors.js';
import type { Health } from './schemas.js';

export function createHealthRouter({ database }: { database: Database }): Router {
  return Router().get('/health', async (_request, response) => {
    try {
      await database.execute(sql`select 1`);
    } catch (error) {
      throw new ApiError('database_unavailable', 'The database did not answer', { cause: error });
    }
    response.json({ status: 'ok' } satisfies Health);
  });
}
