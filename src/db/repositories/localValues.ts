import { eq } from 'drizzle-orm';
import type { z } from 'zod';

import type { Connection, Transaction } from '../database';
import { localValues } from '../schema/localValues';

/** Declares one row of `localValues`. `defaultValue` applies until the first write. */
export interface LocalValue<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export async function readLocalValue<Value>(
  connection: Connection,
  { key, schema, defaultValue }: LocalValue<Value>,
): Promise<Value> {
  const [row] = await connection.select().from(localValues).where(eq(localValues.key, key));
  return row ? schema.parse(row.value) : defaultValue;
}

/** Writing null removes the row, so the next read returns `defaultValue`. */
export async function writeLocalValue<Value>(
  transaction: Transaction,
  { key }: LocalValue<Value>,
  value: Value,
): Promise<void> {
  if (value === null) {
    await transaction.delete(localValues).where(eq(localValues.key, key));
    return;
  }
  await transaction
    .insert(localValues)
    .values({ key, value })
    .onConflictDoUpdate({ target: localValues.key, set: { value } });
}
