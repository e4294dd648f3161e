import { screen } from '@testing-library/react-native';

import { buildFood, buildIngredient, buildPantryItem, buildRecipe } from '../../support/builders';
import { createOnboardedServices, openScreen, renderApp } from '../../support/renderApp';

beforeEach(async () => {
  await renderApp(await createOnboardedServices());
});

it.each([
  ['Dal', { type: 'recipe', recipe: buildRecipe() }],
  ['Lentil stew', { type: 'pantry', food: buildFood(), pantryItem: buildPantryItem() }],
])('draws a code for %s', async (name, content) => {
  await openScreen('ShareQr', { content });

  expect(await screen.findByLabelText(`QR code for ${name}`)).toBeOnTheScreen();
});

it('draws no code for a recipe over 2 KB', async () => {
  const recipe = buildRecipe({ ingredients: Array(100).fill(buildIngredient()) });

  await openScreen('ShareQr', { content: { type: 'recipe', recipe } });

  expect(await screen.findByText('Too large to share by QR')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/QR code for/)).toBeNull();
});
