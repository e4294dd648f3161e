import {
  findFoodByBarcode,
  listFavouriteFoods,
  listOwnFoods,
} from '../../../src/db/repositories/foods';
import { buildFood } from '../../support/builders';
import { createSeededDatabase } from '../../support/createSeededDatabase';

const BARCODE = '0036000291452';

const builtInFood = buildFood({ name: 'Banana', source: 'database', favourite: true });
const scannedFood = buildFood({ name: 'Oat drink', source: 'database', barcode: BARCODE });
const customFood = buildFood({ name: 'apple pie', barcode: BARCODE, favourite: true });

const createFoodDatabase = () =>
  createSeededDatabase('food', [builtInFood, scannedFood, customFood]);

it('lists custom and scanned foods as own foods, sorted without regard to case', async () => {
  const database = await createFoodDatabase();

  expect(await database.read(listOwnFoods)).toEqual([customFood, scannedFood]);
});

it('lists favourites of every source', async () => {
  const database = await createFoodDatabase();

  expect(await database.read(listFavouriteFoods)).toEqual([customFood, builtInFood]);
});

it("prefers the user's food to a database product with the same barcode", async () => {
  const database = await createFoodDatabase();

  const food = await database.read((connection) => findFoodByBarcode(connection, BARCODE));

  expect(food).toEqual(customFood);
});

it('returns null for an unknown barcode', async () => {
  const database = await createFoodDatabase();

  expect(await database.read((connection) => findFoodByBarcode(connection, '96385074'))).toBeNull();
});
