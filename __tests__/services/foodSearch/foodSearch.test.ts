import type { Database, ExecuteSql } from '../../../src/db/database';
import { deleteAllRows } from '../../../src/db/deleteAllRows';
import { deleteRecords, saveRecordIfMissing, saveRecords } from '../../../src/db/recordWrites';
import type { Food } from '../../../src/domain/records/food';
import { getFoodSearch } from '../../../src/services/foodSearch/foodSearch';
import { searchGenericFoods } from '../../../src/services/foodSearch/searchGenericFoods';
import { buildEntry, buildFood } from '../../support/builders';
import { createSqlJsExecutor, createTestDatabase } from '../../support/createTestDatabase';
import { storeRecords } from '../../support/storedRecords';

let database: Database;
let readFoodCount: number;
let isReadFailing: boolean;

beforeEach(async () => {
  const executeOnSqlJs = await createSqlJsExecutor();
  readFoodCount = 0;
  isReadFailing = false;
  const executeSql: ExecuteSql = async (sql, params) => {
    if (isReadFailing) throw new Error('disk I/O error');
    const rows = await executeOnSqlJs(sql, params);
    if (sql.includes('from "foods"')) readFoodCount += rows.length;
    return rows;
  };
  database = await createTestDatabase({ executeSql });
});

function saveFoods(...foods: Food[]) {
  return storeRecords({ database }, 'food', foods);
}

function logFood(food: Food, createdAt = '2027-01-14T08:00:00.000Z') {
  return database.write(async (transaction) => {
    await saveRecordIfMissing(transaction, 'food', food);
    await saveRecords(transaction, 'diaryEntry', [buildEntry({ foodId: food.id, createdAt })]);
  });
}

async function searchNames(query: string): Promise<string[]> {
  return (await getFoodSearch(database).search(query)).map(({ name }) => name);
}

function findGenericFood(query: string): Food {
  return searchGenericFoods(query)[0]!;
}

describe('matching', () => {
  it.each([
    ['Pâté', 'pate'],
    ['Pate', 'pâté'],
    ['Борщ украинский', 'БОРЩ'],
    ['Γιαούρτι', 'γιαου'],
    ['חומוס ביתי', 'חומ'],
    ['豆腐の味噌汁', '味噌'],
    ['김치찌개', '김치'],
    ['पनीर टिक्का', 'पनीर'],
  ])('finds the food "%s" with "%s"', async (name, query) => {
    const food = buildFood({ name });
    await saveFoods(food);
    expect((await getFoodSearch(database).search(query))[0]).toEqual(food);
  });

  it('finds a food by its brand', async () => {
    await saveFoods(buildFood({ name: 'Oat drink', brand: 'Acme' }));
    expect(await searchNames('acme')).toEqual(['Oat drink']);
  });

  it("corrects a typo in a saved food's name", async () => {
    await saveFoods(buildFood({ name: 'Shakshuka' }));
    expect(await searchNames('shakshouka')).toEqual(['Shakshuka']);
  });
});

describe('ranking', () => {
  it("ranks the user's own food above the built-in foods", async () => {
    await saveFoods(buildFood({ name: 'Banana pancakes with syrup' }));
    expect((await searchNames('banana')).slice(0, 2)).toEqual([
      'Banana pancakes with syrup',
      'Banana',
    ]);
  });

  it('ranks a whole word above an own food that only starts with it', async () => {
    await saveFoods(buildFood({ name: 'Eggplant bake' }));
    expect((await searchNames('egg'))[0]).toBe('Egg');
  });

  it('ranks the food that was logged last first', async () => {
    await logFood(buildFood({ name: 'Acme rice' }), '2027-01-12T08:00:00.000Z');
    await logFood(buildFood({ name: 'Best rice' }), '2027-01-13T08:00:00.000Z');
    expect((await searchNames('rice')).slice(0, 2)).toEqual(['Best rice', 'Acme rice']);
  });

  it('ranks a logged built-in food first for its synonym', async () => {
    await logFood(findGenericFood('diet cola'));
    expect(await searchNames('coke')).toEqual(['Diet cola', 'Cola']);
  });

  it('keeps the plain food within the first six results among many own foods', async () => {
    await saveFoods(...Array.from({ length: 50 }, () => buildFood({ name: 'Banana chips' })));
    expect((await searchNames('banana')).slice(0, 6)).toContain('Banana');
  });

  it('replaces a built-in food with its saved copy', async () => {
    const savedBanana = { ...findGenericFood('banana'), kcal100: 95 };
    await saveFoods(savedBanana);
    const foods = await getFoodSearch(database).search('banana');
    expect(foods.filter(({ id }) => id === savedBanana.id)).toEqual([savedBanana]);
  });
});

describe('updates', () => {
  const food = buildFood({ name: 'Shakshuka' });

  beforeEach(async () => {
    await saveFoods(food);
    await getFoodSearch(database).prepare();
  });

  it('finds a renamed food under its new name only', async () => {
    await saveFoods({ ...food, name: 'Menemen' });
    expect([await searchNames('shakshuka'), await searchNames('menemen')]).toEqual([
      [],
      ['Menemen'],
    ]);
  });

  it('returns the edited values of a food', async () => {
    await saveFoods({ ...food, kcal100: 120 });
    expect(await getFoodSearch(database).search('shakshuka')).toMatchObject([{ kcal100: 120 }]);
  });

  it('drops a deleted food', async () => {
    await database.write((transaction) => deleteRecords(transaction, 'food', [food.id]));
    expect(await searchNames('shakshuka')).toEqual([]);
  });

  it('finds a food again after its deletion is undone', async () => {
    await database.write((transaction) => deleteRecords(transaction, 'food', [food.id]));
    await searchNames('shakshuka');
    await saveFoods(food);
    expect(await searchNames('shakshuka')).toEqual(['Shakshuka']);
  });

  it('drops every saved food when all data is erased', async () => {
    await database.write(deleteAllRows);
    expect(await searchNames('shakshuka')).toEqual([]);
  });

  it('includes a food that is saved while the index is being built', async () => {
    await saveFoods(...Array.from({ length: 100 }, () => buildFood()));
    const preparation = getFoodSearch(database).prepare();
    await saveFoods(buildFood({ name: 'Menemen' }));
    await preparation;
    expect(await searchNames('menemen')).toEqual(['Menemen']);
  });

  it('reads few of 2,000 foods again after one is logged', async () => {
    await saveFoods(...Array.from({ length: 2000 }, () => buildFood()));
    await getFoodSearch(database).prepare();
    await logFood(findGenericFood('banana'));
    readFoodCount = 0;
    await searchNames('banana');
    expect(readFoodCount).toBeLessThan(40);
  });

  it('retries a failed read on the next search', async () => {
    await saveFoods(buildFood({ name: 'Menemen' }));
    isReadFailing = true;
    await expect(searchNames('menemen')).rejects.toThrow();
    isReadFailing = false;
    expect(await searchNames('menemen')).toEqual(['Menemen']);
  });
});
