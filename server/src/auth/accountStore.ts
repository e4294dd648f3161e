import assert from 'node:assert/strict';
import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../db/database.js';
import { users } from '../db/schema.js';

/** Returns the id of the address's account, creating the account if there is none. */
export async function upsertAccount(transaction: Transaction, email: string): Promise<string> {
  const [user] = await transaction
    .insert(users)
    .values({ email })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning({ id: users.id });
  assert(user, 'An upsert without a condition returns its row');
  return user.id;
}

/** The user's records, sessions and entitlement are deleted by cascade. */
export async function deleteAccount(database: Database, userId: string): Promise<void> {
  await database.delete(users).where(eq(users.id, userId));
}
