import { searchItems } from '../../../src/services/diary/searchItems';
import { buildFood, buildRecipe } from '../../support/builders';
import { createTestDatabase } from '../../support/createTestDatabase';
import { storeRecords } from '../../support/storedRecords';

describe('searchItems', () => {
  it('applies a typed amount to the matches', async () => {
    const { parts } = await searchItems(
      { database: await createTestDatabase() },
      '150g banana',
      '.',
    );
    expect(parts[0].matches[0].amount).toMatchObject({ quantity: 150, unit: 'g' });
  });

  it('returns no amount when the typed unit does not apply to the food', async () => {
    const database = await createTestDatabase();
    await storeRecords({ database }, 'food', [buildFood({ name: 'Zorbleberry' })]);
    const { parts } = await searchItems({ database }, '2 slices zorbleberry', '.');
    expect(parts[0].matches).toMatchObject([{ amount: null }]);
  });

  it('lists a matching recipe before foods', async () => {
    const database = await createTestDatabase();
    const recipe = buildRecipe({ name: 'Banana bread' });
    await storeRecords({ database }, 'recipe', [recipe]);
    const { parts } = await searchItems({ database }, 'banana', '.');
    expect(parts[0].matches[0].item).toEqual({ kind: 'recipe', recipe });
  });
});
