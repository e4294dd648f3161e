import { fireEvent, screen } from '@testing-library/react-native';

import type { Food } from '../../../src/domain/records/food';
import { buildFood } from '../../support/builders';
import { createOnboardedServices, openScreen, renderApp } from '../../support/renderApp';
import { storeRecords } from '../../support/storedRecords';
import { fillField, pressButton, runRowAction } from '../../support/userActions';

async function openMyFoods(foods: Food[]): Promise<void> {
  const services = await createOnboardedServices();
  await storeRecords(services, 'food', foods);
  await renderApp(services);
  await openScreen('MyFoods');
}

describe('MyFoodsScreen', () => {
  it('is empty when only built-in foods are saved', async () => {
    await openMyFoods([buildFood({ source: 'database' })]);

    expect(await screen.findByText('No foods of your own yet')).toBeOnTheScreen();
  });

  it('filters by name without regard to accents', async () => {
    await openMyFoods([buildFood({ name: 'Pâté' }), buildFood()]);
    await fillField('Search my foods', 'pate');

    expect(await screen.findByText('Pâté')).toBeOnTheScreen();
    expect(screen.queryByText('Lentil stew')).toBeNull();
  });

  it('shows an edit after returning from the editor', async () => {
    await openMyFoods([buildFood()]);
    fireEvent.press(await screen.findByText('Lentil stew'));
    await fillField('Name', 'Dal');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));

    expect(await screen.findByText('Dal')).toBeOnTheScreen();
  });

  it('deletes a row and restores it with Undo', async () => {
    await openMyFoods([buildFood()]);
    await runRowAction(/Lentil stew/, 'delete');
    await screen.findByText('No foods of your own yet');

    await pressButton('Undo');

    expect(await screen.findByText('Lentil stew')).toBeOnTheScreen();
  });
});
