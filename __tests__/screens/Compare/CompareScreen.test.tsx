import { screen, waitFor } from '@testing-library/react-native';

import type { StoreMode } from '../../../dev/standIns/fakeStore';
import { SAMPLE_BARCODES } from '../../../dev/standIns/sampleProducts';
import { createScreenCallback } from '../../../src/navigation/screenCallback';
import { refreshEntitlement } from '../../../src/services/billing/entitlement';
import { buildIngredient } from '../../support/builders';
import type { TestServices } from '../../support/createTestServices';
import { createOnboardedServices, openScreen, renderApp } from '../../support/renderApp';
import { chooseOption, pressButton, scanCode } from '../../support/userActions';

const YOGHURT = { name: 'Creamy yoghurt', grams: 400, kcal: 480, protein: 16, carbs: 20, fat: 36 };

let services: TestServices;

async function startApp(store: StoreMode): Promise<void> {
  services = await createOnboardedServices({ store });
  await refreshEntitlement(services);
  await renderApp(services);
}

async function openSwap(ingredientFields: typeof YOGHURT): Promise<jest.Mock> {
  const onFood = jest.fn();
  const ingredient = buildIngredient({ ...ingredientFields, foodId: null });
  await openScreen('Compare', {
    swap: { ingredient, servings: 4, onFood: createScreenCallback(onFood) },
  });
  return onFood;
}

async function scanWith(buttonName: string, barcode: string): Promise<void> {
  await pressButton(buttonName);
  await scanCode(services, barcode);
}

describe('comparing a scanned product', () => {
  beforeEach(async () => {
    await startApp('pro');
    await openScreen('Compare', {});
    await scanWith('Scan a product', SAMPLE_BARCODES.greekYoghurt);
  });

  it('selects the similar food with the most protein per 100 kcal', async () => {
    expect(await screen.findByRole('radio', { checked: true })).toHaveTextContent(
      /Greek yoghurt, plain, fat free/,
    );
    expect(screen.getByRole('link', { name: /Open Food Facts/ })).toBeOnTheScreen();
  });

  it('names both units when a second scan is measured in ml', async () => {
    await scanWith('Scan an alternative', SAMPLE_BARCODES.oatDrink);

    expect(await screen.findByLabelText('kcal per 100 g or ml: 120 against 46')).toBeOnTheScreen();
    expect(screen.getByText('Left is per 100 g, right is per 100 ml.')).toBeOnTheScreen();
  });

  it('shows a notice when the same product is scanned again', async () => {
    await scanWith('Scan an alternative', SAMPLE_BARCODES.greekYoghurt);

    expect(await screen.findByText(/That’s the same food/)).toBeOnTheScreen();
  });
});

describe('swapping an ingredient', () => {
  beforeEach(() => startApp('pro'));

  it('shows the change per serving and returns the chosen food', async () => {
    const onFood = await openSwap(YOGHURT);
    await chooseOption(/Strained yoghurt 0%/);
    await screen.findByText('Per serving: −65 kcal, +6.3 g protein');

    await pressButton('Use in recipe');

    await waitFor(() => expect(onFood).toHaveBeenCalledTimes(1));
    expect(onFood.mock.calls[0][0]).toMatchObject({ name: 'Strained yoghurt 0%' });
  });

  it('lists built-in foods while Open Food Facts is down, and products after Retry', async () => {
    services.setProductMode('unavailable');
    await openSwap(YOGHURT);
    await screen.findByText('Open Food Facts isn’t available right now.');
    expect(screen.getByRole('radio', { name: /Yoghurt, plain, low fat/ })).toBeOnTheScreen();

    services.setProductMode('ok');
    await pressButton('Retry');

    expect(await screen.findByRole('radio', { name: /Strained yoghurt/ })).toBeOnTheScreen();
  });

  it('reads a product whose search hit lacks nutrients when it is pressed', async () => {
    const hits = [{ barcode: SAMPLE_BARCODES.skyr, name: 'Natural skyr yoghurt' }];
    jest
      .spyOn(services.openFoodFacts, 'searchCategory')
      .mockResolvedValue({ status: 'ok', hits, hasNextPage: false });
    await openSwap(YOGHURT);

    await pressButton(/Natural skyr yoghurt/);

    expect(await screen.findByRole('radio', { name: /Natural skyr/ })).toBeChecked();
    expect(screen.getByLabelText('kcal per 100 g: 120 against 63')).toBeOnTheScreen();
    expect(screen.queryByText('Tap to load nutrition')).toBeNull();
  });

  it('shows a dash for the protein per 100 kcal of a food without energy', async () => {
    await openSwap({ name: 'Zzyzx', grams: 100, kcal: 0, protein: 0, carbs: 0, fat: 0 });

    expect(await screen.findByLabelText('Protein per 100 kcal: – against –')).toBeOnTheScreen();
  });

  it('offers no swap when nothing is similar', async () => {
    await openSwap({ ...YOGHURT, name: 'Zzyzx' });

    expect(await screen.findByText(/^No similar foods found/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Use in recipe' })).toBeNull();
  });
});

it('is locked for a free user, and continues after a purchase', async () => {
  await startApp('free');
  await openSwap(YOGHURT);

  await pressButton('See Pro');
  await screen.findByText('Yearly');
  await pressButton('Subscribe');

  expect(await screen.findByRole('button', { name: 'Use in recipe' })).toBeOnTheScreen();
});
