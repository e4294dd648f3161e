import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import { openQuantitySheet, useAddFoodStore } from '../../../src/stores/addFoodStore';
import { buildEntry, buildFood, buildRecipe } from '../../support/builders';
import { emitAppState, mockAppState } from '../../support/emitAppState';
import { renderDiary } from '../../support/renderDiary';
import { listStoredEntries } from '../../support/storedRecords';
import { chooseOption, fillField, pressButton } from '../../support/userActions';

const granola = buildFood({ name: 'Zorble granola', kcal100: 380, servingSize: 30 });

async function openQuantityStep(food) {
  const services = await renderDiary({ food: [food] });
  await act(async () => openQuantitySheet({ kind: 'food', food }));
  await screen.findByLabelText('Amount');
  return services;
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
    const services = await openQuantityStep(granola);
    await fillField('Amount', '3');
    await pressButton('Add to Breakfast');
    await screen.findByText('Zorble granola added to Breakfast');
    expect((await listStoredEntries(services))[0].kcal).toBeCloseTo(342);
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
    const services = await openQuantityStep(granola);
    const button = screen.getByRole('button', { name: 'Add to Breakfast' });
    fireEvent.press(button);
    fireEvent.press(button);
    await screen.findByText('Zorble granola added to Breakfast');
    expect(await listStoredEntries(services)).toHaveLength(1);
  });

  it('offers Retry after a failed write and then saves the entry', async () => {
    const services = await openQuantityStep(granola);
    jest.spyOn(services.database, 'write').mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await pressButton('Add to Breakfast');
    await pressButton('Retry');
    await screen.findByText('Zorble granola added to Breakfast');
    expect(await listStoredEntries(services)).toHaveLength(1);
  });

  it('closes when its food is deleted', async () => {
    await openQuantityStep(granola);
    await pressButton('Edit food');
    await pressButton('Delete food');
    await waitFor(() => expect(useAddFoodStore.getState().isOpen).toBe(false));
  });

  it('names the date of an entry that is not added to today', async () => {
    const services = await openQuantityStep(granola);
    await pressButton(/^Date/);
    await act(async () => services.DatePicker.pickDate('2027-01-13'));
    await pressButton('Add to Breakfast');
    expect(await screen.findByText(/added to Breakfast \(Yesterday\)/)).toBeOnTheScreen();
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
    const services = await renderDiary({ food: [granola] });
    fireEvent.press(await screen.findByRole('tab', { name: /13 January/ }));
    await searchFoods('zorble');
    await pressButton('Add Zorble granola');
    await screen.findByText('1 food added');
    expect(await listStoredEntries(services, '2027-01-13')).toHaveLength(1);
  });

  it('removes a logged food on the second tap', async () => {
    const services = await renderDiary({ food: [granola] });
    await searchFoods('zorble');
    await pressButton('Add Zorble granola');
    await pressButton('Take back Zorble granola');
    await screen.findByRole('button', { name: 'Add Zorble granola' });
    expect(await listStoredEntries(services)).toEqual([]);
  });

  it('loads the rest of My Foods at the end of the first page', async () => {
    await renderDiary({ food: Array.from({ length: 60 }, () => buildFood()) });
    await pressButton('Search foods');
    fireEvent.press(await screen.findByRole('tab', { name: 'My Foods' }));
    await screen.findAllByText('Lentil stew');
    const getList = () => screen.UNSAFE_getByType(FlatList);
    expect(getList().props.data).toHaveLength(50);

    fireEvent(getList(), 'endReached');

    await waitFor(() => expect(getList().props.data).toHaveLength(60));
  });

  it('offers to add a food again in another amount', async () => {
    const services = await renderDiary({ food: [granola] });
    await searchFoods('100g zorble');
    await pressButton('Add Zorble granola');
    await screen.findByText('1 food added');
    fireEvent.changeText(screen.getByRole('searchbox'), '50g zorble');
    await pressButton('Add Zorble granola');
    await screen.findByText('2 foods added');
    expect(await listStoredEntries(services)).toMatchObject([{ quantity: 100 }, { quantity: 50 }]);
  });

  it('keeps its meal after a cancelled Quantity step', async () => {
    const services = await renderDiary({ food: [granola] });
    await searchFoods('zorble');
    await pressButton(/^Zorble granola/);
    await chooseOption('Dinner');
    await pressButton('Back');
    await pressButton('Add Zorble granola');
    await screen.findByText('1 food added');
    expect(await listStoredEntries(services)).toMatchObject([{ meal: 'breakfast' }]);
  });

  it('applies a typed amount to a packaged product', async () => {
    await renderDiary();
    await searchFoods('330ml oat drink');
    await pressButton(/^Search packaged foods/);
    fireEvent.press(await screen.findByText('Greenfold · 46 kcal per 100 ml', { exact: false }));
    expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('330');
  });

  it.each([
    ['2027-01-14T23:00', true],
    ['2027-01-15T07:00', false],
  ])('after a resume at %s has isOpen=%s', async (now, expectedIsOpen) => {
    mockAppState();
    const services = await renderDiary();
    await pressButton('Search foods');
    await screen.findByRole('searchbox');
    services.clock.setNow(now);
    await emitAppState('active');
    expect(useAddFoodStore.getState().isOpen).toBe(expectedIsOpen);
  });
});

