import type { Connection } from '../../db/database';
import { findRecord } from '../../db/recordRows';
import { createId, deriveProductId } from '../../domain/ids';

/**
 * Returns the id for a new food. It is derived from `barcode`, so that two devices create the same
 * record, unless a food whose barcode was later edited still has that id.
 */
export async function allocateFoodId(
  connection: Connection,
  barcode: string | null,
): Promise<string> {
  if (barcode === null) return createId();
  const derivedId = deriveProductId(barcode);
  return (await findRecord(connection, 'food', derivedId)) ? createId() : derivedId;
}
