import { screen, waitFor } from '@testing-library/react-native';

import { SAMPLE_BARCODES } from '../../../dev/standIns/sampleProducts';
import { listSavedFoods } from '../../../src/db/repositories/foods';
import type { Food } from '../../../src/domain/records/food';
import type { RootStackParams } from '../../../src/navigation/routes';
import { createScreenCallback } from '../../../src/navigation/screenCallback';
import { buildFood } from '../../support/builders';
import { createOnboardedServices, openScreen, renderApp } from '../../support/renderApp';
import { storeRecords } from '../../support/storedRecords';
import { chooseOption, fillFields, pressButton } from '../../support/userActions';

const VALID_LABEL = { Name: 'Rye bread', Calories: '230', Fat: '2', Carbs: '45', Protein: '8' };

async function openEditor(params: RootStackParams['FoodEditor'], foods: Food[] = []) {
  const services = await createOnboardedServices();
  await storeRecords(services, 'food', foods);
  await renderApp(services);
  const onFood = jest.fn();
  await openScreen('FoodEditor', { onFood: createScreenCallback(onFood), ...params });
  await screen.findByLabelText('Name');
  return { onFood, readFoods: () => services.database.read(listSavedFoods) };
}

describe('FoodEditorScreen', () => {
  it('saves a quick label and returns the food', async () => {
    const { onFood, readFoods } = await openEditor({ isQuickLabel: true });
    await fillFields(VALID_LABEL);
    await pressButton('Save');

    await waitFor(() => expect(onFood).toHaveBeenCalledTimes(1));
    expect(await readFoods()).toMatchObject([{ name: 'Rye bread', kcal100: 230, source: 'label' }]);
  });

  it('saves a favourite with a named portion', async () => {
    const { onFood } = await openEditor({ draft: buildFood() });
    await pressButton('Add to favourites');
    await pressButton('Add a portion');
    await fillFields({ 'Portion 1': 'bowl', 'Size of portion 1': '350' });
    await pressButton('Save');

    const expected = { favourite: true, portions: [{ name: 'bowl', amount: 350 }] };
    await waitFor(() => expect(onFood).toHaveBeenCalledWith(expect.objectContaining(expected)));
  });

  it('blocks saving an impossible composition', async () => {
    const { readFoods } = await openEditor({});
    await fillFields({ ...VALID_LABEL, Protein: '60', Carbs: '50', Fat: '10' });
    await pressButton('Save');

    expect(screen.getByText(/add up to 120.g per 100.g/)).toBeOnTheScreen();
    expect(await readFoods()).toEqual([]);
  });

  it('saves once the composition is corrected', async () => {
    const { onFood } = await openEditor({ draft: buildFood({ protein100: 60, carbs100: 50 }) });
    await pressButton('Save');
    await fillFields({ Protein: '6' });
    await pressButton('Save');

    await waitFor(() => expect(onFood).toHaveBeenCalledTimes(1));
  });

  it('does not say that a food with impossible calories can be saved', async () => {
    await openEditor({ draft: buildFood({ kcal100: 400 }) });
    await fillFields({ Calories: '1510' });

    expect(screen.queryByText(/You can still save/)).not.toBeOnTheScreen();
  });

  it('warns when the calories do not match the macros', async () => {
    await openEditor({ draft: buildFood({ kcal100: 400 }) });

    expect(screen.getByText(/add up to about 200.kcal/)).toBeOnTheScreen();
  });

  it('shows a field error for a label per serving of 0 g', async () => {
    await openEditor({});
    await chooseOption('Per serving');
    await fillFields({ ...VALID_LABEL, 'Serving size': '0' });
    await pressButton('Save');

    expect(await screen.findByText('Enter more than 0.')).toBeOnTheScreen();
    expect(screen.queryByText(/NaN|∞|Infinity/)).toBeNull();
  });

  it('marks the missing values of a product and credits its source', async () => {
    const product = { name: 'Crackers', barcode: SAMPLE_BARCODES.unknown, kcal100: 400, fat100: 9 };
    await openEditor({ draft: { ...product, source: 'database', reason: 'missing_values' } });

    expect(await screen.findAllByText('Enter a number.')).toHaveLength(2);
    expect(screen.getByRole('link', { name: /Open Database License/ })).toBeOnTheScreen();
  });

  it('returns the product when a retried lookup finds it', async () => {
    const draft = { barcode: SAMPLE_BARCODES.oatDrink, reason: 'unavailable' } as const;
    const { onFood } = await openEditor({ draft });
    await pressButton('Retry');

    const expected = expect.objectContaining({ name: 'Oat drink' });
    await waitFor(() => expect(onFood).toHaveBeenCalledWith(expected));
  });

  it('names the food that already has the barcode', async () => {
    await openEditor({}, [buildFood({ barcode: '0036000291452' })]);
    await fillFields({ ...VALID_LABEL, Barcode: '036000291452' });
    await pressButton('Save');

    expect(await screen.findByText('“Lentil stew” already has this barcode.')).toBeOnTheScreen();
  });

  it('asks before discarding typed text', async () => {
    await openEditor({});
    await fillFields({ Name: 'Rye' });
    await pressButton('Back');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rye');
  });

  it('restores a deleted food with Undo', async () => {
    const food = buildFood();
    const { readFoods } = await openEditor({ foodId: food.id }, [food]);
    await pressButton('Delete food');
    await screen.findByText('Lentil stew removed');
    expect(await readFoods()).toEqual([]);

    await pressButton('Undo');

    expect(await readFoods()).toEqual([food]);
  });
});