describe('a typed meal', () => {
  it('keeps an edited row when another food is typed', async () => {
    await renderDiary();
    await searchFoods('2 eggs, 1 banana');
    await fillField('Amount of Egg', '3');
    fireEvent.changeText(screen.getByRole('searchbox'), '2 eggs, 1 banana, 1 apple');
    await screen.findByRole('button', { name: 'Add 3 foods' });
    expect(screen.getByLabelText('Amount of Egg')).toHaveDisplayValue('3');
  });

  it('converts a row to grams', async () => {
    await renderDiary();
    await searchFoods('2 eggs, 1 banana');
    await pressButton(/^Unit of Egg/);
    await pressButton('g');
    await waitFor(() => expect(screen.getByLabelText('Amount of Egg')).toHaveDisplayValue('100'));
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
    const services = await renderDiary({
      diaryEntry: [buildEntry({ quantity: 100, kcal: 200 })],
    });
    await pressButton(/^Lentil stew/);
    await fillField('Amount', '250');
    await pressButton('Save');
    await screen.findByText('Lentil stew updated');
    expect(await listStoredEntries(services)).toMatchObject([{ quantity: 250, kcal: 500 }]);
  });

  it.each([100 / 3, 0.001])(
    'keeps the quantity %d when only the meal changes',
    async (quantity) => {
      const services = await renderDiary({ diaryEntry: [buildEntry({ quantity })] });
      await pressButton(/^Lentil stew/);
      await chooseOption('Dinner');
      await pressButton('Save');
      await screen.findByText('Lentil stew updated');
      expect(await listStoredEntries(services)).toMatchObject([{ quantity, meal: 'dinner' }]);
    },
  );

  it('restores the logged amount when its unit is selected again', async () => {
    const entry = buildEntry({ quantity: 2, unit: 'serving', servingSize: 50 });
    await renderDiary({ diaryEntry: [entry] });
    await pressButton(/^Lentil stew/);
    await chooseOption('g');
    await chooseOption('serving (50 g)');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('2');
  });

  it.each([
    ['unrounded', { kcal: 1000 / 3, protein: 10 / 3 }],
    ['over-limit', { kcal: 25_000, protein: 6000 }],
  ])('keeps the %s nutrients of a quick entry when its meal changes', async (_kind, nutrients) => {
    const entry = buildEntry({ ...nutrients, quantity: 1, unit: 'serving', basis: null });
    const services = await renderDiary({ diaryEntry: [entry] });
    await pressButton(/^Lentil stew/);
    await chooseOption('Dinner');
    await pressButton('Save');
    await screen.findByText('Lentil stew updated');
    expect(await listStoredEntries(services)).toEqual([{ ...entry, meal: 'dinner' }]);
  });

  it('edits the kcal of a quick entry directly', async () => {
    const entry = buildEntry({ quantity: 1, unit: 'serving', basis: null, protein: null });
    const services = await renderDiary({ diaryEntry: [entry] });
    await pressButton(/^Lentil stew/);
    await fillField('Calories', '420');
    await pressButton('Save');
    await screen.findByText('Lentil stew updated');
    expect(await listStoredEntries(services)).toMatchObject([{ kcal: 420, protein: null }]);
  });
});
