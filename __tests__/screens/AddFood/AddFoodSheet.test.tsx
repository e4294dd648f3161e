import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openQuantitySheet } from '../../../src/stores/addFoodStore';
import { buildEntry, buildFood, buildRecipe } from '../../support/builders';
import { renderDiary } from '../../support/diaryFixtures';
import { pressButton } from '../../support/pressControls';

const granola = buildFood({ name: 'Zorble granola', kcal100: 380, servingSize: 30 });

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function openQuantityStep(food) {
  const diary = await renderDiary({ food: [food] });
  await act(async () => openQuantitySheet({ kind: 'food', food }));
  await screen.findByLabelText('Amount');
  return diary;
}

async function searchFoods(text) {
  await pressButton('Search foods');
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

describe('the Quantity step', () => {
  it('previews 342 kcal for three 30 g servings of 380 kcal per 100 g', async () => {
    await openQuantityStep(granola);
    await fillField('Amount', '3');
    expect(await screen.findByText('342')).toBeOnTheScreen();
  });

  it('logs 342 kcal for the same three servings', async () => {
    const { readEntries } = await openQuantityStep(granola);
    await fillField('Amount', '3');
    await pressButton('Add to Breakfast');
    await screen.findByText('Zorble granola added to Breakfast');
    expect((await readEntries())[0].kcal).toBeCloseTo(342);
  });

  it('keeps a typed number when the unit changes', async () => {
    await openQuantityStep(granola);
    await fillField('Amount', '150');
    fireEvent.press(screen.getByRole('radio', { name: 'g' }));
    expect(await screen.findByText('570')).toBeOnTheScreen();
  });

  it('converts a prefilled serving to grams', async () => {
    await openQuantityStep(granola);
    fireEvent.press(screen.getByRole('radio', { name: 'g' }));
    await waitFor(() => expect(screen.getByLabelText('Amount')).toHaveDisplayValue('30'));
  });

  it.each([
    ['0', 'Enter more than 0.'],
    ['5001', 'Enter 5,000 or less.'],
  ])('rejects the amount %s', async (text, expectedMessage) => {
    await openQuantityStep(granola);
    await fillField('Amount', text);
    await pressButton('Add to Breakfast');
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  it('saves once on a double tap', async () => {
    const { readEntries } = await openQuantityStep(granola);
    const button = screen.getByRole('button', { name: 'Add to Breakfast' });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Zorble granola added to Breakfast');
    expect(await readEntries()).toHaveLength(1);
  });

  it('offers Retry after a failed write and then saves the entry', async () => {
    const { services, readEntries } = await openQuantityStep(granola);
    jest.spyOn(services.database, 'write').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressButton('Add to Breakfast');
    await pressButton('Retry');
    await screen.findByText('Zorble granola added to Breakfast');
    expect(await readEntries()).toHaveLength(1);
  });

  it('asks before discarding a typed amount', async () => {
    await openQuantityStep(granola);
    await fillField('Amount', '3');
    await pressButton('Back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('the food list', () => {
  it('stores a food on yesterday while yesterday is shown', async () => {
    const { readEntries } = await renderDiary({ food: [granola] });
    fireEvent.press(await screen.findByRole('tab', { name: /13 January/ }));
    await searchFoods('zorble');
    await pressButton('Add Zorble granola');
    await screen.findByText('1 food added');
    expect(await readEntries('2027-01-13')).toHaveLength(1);
  });

  it('takes a food back on the second tap', async () => {
    const { readEntries } = await renderDiary({ food: [granola] });
    await searchFoods('zorble');
    await pressButton('Add Zorble granola');
    await pressButton('Take back Zorble granola');
    await screen.findByRole('button', { name: 'Add Zorble granola' });
    expect(await readEntries()).toEqual([]);
  });

  it('keeps an unmatched part in the search box after adding the rest', async () => {
    await renderDiary();
    await searchFoods('2 eggs, qqqzzz');
    await pressButton('Add 1 food');
    await waitFor(() => expect(screen.getByRole('searchbox')).toHaveDisplayValue('qqqzzz'));
  });
});

describe('editing an entry', () => {
  it('shows the logged kcal after the recipe has changed', async () => {
    const recipe = buildRecipe({
      name: 'Dal',
      servings: 1,
      ingredients: [{ ...buildRecipe().ingredients[0], kcal: 650 }],
    });
    const entry = buildEntry({
      name: 'Dal',
      recipeId: recipe.id,
      quantity: 1,
      unit: 'serving',
      servingSize: 100,
      kcal: 500,
    });
    await renderDiary({ recipe: [recipe], diaryEntry: [entry] });
    await pressButton(/^Dal/);
    await screen.findByLabelText('Amount');
    expect(screen.getByText('500')).toBeOnTheScreen();
  });

  it('scales the snapshot to the new quantity', async () => {
    const { readEntries } = await renderDiary({
      diaryEntry: [buildEntry({ quantity: 100, kcal: 200 })],
    });
    await pressButton(/^Lentil stew/);
    await fillField('Amount', '250');
    await pressButton('Save');
    await screen.findByText('Lentil stew updated');
    expect(await readEntries()).toMatchObject([{ quantity: 250, kcal: 500 }]);
  });

  it('keeps an unrounded quantity when only the meal changes', async () => {
    const { readEntries } = await renderDiary({ diaryEntry: [buildEntry({ quantity: 100 / 3 })] });
    await pressButton(/^Lentil stew/);
    fireEvent.press(await screen.findByRole('radio', { name: 'Dinner' }));
    await pressButton('Save');
    await screen.findByText('Lentil stew updated');
    expect(await readEntries()).toMatchObject([{ quantity: 100 / 3, meal: 'dinner' }]);
  });

  it('edits the kcal of a quick entry directly', async () => {
    const entry = buildEntry({ quantity: 1, unit: 'serving', basis: null, protein: null });
    const { readEntries } = await renderDiary({ diaryEntry: [entry] });
    await pressButton(/^Lentil stew/);
    await fillField('Calories', '420');
    await pressButton('Save');
    await screen.findByText('Lentil stew updated');
    expect(await readEntries()).toMatchObject([{ kcal: 420, protein: null }]);
  });
});
