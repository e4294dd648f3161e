import { saveRecords } from '../../../src/db/recordWrites';
import {
  attachLastAmounts,
  listRecentItems,
  toFoodItem,
  toRecipeItem,
} from '../../../src/services/diary/itemLists';
import { buildEntry, buildFood, buildRecipe } from '../../support/builders';
import { createTestDatabase } from '../../support/createTestDatabase';

const oats = buildFood({ name: 'Oats' });
const soup = buildFood({ name: 'Soup', portions: [{ name: 'bowl', amount: 300 }] });
const dal = buildRecipe();

/** `entries` are given oldest first. */
async function createHistory(entries) {
  const database = await createTestDatabase();
  await database.write(async (transaction) => {
    await saveRecords(transaction, 'food', [oats, soup]);
    await saveRecords(transaction, 'recipe', [dal]);
    await saveRecords(
      transaction,
      'diaryEntry',
      entries.map((entry, index) =>
        buildEntry({ ...entry, createdAt: new Date(index).toISOString() }),
      ),
    );
  });
  return database;
}

function listNames(itemAmounts) {
  return itemAmounts.map(({ item }) => (item.food ?? item.recipe).name);
}

describe('attachLastAmounts', () => {
  it.each([
    ['food', toFoodItem(oats), { foodId: oats.id }],
    ['recipe', toRecipeItem(dal), { recipeId: dal.id }],
  ])('returns the amount of the latest entry of a %s', async (_kind, item, source) => {
    const database = await createHistory([
      { ...source, quantity: 40 },
      { ...source, quantity: 60 },
    ]);
    const [{ amount }] = await database.read((connection) => attachLastAmounts(connection, [item]));
    expect(amount).toMatchObject({ quantity: 60, unit: 'g' });
  });

  it('returns one usual portion for a food that was never logged', async () => {
    const database = await createHistory([]);
    const [{ amount }] = await database.read((connection) =>
      attachLastAmounts(connection, [toFoodItem(soup)]),
    );
    expect(amount).toMatchObject({ quantity: 1, servingName: 'bowl', servingSize: 300 });
  });
});

describe('listRecentItems', () => {
  const history = [
    { foodId: oats.id, meal: 'breakfast' },
    { foodId: oats.id, meal: 'breakfast' },
    { foodId: soup.id, meal: 'lunch' },
    { recipeId: dal.id, meal: 'dinner' },
  ];

  it('lists a food that was eaten twice at the meal as usual', async () => {
    const database = await createHistory(history);
    const { usual } = await database.read((connection) => listRecentItems(connection, 'breakfast'));
    expect(listNames(usual)).toEqual(['Oats']);
  });

  it('lists the other foods and recipes newest first', async () => {
    const database = await createHistory(history);
    const { recent } = await database.read((connection) => listRecentItems(connection, 'lunch'));
    expect(listNames(recent)).toEqual(['Dal', 'Soup', 'Oats']);
  });

  it('returns the amount of each food’s latest entry', async () => {
    const quantities = [40, 80, 60];
    const database = await createHistory(
      quantities.map((quantity) => ({ foodId: oats.id, quantity })),
    );
    const { recent } = await database.read((connection) => listRecentItems(connection, null));
    expect(recent).toMatchObject([{ amount: { quantity: 60 } }]);
  });

  it('omits a food that no longer exists', async () => {
    const database = await createHistory([{ foodId: buildFood().id }]);
    const lists = await database.read((connection) => listRecentItems(connection, 'lunch'));
    expect(lists).toEqual({ usual: [], recent: [] });
  });
});
