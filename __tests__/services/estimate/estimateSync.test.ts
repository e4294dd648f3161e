import { buildEntry, buildRecipe } from '../../support/builders';
import { setUpTestServer } from '../../support/sync/setUpTestServer';
import { createEmail } from '../../support/sync/syncDevice';

const { createSignedInDevice } = setUpTestServer();

const RECIPE = buildRecipe({ isEstimate: true, sourcePrompt: 'dal with rice' });
const ENTRY = buildEntry({ foodId: null, recipeId: RECIPE.id, isEstimate: true });

it.each([
  ['pro', [RECIPE]],
  ['expired', []],
] as const)('syncs the Estimate flag with store mode %s', async (storeMode, expectedRecipes) => {
  const email = createEmail();
  const firstDevice = await createSignedInDevice(email);
  await firstDevice.setStoreMode(storeMode);
  await firstDevice.save('recipe', RECIPE);
  await firstDevice.save('diaryEntry', ENTRY);
  await firstDevice.sync();

  const secondDevice = await createSignedInDevice(email);

  expect(await secondDevice.list('recipe')).toEqual(expectedRecipes);
  expect(await secondDevice.list('diaryEntry')).toEqual([ENTRY]);
});
