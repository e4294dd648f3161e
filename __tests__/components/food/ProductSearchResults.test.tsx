import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createScreenCallback } from '../../../src/navigation/screenCallback';
import { saveFood } from '../../../src/services/foods/saveFood';
import { buildFood } from '../../support/builders';
import type { TestServices } from '../../support/createTestServices';
import { createOnboardedServices, openScreen, renderApp } from '../../support/renderApp';
import { pressButton } from '../../support/userActions';

let services: TestServices;
let onFood: jest.Mock;

async function typeQuery(query: string): Promise<void> {
  const searchBox = await screen.findByRole('searchbox');
  await act(async () => fireEvent.changeText(searchBox, query));
}

async function submitQuery(query: string): Promise<void> {
  await typeQuery(query);
  await act(async () => fireEvent(screen.getByRole('searchbox'), 'submitEditing'));
}

beforeEach(async () => {
  services = await createOnboardedServices();
  onFood = jest.fn();
  await saveFood(services, buildFood({ name: 'Homemade granola' }));
  await renderApp(services);
  await openScreen('FoodPicker', { title: 'Pick a food', onFood: createScreenCallback(onFood) });
});

describe('ProductSearchResults', () => {
  it('sends no request while the user types', async () => {
    const searchProducts = jest.spyOn(services.openFoodFacts, 'searchProducts');
    await typeQuery('granola');
    await screen.findByText('Homemade granola');

    expect(searchProducts).not.toHaveBeenCalled();
  });

  it('credits Open Food Facts beside its hits', async () => {
    await submitQuery('millrace');

    expect(await screen.findByRole('link', { name: /Open Database License/ })).toBeOnTheScreen();
  });

  it('appends the next page', async () => {
    await submitQuery('yoghurt');
    await pressButton('More results');

    expect(await screen.findByText('Coffee skyr yoghurt')).toBeOnTheScreen();
    expect(screen.getByText('Natural skyr yoghurt')).toBeOnTheScreen();
  });

  it('reads the nutrients that a picked hit lacks', async () => {
    await submitQuery('meadowbrook strawberry');
    fireEvent.press(await screen.findByText(/Tap to load nutrition/));

    const expected = expect.objectContaining({ name: 'Strawberry yoghurt', kcal100: 95 });
    await waitFor(() => expect(onFood).toHaveBeenCalledWith(expected));
  });

  it('returns an incomplete product once it is saved in the editor', async () => {
    await submitQuery('highcroft salad');
    fireEvent.press(await screen.findByText('Chicken and barley salad'));
    await pressButton('Save');

    const expected = expect.objectContaining({ kcal100: 165, source: 'database' });
    await waitFor(() => expect(onFood).toHaveBeenCalledWith(expected));
  });

  it('shows an empty state when no product matches', async () => {
    await submitQuery('zzzz');

    expect(await screen.findByText(/No products match “zzzz”/)).toBeOnTheScreen();
  });

  it('shows local results and a notice, not "no results", when the service is unavailable', async () => {
    services.setProductMode('unavailable');
    await submitQuery('granola');

    expect(await screen.findByText(/isn’t available right now/)).toBeOnTheScreen();
    expect(await screen.findByText('Homemade granola')).toBeOnTheScreen();
    expect(screen.queryByText(/No products match/)).toBeNull();
  });

  it('loads the hits on Retry', async () => {
    services.setProductMode('unavailable');
    await submitQuery('granola');
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    services.setProductMode('ok');
    fireEvent.press(retryButton);

    expect(await screen.findByText('Protein granola')).toBeOnTheScreen();
  });
});
