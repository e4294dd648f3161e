import { findRecord } from '../../db/recordRows';
import { saveRecords } from '../../db/recordWrites';
import type { Food } from '../../domain/records/food';
import type { Services } from '../services';

/** Saves `food` if it is not saved yet. Otherwise only the saved record's flag changes. */
export function setFavourite(
  { database }: Pick<Services, 'database'>,
  food: Food,
  isFavourite: boolean,
): Promise<void> {
  return database.write(async (transaction) => {
    const savedFood = await findRecord(transaction, 'food', food.id);
    await saveRecords(transaction, 'food', [{ ...(savedFood ?? food), favourite: isFavourite }]);
  });
}
