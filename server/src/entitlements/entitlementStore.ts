import { eq } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { entitlements, users } from '../db/schema.js';

export async function findProExpiry(database: Database, userId: string): Promise<Date | undefined> {
  const [entitlement] = await database
    .select()
    .from(entitlements)
    .where(eq(entitlements.userId, userId));
  return entitlement?.expiresAt;
}

/** Replaces any earlier grant, so an `expiresAt` that is not in the future revokes Pro. */
export async function grantPro(database: Database, email: string, expiresAt: Date): Promise<void> {
  const [user] = await database.select({ id: users.id }).from(users).where(eq(users.email, email));
  if (!user) {
    throw new Error(`No account has the email ${email}; the user must sign in once first`);
  }
  await database
    .insert(entitlements)
    .values({ userId: user.id, expiresAt })
    .onConflictDoUpdate({ target: entitlements.userId, set: { expiresAt } });
}
